import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii } from '../../config/theme';
import { GradientView } from '../GradientView';
import { Illustration } from '../Illustration';
import type { PlaceAppearance } from '../PlaceTile';
import { MarkerRedrawContext } from './MarkerRedrawContext';
import { PinHalo } from './PinHalo';

/** With its outline, while not selected. */
export const PLACE_PIN_SIZE = 38;
const OUTLINE_WIDTH = 2;

export function PlacePin({
  place,
  isSelected = false,
}: {
  place: PlaceAppearance;
  isSelected?: boolean;
}) {
  const redrawMarker = use(MarkerRedrawContext);
  const size = isSelected ? 48 : PLACE_PIN_SIZE - 2 * OUTLINE_WIDTH;

  return (
    <PinHalo color={isSelected ? colors.success : undefined}>
      <View style={styles.outline}>
        <GradientView
          gradient={gradients[place.category]}
          style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
        >
          <Illustration name={place.type} size={size * 0.68} onDisplay={redrawMarker} />
        </GradientView>
      </View>
    </PinHalo>
  );
}

const styles = StyleSheet.create({
  outline: { padding: OUTLINE_WIDTH, borderRadius: radii.round, backgroundColor: colors.card },
  circle: { alignItems: 'center', justifyContent: 'center' },
});
