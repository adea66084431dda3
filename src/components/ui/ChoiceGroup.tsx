import type { ReactElement, ReactNode } from 'react';

import { t } from '@/i18n';

import { Chip } from './Chip';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { Row } from './Layout';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export const yesOrNo = (): Choice<boolean>[] => [
  { value: false, label: t('common.no') },
  { value: true, label: t('common.yes') },
];

/** One choice of several; the label is for screen readers only. */
export function ChoiceChips<Value>({ label, choices, value, onChange }: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          grow
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

/** A labelled question with one answer. Children go under the choices. */
export function ChoiceGroup<Value>({
  hint,
  error,
  children,
  ...props
}: ChoiceChipsProps<Value> & FieldWords & { children?: ReactNode }): ReactElement {
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <ChoiceChips {...props} />
      {children}
    </FieldFrame>
  );
}
