/** The picker is a modal that is open while mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A `CalendarDate` in date mode, a `LocalTime` in time mode. */
  initialValue: string;
  /** Receives the format of `initialValue`. The caller then unmounts the picker. */
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
