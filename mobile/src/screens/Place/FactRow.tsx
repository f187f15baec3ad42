import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { OptionalPressable } from '../../components/OptionalPressable';
import type { ScalePressableProps } from '../../components/ScalePressable';
import { colors, spacing } from '../../config/theme';

interface FactRowProps extends ScalePressableProps {
  icon: IconName;
  trailingIcon?: IconName;
}

export function FactRow({ icon, trailingIcon, children, ...pressableProps }: FactRowProps) {
  return (
    <OptionalPressable style={styles.row} {...pressableProps}>
      <Icon name={icon} color={colors.textMuted} />
      <View style={styles.content}>{children}</View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={colors.textMuted} />}
    </OptionalPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: { flex: 1 },
});
