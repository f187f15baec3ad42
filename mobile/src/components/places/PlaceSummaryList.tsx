import type { Coordinates, Place } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { StaggeredFadeIn } from '../StaggeredFadeIn';
import { PlaceSummaryRow } from './PlaceSummaryRow';

interface PlaceSummaryListProps {
  places: Place[];
  origin: Coordinates | null;
  showsDistrict?: boolean;
  onSelect: (place: Place) => void;
}

/** A short list, for use inside a scroll view. */
export function PlaceSummaryList({ places, onSelect, ...rowProps }: PlaceSummaryListProps) {
  return (
    <View style={styles.list}>
      {places.map((place, index) => (
        <StaggeredFadeIn key={place.id} index={index}>
          <PlaceSummaryRow place={place} {...rowProps} onPress={() => onSelect(place)} />
        </StaggeredFadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
