import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../config/theme';

/** A soft light, centered behind the later children of its parent. */
export function Glow({ size }: { size: number }) {
  const gradientId = useId();

  return (
    <View style={[styles.glow, { marginLeft: -size / 2, marginTop: -size / 2 }]}>
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.32} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
