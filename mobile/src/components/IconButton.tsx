import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes } from '../config/theme';
import { buttonVariants, type ButtonVariant } from './buttonVariants';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

interface IconButtonProps extends Omit<ScalePressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Diameter of the visible circle. The touch target is never below `sizes.touchTarget`. */
  size?: number;
  iconColor?: string;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  size = sizes.touchTarget,
  iconColor,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { color, ...surfaceStyle } = buttonVariants[variant];
  const iconSize = size > sizes.touchTarget ? 22 : 20;

  return (
    <ScalePressable
      aria-label={label}
      isDisabled={isDisabled || isLoading}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View style={[styles.circle, surfaceStyle, { width: size, height: size }]}>
        {variant === 'primary' && <GradientView style={StyleSheet.absoluteFill} />}
        {isLoading ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          <Icon name={icon} size={iconSize} color={iconColor ?? color} />
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
