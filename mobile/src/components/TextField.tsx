import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that the form can refuse it without losing any. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value.length;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="captionStrong" color={colors.textSecondary} style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="footnote"
            color={characterCount > characterLimit ? colors.error : colors.textMuted}
          >
            {`${characterCount}/${characterLimit}`}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color={colors.textMuted}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  focusedFrame: { borderColor: colors.link },
  invalidFrame: { borderColor: colors.error },
  input: { flex: 1, minHeight: sizes.button, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  multilineInput: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
