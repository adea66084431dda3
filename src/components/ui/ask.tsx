import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { t } from '@/i18n';

import { Button, type ButtonProps } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Column } from './Layout';

interface Question<Value extends string> extends Omit<DialogProps, 'onDismiss' | 'closeThen'> {
  /** The first is filled and the rest outlined, unless they say otherwise. */
  answers: (Pick<ButtonProps, 'label' | 'detail' | 'tone' | 'variant' | 'icon'> & { value: Value })[];
  cancelLabel?: string;
}

type OpenQuestion = Question<string> & { settle: (value: string | null) => void; closeThen?: () => void };

const useOpenQuestion = create<OpenQuestion | null>(() => null);

/** Withdraws the open question, as if she had cancelled. */
export const dismissQuestion = (): void => useOpenQuestion.getState()?.settle(null);

/** Asks in a dialog over the current screen. Resolves to null when she cancels. */
export function ask<Value extends string>(question: Question<Value>): Promise<Value | null> {
  dismissQuestion();
  return new Promise((resolve) => {
    const settle = (value: string | null): void => {
      if (useOpenQuestion.getState()?.settle === settle) useOpenQuestion.setState(null, true);
      resolve(value as Value | null);
    };
    useOpenQuestion.setState({ ...question, settle }, true);
  });
}

/** An answer often closes the screen or asks again, and iOS can drop either while a dialog is still being dismissed. */
function answer({ settle }: OpenQuestion, value: string): void {
  if (Platform.OS === 'ios') useOpenQuestion.setState({ closeThen: () => settle(value) });
  else settle(value);
}

export function QuestionHost(): ReactElement | null {
  const question = useOpenQuestion();
  const closeThen = question?.closeThen;
  // A screen that goes first hears of no dismissal, and her answer still counts.
  useEffect(() => closeThen, [closeThen]);
  if (!question) return null;

  const { answers, cancelLabel = t('common.cancel'), children, ...dialog } = question;
  return (
    <Dialog {...dialog} onDismiss={dismissQuestion}>
      {children}
      <Column>
        {answers.map(({ value, ...button }, index) => (
          <Button
            key={value}
            variant={index === 0 ? 'filled' : 'outlined'}
            {...button}
            onPress={() => answer(question, value)}
          />
        ))}
        <Button variant="plain" label={cancelLabel} onPress={dismissQuestion} />
      </Column>
    </Dialog>
  );
}
