import type { ReactElement } from 'react';

import { FieldFrame, type FieldWords } from './FieldFrame';
import { SystemPicker } from './SystemPicker';

export interface DateFieldProps extends FieldWords {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD`, or `HH:mm` for a time. */
  value: string | null;
  /** Null while a browser's field is empty or half typed. */
  onChange: (value: string | null) => void;
  /** A browser lets her type a later date, so the form must still check. */
  latest?: string;
}

export function DateField(props: DateFieldProps): ReactElement {
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error}>
      <SystemPicker {...props} />
    </FieldFrame>
  );
}
