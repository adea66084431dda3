import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { listen, phone, system } from './state';

interface PickerProps {
  value: Date;
  mode: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
  onChange: (event: { type: string }, date: Date) => void;
}

/** She turns the open picker to this date's day, or to its time. */
export function pickDate(date: Date): void {
  if (!system.emit('pickDate', date)) throw new Error('No date or time picker is open.');
}

/** `YYYY-MM-DD HH:mm:ss` */
const wallClock = (moment: Date, timeZone?: string): string => moment.toLocaleString('sv', { timeZone });

function turnedTo(wanted: Date, { value, mode, timeZoneName = phone.timeZone }: PickerProps): number {
  const shown = wallClock(value, timeZoneName);
  const [day, time] = mode === 'date' ? [wallClock(wanted), shown] : [shown, wallClock(wanted)];
  return value.getTime() + Date.parse(`${day.slice(0, 10)}${time.slice(10)}Z`) - Date.parse(`${shown}Z`);
}

function DateTimePicker(props: PickerProps) {
  useEffect(() => {
    // iOS recycles the view, and reads a maximum that has been taken away as 1 January 1970.
    const latest = props.maximumDate?.getTime() ?? (Platform.OS === 'ios' && phone.pickerHadMaximum ? 0 : Infinity);
    phone.pickerHadMaximum ||= Boolean(props.maximumDate);
    return listen('pickDate', (date: Date) => {
      const allowed = Math.min(latest, Math.max(props.minimumDate?.getTime() ?? -Infinity, turnedTo(date, props)));
      props.onChange({ type: 'set' }, new Date(allowed));
    }).remove;
  });
  return <View testID="date-picker" {...props} />;
}

export const datePicker = { default: DateTimePicker };
