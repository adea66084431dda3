import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/dates';
import { useToday } from '@/store/today';

import { AppText } from './AppText';
import { Button } from './Button';
import type { DateFieldProps } from './DateField';
import { useFieldStyle } from './fieldStyle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** iOS recycles the picker's view, which then reads a missing limit as 1970 and sticks there. */
const ANY_DAY = { earliest: '1900-01-01', latest: '2199-12-31' };

/** The picker runs in UTC, since after travel Hermes and the system disagree on the local zone. */
const inUtc = (day: string, time: string): Date => new Date(`${day}T${time}:00Z`);

/** The phone's own picker: a dialog on Android, and wheels under the field on iOS. */
export function SystemPicker({
  mode = 'date',
  label,
  error,
  value,
  onChange,
  earliest = ANY_DAY.earliest,
  latest = ANY_DAY.latest,
}: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const box = useFieldStyle(Boolean(error));
  const isDate = mode === 'date';
  const nearestDay = [earliest, useToday(), latest].sort()[1] ?? latest;
  const moment = isDate ? inUtc(value ?? nearestDay, '12:00') : inUtc(nearestDay, value ?? '09:00');
  const shown = (value && (isDate ? formatDate(value) : formatTime(value))) ?? t('common.choose');

  const choose = (chosen: Date): void =>
    onChange(isDate ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16));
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
          minimumDate={inUtc(earliest, '00:00')}
          maximumDate={inUtc(latest, '23:59')}
          timeZoneName="UTC"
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
