import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { OptionalPressable } from './OptionalPressable';
import type { ScalePressableProps } from './ScalePressable';
import { TintedIcon } from './TintedIcon';

interface ListRowProps extends Omit<ScalePressableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** The current setting, at the trailing edge. */
  value?: string;
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Defaults to true for a pressable row with no other trailing control. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  isSelected,
  isDestructive = false,
  hasChevron,
  style,
  ...pressableProps
}: ListRowProps) {
  const isRadio = isSelected !== undefined;
  const isChevronVisible = hasChevron ?? (Boolean(pressableProps.onPress) && !trailing && !isRadio);

  return (
    <OptionalPressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {icon && <TintedIcon name={icon} color={isDestructive ? colors.error : iconColor} />}
      {leading}
      <View style={styles.titles}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? colors.error : colors.text}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textMuted}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color={colors.textMuted} numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ? <View>{trailing}</View> : null}
      {isRadio && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.link : colors.controlOutline}
        />
      )}
      {isChevronVisible && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </OptionalPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
  },
  titles: { flex: 1, paddingVertical: 3 },
  value: { maxWidth: '45%' },
});
