import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText } from '../AppText';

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
