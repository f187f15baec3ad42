import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import type { Coordinates, Place, PlaceCategory, RowOrAd } from '@wayfinch/common';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DestinationLink } from '../../components/places/DestinationLink';
import { PlaceSummaryRow } from '../../components/places/PlaceSummaryRow';
import { AdCard } from '../../components/sponsorship/AdCard';
import { spacing } from '../../config/theme';
import { useAdSlots } from '../../hooks/useAdSlots';

interface ViewportPlaceListProps {
  places: Place[];
  selectedPlaceId?: string;
  userLocation: Coordinates | null;
  category?: PlaceCategory;
  destinationId?: string;
  /** Otherwise the link to the destination's page ends the list. */
  isDestinationLinkFirst: boolean;
  renderAction: (place: Place) => ReactNode;
  onPressPlace: (place: Place) => void;
}

export function ViewportPlaceList({
  places,
  selectedPlaceId,
  userLocation,
  category,
  destinationId,
  isDestinationLinkFirst,
  renderAction,
  onPressPlace,
}: ViewportPlaceListProps) {
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const items = useAdSlots(places, { category, destinationId });
  const [firstPlace] = places;
  const isSingleCity = places.every(({ city }) => city === firstPlace?.city);

  const destinationLink = <DestinationLink destinationId={destinationId} />;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstPlace?.id]);

  function renderItem({ item }: { item: RowOrAd<Place> }) {
    if (item.type === 'ad') return <AdCard ad={item.ad} />;

    const place = item.row;
    return (
      <PlaceSummaryRow
        place={place}
        origin={userLocation}
        showsDistrict={isSingleCity}
        isHighlighted={place.id === selectedPlaceId}
        trailing={renderAction(place)}
        onPress={() => onPressPlace(place)}
      />
    );
  }

  return (
    <BottomSheetFlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (item.type === 'ad' ? item.ad.id : item.row.id)}
      renderItem={renderItem}
      ListHeaderComponent={isDestinationLinkFirst ? destinationLink : null}
      ListFooterComponent={isDestinationLinkFirst ? null : destinationLink}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
