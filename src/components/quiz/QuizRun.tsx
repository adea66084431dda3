import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import type { Quiz } from '@/rules';

import { QuizOption } from './QuizOption';

interface QuizRunProps {
  quiz: Quiz;
  /** Where she left off. */
  startAt?: number;
  /** What this run earns. */
  terms: string;
  /** The right answer shows only after this has resolved. */
  onAnswer: (question: number, option: number) => Promise<unknown>;
  onFinish: () => void;
}

/** One question at a time, each followed by its feedback. */
export function QuizRun({ quiz, startAt = 0, terms, onAnswer, onFinish }: QuizRunProps): ReactElement | null {
  const [index, setIndex] = useState(startAt);
  const [choice, setChoice] = useState<number | null>(null);
  const scroll = useRef<ScrollView>(null);
  const answer = useMutation({ mutationFn: (option: number) => onAnswer(index, option) });
  const question = quiz.questions[index];
  useAnnouncement(question?.text);
  if (!question) return null;

  const { text, options, correctIndex, explanation } = question;
  const total = quiz.questions.length;
  const position = t('quiz.position', { number: index + 1, total });
  const isLast = index === total - 1;
  const isCorrect = choice === correctIndex;
  const correction = isCorrect ? null : t('quiz.answerIs', { answer: options[correctIndex] ?? '' });

  const moveOn = (): void => {
    if (isLast) return onFinish();
    answer.reset();
    setChoice(null);
    setIndex(index + 1);
    scroll.current?.scrollTo({ y: 0, animated: false });
  };

  const footer = answer.isSuccess ? (
    <Button label={t(isLast ? 'quiz.finish' : 'quiz.next')} onPress={moveOn} />
  ) : (
    <Button
      label={t('quiz.check')}
      disabled={choice === null}
      busy={answer.isPending}
      onPress={() => choice !== null && answer.mutate(choice)}
    />
  );

  return (
    <Screen header={{ title: t('quiz.title') }} footer={footer} scrollRef={scroll}>
      <Column>
        <Row wrap spread gap="xs">
          <AppText variant="secondary" color="muted" bold>
            {quiz.title}
          </AppText>
          <AppText variant="secondary" color="muted" aria-hidden>
            {position}
          </AppText>
        </Row>
        <ProgressBar label={position} value={index + 1} total={total} />
      </Column>
      <AppText variant="heading" level={2} aria-live="polite">
        {text}
      </AppText>
      <Column role="radiogroup" aria-label={text}>
        {options.map((option, place) => (
          <QuizOption
            key={place}
            text={option}
            chosen={place === choice}
            isRight={answer.isSuccess ? place === correctIndex : undefined}
            onPress={() => answer.isPending || setChoice(place)}
          />
        ))}
      </Column>
      {answer.isSuccess || answer.isError ? (
        <Column onLayout={({ nativeEvent }) => scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })}>
          <ErrorNotice error={answer.error} />
          {answer.isSuccess && (
            <Notice
              alert
              tone={isCorrect ? 'success' : 'warning'}
              title={t(isCorrect ? 'quiz.correct' : 'quiz.incorrect')}
              text={[correction, explanation].filter(Boolean).join(' ')}
            />
          )}
        </Column>
      ) : (
        <AppText variant="secondary" color="muted">
          {terms}
        </AppText>
      )}
    </Screen>
  );
}
