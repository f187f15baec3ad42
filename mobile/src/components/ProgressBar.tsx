import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../config/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: string;
  trackColor?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  progress,
  color = colors.accent,
  trackColor = colors.track,
  height = 6,
  style,
}: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: trackColor }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
