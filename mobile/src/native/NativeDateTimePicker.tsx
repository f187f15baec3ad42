import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../adapters/dateTimePicker';
import {
  DateTimePickerSheet,
  type InlinePickerProps,
} from '../components/dateTime/DateTimePickerSheet';
import { colors } from '../config/theme';

type PickerMode = DateTimePickerProps['mode'];

/** Within the years that `calendarDateSchema` accepts. */
const DATE_LIMITS = { minimumDate: parseISO('2000-01-01'), maximumDate: parseISO('2098-12-31') };

/** The app shows 24-hour times. The iOS picker has no such option and follows its locale. */
const TWENTY_FOUR_HOUR_LOCALE = 'en_GB';

/** Noon and mid-January avoid the local times that a daylight-saving change skips. */
function parseValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`);
}

function formatValue(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidDialogPicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...DATE_LIMITS,
      mode,
      value: parseValue(mode, initialValue),
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
      onDismiss: onCancel,
      // Without this, a dialog that fails to open leaves the picker mounted and its field dead.
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    // `dismiss` rejects when the activity, and with it the dialog, is already gone.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => false);
  }, [mode]);

  return null;
}

function IosInlinePicker({ mode, value, onChange }: InlinePickerProps) {
  const { i18n } = useTranslation();

  return (
    <DateTimePicker
      {...DATE_LIMITS}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parseValue(mode, value)}
      locale={mode === 'time' ? TWENTY_FOUR_HOUR_LOCALE : i18n.language}
      themeVariant="dark"
      accentColor={colors.link}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'android') return <AndroidDialogPicker {...props} />;
  return <DateTimePickerSheet {...props} InlinePicker={IosInlinePicker} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
