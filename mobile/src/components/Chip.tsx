import { StyleSheet, View } from 'react-native';
import type { IllustrationName } from '../config/illustrations';
import { applyOpacity, colors, radii, sizes } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

interface ChipProps extends Omit<ScalePressableProps, 'children' | 'role'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof chipVariants;
  isSelected?: boolean;
  /** Defaults to `button`. Use `tab` or `radio` for one of a set, `checkbox` for a toggle. */
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  /** Shown as a dot, and as the background while selected. */
  dayColor?: string;
  icon?: IconName;
  illustration?: IllustrationName;
  trailingIcon?: IconName;
}

const chipVariants = {
  frosted: {
    backgroundColor: colors.frosted,
    borderColor: colors.borderStrong,
    color: colors.text,
  },
  suggestion: {
    backgroundColor: applyOpacity(colors.primary, 0.16),
    borderColor: applyOpacity(colors.primary, 0.55),
    color: colors.suggestionText,
  },
  light: { backgroundColor: colors.card, borderColor: colors.card, color: colors.cardText },
};

function getSelectedColors(dayColor: string | undefined) {
  const backgroundColor = dayColor ?? colors.primary;
  return {
    backgroundColor,
    borderColor: backgroundColor,
    color: dayColor ? colors.cardText : colors.text,
  };
}

export function Chip({
  label,
  variant = 'frosted',
  isSelected,
  role = 'button',
  dayColor,
  icon,
  illustration,
  trailingIcon,
  style,
  ...pressableProps
}: ChipProps) {
  const { color, ...surfaceStyle } = isSelected
    ? getSelectedColors(dayColor)
    : chipVariants[variant];
  const isCheckable = role === 'radio' || role === 'checkbox';
  const stateProps = isCheckable ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };

  return (
    <ScalePressable
      role={role}
      aria-label={label}
      hasHaptics
      style={[styles.touchTarget, style]}
      {...stateProps}
      {...pressableProps}
    >
      <View style={[styles.pill, surfaceStyle]}>
        {dayColor !== undefined && !isSelected && (
          <View style={[styles.dot, { backgroundColor: dayColor }]} />
        )}
        {illustration && <Illustration name={illustration} size={19} />}
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
