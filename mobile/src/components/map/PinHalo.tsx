import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, sizes } from '../../config/theme';

interface PinHaloProps {
  /** A `#RRGGBB` color. Without it the halo is an invisible touch target. */
  color?: string;
  children: ReactNode;
}

export function PinHalo({ color, children }: PinHaloProps) {
  const visibleStyle = color ? { padding: 6, backgroundColor: applyOpacity(color, 0.3) } : null;
  return <View style={[styles.halo, visibleStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  halo: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
