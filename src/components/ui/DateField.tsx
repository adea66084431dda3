import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { Button } from './Button';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { Row } from './Layout';
import { SystemPicker } from './SystemPicker';

export interface DateFieldProps extends FieldWords {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD`, or `HH:mm` for a time. */
  value: string | null;
  /** Null while a browser's field is empty or half typed. */
  onChange: (value: string | null) => void;
  /** A browser lets her type a date outside these, so the form must still check. */
  earliest?: string;
  latest?: string;
  /** Offers to clear it, which a phone's picker cannot. */
  optional?: boolean;
}

export function DateField(props: DateFieldProps): ReactElement {
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error}>
      <SystemPicker {...props} />
      {props.optional && props.value ? (
        <Row>
          <Button
            variant="plain"
            icon="close"
            label={t('common.clear')}
            spokenLabel={t('common.clearField', { label: props.label })}
            onPress={() => props.onChange(null)}
          />
        </Row>
      ) : null}
    </FieldFrame>
  );
}
