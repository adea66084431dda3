import type { ReactElement } from 'react';

import type { DateFieldProps } from './DateField';
import { useFieldStyle } from './fieldStyle';

export function SystemPicker({
  mode = 'date',
  label,
  error,
  value,
  onChange,
  earliest,
  latest,
}: DateFieldProps): ReactElement {
  const box = useFieldStyle(Boolean(error));
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      min={earliest}
      max={latest}
      onChange={(event) => onChange(event.target.value || null)}
      style={{ ...box, boxSizing: 'border-box', width: '100%', borderStyle: 'solid', colorScheme: 'light dark' }}
    />
  );
}
