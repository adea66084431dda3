import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { formatDate, noonOf } from '@/i18n/dates';
import { today } from '@/platform/stamps';
import { localDateOf } from '@/rules';

import { AppText } from './AppText';
import { Button } from './Button';
import type { DateFieldProps } from './DateField';
import { useFieldStyle } from './fieldStyle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The phone's own picker: a dialog on Android, and wheels under the field on iOS. */
export function SystemPicker({
  mode = 'date',
  label,
  error,
  value,
  onChange,
  earliest,
  latest,
}: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const box = useFieldStyle(Boolean(error));
  const isDate = mode === 'date';
  const moment = isDate ? noonOf(value ?? latest ?? today()) : new Date(`${today()}T${value ?? '09:00'}:00`);
  const shown = (value && (isDate ? formatDate(value) : value)) ?? t('common.choose');

  const choose = (chosen: Date): void => onChange(isDate ? localDateOf(chosen) : format(chosen, 'HH:mm'));
  const handlePicker = (event: DateTimePickerEvent, chosen?: Date): void => {
    if (Platform.OS === 'android') setOpen(false);
    if (event.type === 'set' && chosen) choose(chosen);
  };
  // Wheels that she has not turned report nothing, yet they show her answer.
  const handleDone = (): void => {
    choose(moment);
    setOpen(false);
  };

  return (
    <>
      <Touchable
        label={`${label}, ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[box, styles.field]}
      >
        <AppText color={value ? 'text' : 'muted'}>{shown}</AppText>
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} color="muted" />
      </Touchable>
      {open && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={moment}
          minimumDate={earliest ? noonOf(earliest) : undefined}
          maximumDate={latest ? noonOf(latest) : undefined}
          onChange={handlePicker}
        />
      )}
      {open && Platform.OS === 'ios' && <Button variant="plain" label={t('common.done')} onPress={handleDone} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
