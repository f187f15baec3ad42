import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radii, sizes } from '../config/theme';
import type { ToggleProps } from './Checkbox';
import { ScalePressable } from './ScalePressable';

const THUMB_OFFSET = 20;

export function Switch({ label, isChecked, onChange, isDisabled }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_OFFSET : 0, { duration: motion.fadeDurationMs }) },
    ],
  }));

  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      hasHaptics
      onPress={() => onChange(!isChecked)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 48, padding: 2, borderRadius: radii.round, backgroundColor: colors.track },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.card },
});
