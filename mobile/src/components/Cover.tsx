import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IllustrationName } from '../config/illustrations';
import { applyOpacity, colors, gradients, radii, type Gradient } from '../config/theme';
import { selectByHash } from '../utils/selectByHash';
import { GradientView } from './GradientView';
import { Illustration } from './Illustration';

interface CoverProps {
  gradient: Gradient;
  /** The first is drawn large in the center, the next two at its sides. */
  illustrations: readonly IllustrationName[];
  height: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture, such as a tag. */
  children?: ReactNode;
}

const MAX_ILLUSTRATION_SIZE = 150;
const FAR_HILL_PATH = 'M0 14 Q18 -4 42 14 T100 8 V40 H0 Z';
const NEAR_HILL_PATH = 'M0 30 Q28 14 56 27 T100 24 V40 H0 Z';

/** Returns a stable gradient for `key`, such as the id of a plan. */
export function getCoverGradient(key: string): Gradient {
  return gradients[
    selectByHash(key, [
      'sunset',
      'monument',
      'viewpoint',
      'food',
      'museum',
      'nature',
      'sky',
    ] as const)
  ];
}

export function Cover({ gradient, illustrations, height, style, children }: CoverProps) {
  const [center, left, right] = illustrations;
  const centerSize = Math.min(height * 0.68, MAX_ILLUSTRATION_SIZE);
  const sideSize = centerSize * 0.56;
  const sunSize = height * 0.6;

  return (
    <GradientView gradient={gradient} style={[styles.cover, { height }, style]}>
      <View style={[styles.sun, { width: sunSize, height: sunSize }]} />
      <View style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 0 100 40" preserveAspectRatio="none">
          <Path d={FAR_HILL_PATH} fill={colors.card} opacity={0.25} />
          <Path d={NEAR_HILL_PATH} fill={colors.card} opacity={0.3} />
        </Svg>
      </View>
      <View style={[styles.illustrations, { gap: centerSize * 0.08 }]}>
        {left && <Illustration name={left} size={sideSize} />}
        {center && <Illustration name={center} size={centerSize} />}
        {right && <Illustration name={right} size={sideSize} />}
      </View>
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  sun: {
    position: 'absolute',
    left: '56%',
    top: '12%',
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.card, 0.38),
  },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '42%' },
  illustrations: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '11%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
