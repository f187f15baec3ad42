import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { buttonVariants, type ButtonVariant } from './buttonVariants';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

export interface ButtonProps extends Omit<ScalePressableProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof buttonSizes;
  icon?: IconName;
  iconColor?: string;
  isLoading?: boolean;
}

const buttonSizes = {
  large: { minHeight: sizes.button, textVariant: 'button', iconSize: 19 },
  medium: { minHeight: sizes.touchTarget, textVariant: 'label', iconSize: 17 },
  small: { minHeight: sizes.chip, textVariant: 'captionStrong', iconSize: 15 },
} as const;

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps) {
  const { color, ...surfaceStyle } = buttonVariants[variant];
  const { minHeight, textVariant, iconSize } = buttonSizes[size];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View style={[styles.surface, surfaceStyle, { minHeight }]}>
        {variant === 'primary' && <GradientView style={StyleSheet.absoluteFill} />}
        {isLoading && <ActivityIndicator color={color} aria-hidden />}
        {icon && !isLoading && <Icon name={icon} size={iconSize} color={iconColor ?? color} />}
        <AppText
          variant={textVariant}
          color={color}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
