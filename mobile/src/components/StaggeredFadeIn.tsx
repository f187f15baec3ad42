import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { motion } from '../config/theme';

const MAX_STAGGERED_INDEX = 8;

/** Fades a list item in, after a delay that grows with its `index`. */
export function StaggeredFadeIn({ index, ...viewProps }: ViewProps & { index: number }) {
  const delayMs = Math.min(index, MAX_STAGGERED_INDEX) * motion.staggerDelayMs;
  return (
    <Animated.View
      entering={FadeIn.duration(motion.fadeDurationMs).delay(delayMs)}
      {...viewProps}
    />
  );
}
