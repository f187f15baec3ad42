import { useState } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { DateTimePickerProps } from '../../adapters/dateTimePicker';
import { colors, radii, spacing } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ScalePressable } from '../ScalePressable';

interface PickerFieldProps extends Pick<DateTimePickerProps, 'mode' | 'initialValue'> {
  label: string;
  /** The formatted value. Null shows `placeholder`. */
  text: string | null;
  placeholder: string;
  isInvalid?: boolean;
  clearAction?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  onChange: (value: string) => void;
}

/** A field that opens the date or time picker of the platform. */
export function PickerField({
  mode,
  initialValue,
  label,
  text,
  placeholder,
  isInvalid = false,
  clearAction,
  style,
  onChange,
}: PickerFieldProps) {
  const { DateTimePicker } = useRuntime().adapters;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(value: string) {
    setIsPickerOpen(false);
    onChange(value);
  }

  return (
    <View style={[styles.frame, isInvalid && styles.invalidFrame, style]}>
      <ScalePressable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={openPicker}
        style={styles.button}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color={colors.link} />
        <View style={styles.texts}>
          <AppText variant="footnote" color={colors.textMuted}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" color={text ? colors.text : colors.textSecondary}>
            {text ?? placeholder}
          </AppText>
        </View>
      </ScalePressable>
      {clearAction && <IconButton icon="close-circle" variant="ghost" {...clearAction} />}
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          initialValue={initialValue}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  invalidFrame: { borderColor: colors.error },
  button: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
