import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { OptionalPressable } from './OptionalPressable';
import type { ScalePressableProps } from './ScalePressable';

interface CardProps extends ScalePressableProps {
  variant?: 'surface' | 'light';
  /** False lets a cover or map reach the card's edges. */
  isPadded?: boolean;
}

export function Card({
  variant = 'surface',
  isPadded = true,
  style,
  ...pressableProps
}: CardProps) {
  return (
    <OptionalPressable
      style={[styles.card, styles[variant], isPadded && styles.padded, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  light: { backgroundColor: colors.card },
  padded: { padding: spacing.lg },
});
