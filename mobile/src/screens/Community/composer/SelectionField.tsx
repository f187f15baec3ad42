import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { colors, spacing } from '../../../config/theme';

interface SelectionFieldProps {
  label: string;
  error?: string | null;
  children: ReactNode;
}

/** Gives a picker the label and the error that a `TextField` has. */
export function SelectionField({ label, error, children }: SelectionFieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color={colors.textSecondary}>
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
