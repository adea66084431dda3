import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A label and a hint above a control, and its error below. */
export function FieldFrame({ label, hint, error, children }: FieldWords & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column>
      <Column gap="xs">
        <AppText bold>{label}</AppText>
        {hint ? (
          <AppText variant="secondary" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {children}
      {error ? (
        <Row gap="xs" role="alert" aria-live="assertive">
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText variant="secondary" color="danger">
            {error}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}
