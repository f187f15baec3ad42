import type { DateTimePickerProps } from '@wayfinch/mobile/src/adapters/dateTimePicker';
import { TextInput } from 'react-native';

/** A test confirms a value by changing the text of the input labelled "<title> picker". */
export function FakeDateTimePicker({ title, initialValue, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label={`${title} picker`} value={initialValue} onChangeText={onConfirm} />;
}
