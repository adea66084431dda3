import { View } from 'react-native';
import { listen, system } from './state';
import { useEffect } from 'react';

interface PickerProps {
  onChange?: (event: { type: string }, date: Date) => void;
}

/** She chooses this in the date or time picker that is open. */
export function pickDate(date: Date): void {
  if (!system.emit('pickDate', date)) throw new Error('No date or time picker is open.');
}

function DateTimePicker(props: PickerProps) {
  useEffect(() => listen('pickDate', (date: Date) => props.onChange?.({ type: 'set' }, date)).remove);
  return <View testID="date-picker" {...props} />;
}

export const datePicker = {
  default: DateTimePicker,
  DateTimePickerAndroid: {
    open: jest.fn(({ onChange }: PickerProps) => {
      system.once('pickDate', (date: Date) => onChange?.({ type: 'set' }, date));
    }),
  },
};
