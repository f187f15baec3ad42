import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../adapters/mapView';
import { colors, radii, spacing } from '../../config/theme';
import { AppText } from '../AppText';

const CAPTION_HEIGHT = 22;

/** Keeps the points that `camera` fits above the caption. */
export function addCaptionPadding(camera: MapCamera): MapCamera {
  if (camera.type !== 'fit') return camera;
  const bottom = (camera.padding?.bottom ?? 0) + CAPTION_HEIGHT;
  return { ...camera, padding: { ...camera.padding, bottom } };
}

interface MapCaptionProps {
  text: string;
  /** The height of the map's bottom edge that other views cover. */
  bottomInset?: number;
}

/** Sits at the trailing edge, because the provider's logo is at the leading edge. */
export function MapCaption({ text, bottomInset = 0 }: MapCaptionProps) {
  return (
    <View style={[styles.caption, { bottom: bottomInset + spacing.md }]}>
      <AppText variant="tag" color={colors.textSecondary} align="right">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    right: spacing.gutter,
    maxWidth: '70%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tile,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
