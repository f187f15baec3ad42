import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../config/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;
const INFINITE_REPETITIONS = -1;

export function Skeleton({ width = '100%', height, radius = spacing.sm, style }: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses the skeletons inside it, and announces them once as "Loading". */
export function SkeletonGroup({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, INFINITE_REPETITIONS, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A loading list in the shape of `PlaceRow`. */
export function SkeletonRows({
  rowCount = 4,
  style,
}: {
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={56} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raised },
  group: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lines: { flex: 1, gap: spacing.sm },
});
