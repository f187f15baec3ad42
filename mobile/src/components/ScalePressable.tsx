import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../config/theme';
import { playLightHaptic } from '../utils/haptics';

export interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  isDisabled?: boolean;
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_OPACITY_REDUCTION = 0.2;
const DISABLED_OPACITY = 0.5;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control. It overrides the `opacity` and `transform` of `style`. Under reduced
 * motion a press only dims it.
 */
export function ScalePressable({
  onPress,
  isDisabled = false,
  hasHaptics = false,
  style,
  ...pressableProps
}: ScalePressableProps) {
  const pressProgress = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : 1 - motion.pressScale;
  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * scaleReduction }],
  }));

  function handlePress() {
    if (hasHaptics) playLightHaptic();
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, motion.pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.pressSpring))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
