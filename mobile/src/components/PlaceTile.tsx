import type { PlaceCategory, PlaceType } from '@wayfinch/common';
import { StyleSheet } from 'react-native';
import { gradients } from '../config/theme';
import { GradientView } from './GradientView';
import { Illustration } from './Illustration';

/** The fields of a place that select its gradient and illustration. */
export interface PlaceAppearance {
  category: PlaceCategory;
  type: PlaceType;
}

export const PLACE_TILE_SIZE = 56;

export function PlaceTile({
  place,
  size = PLACE_TILE_SIZE,
}: {
  place: PlaceAppearance;
  size?: number;
}) {
  return (
    <GradientView
      gradient={gradients[place.category]}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Illustration name={place.type} size={size * 0.68} />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
