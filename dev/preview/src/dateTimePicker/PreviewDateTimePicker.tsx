import type { DateTimePickerProps } from '@wayfinch/mobile/src/adapters/dateTimePicker';
import {
  DateTimePickerSheet,
  type InlinePickerProps,
} from '@wayfinch/mobile/src/components/dateTime/DateTimePickerSheet';
import { colors, fontFamilies, radii, spacing } from '@wayfinch/mobile/src/config/theme';
import type { CSSProperties } from 'react';
import { MonthCalendar } from './MonthCalendar';

function TimeInput({ value, onChange }: InlinePickerProps) {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={value}
      // An incomplete time reads as an empty string.
      onChange={({ target }) => onChange(target.value || value)}
      style={timeInputStyle}
    />
  );
}

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimePickerSheet
      {...props}
      InlinePicker={props.mode === 'date' ? MonthCalendar : TimeInput}
    />
  );
}

const timeInputStyle: CSSProperties = {
  alignSelf: 'center',
  margin: spacing.lg,
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.tile,
  background: colors.raised,
  color: colors.text,
  colorScheme: 'dark',
  font: `32px ${fontFamilies.bold}`,
};
