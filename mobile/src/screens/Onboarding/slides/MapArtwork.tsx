import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPadding } from '../../../adapters/mapView';
import { applyOpacity, colors, spacing } from '../../../config/theme';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';

export interface ArtworkProps {
  /** The height that the status bar and the header cover. */
  topInset: number;
}

interface MapArtworkProps extends ArtworkProps {
  renderMap: (padding: MapPadding) => ReactNode;
  children: ReactNode;
}

const TRANSPARENT_BACKGROUND = applyOpacity(colors.background, 0);
const OVERLAY_HEIGHT = 130;

/** A map that fades into the screen at its top and bottom, under `children`. */
export function MapArtwork({ topInset, renderMap, children }: MapArtworkProps) {
  const paddingBottom = useIsShortScreen() ? spacing.xl : 44;

  return (
    <View style={[styles.artwork, { paddingBottom }]}>
      {renderMap({ top: topInset, bottom: OVERLAY_HEIGHT, left: spacing.xl, right: spacing.xl })}
      <LinearGradient
        colors={[colors.background, TRANSPARENT_BACKGROUND]}
        locations={[0.25, 1]}
        style={[styles.fade, styles.topFade, { height: topInset * 1.2 }]}
      />
      <LinearGradient
        colors={[TRANSPARENT_BACKGROUND, colors.background]}
        style={[styles.fade, styles.bottomFade]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  fade: { position: 'absolute', left: 0, right: 0 },
  topFade: { top: 0 },
  bottomFade: { bottom: -1, height: OVERLAY_HEIGHT },
});
