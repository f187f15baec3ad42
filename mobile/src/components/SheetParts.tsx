import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme';

// The library's own handle and background carry untranslated accessibility labels.

export function SheetHandle() {
  return <View style={styles.handle} />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
