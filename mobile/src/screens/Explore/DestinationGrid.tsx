import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { computeDistanceM, type Coordinates } from '@wayfinch/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RetryBanner } from '../../components/RetryBanner';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../config/theme';
import { useDestinations } from '../../hooks/useDestinations';
import { useFormatters } from '../../hooks/useFormatters';
import { DestinationCard } from './DestinationCard';

interface DestinationGridProps {
  /** `featured` shows every destination with its tagline; `nearest` a few, with distances. */
  variant: 'featured' | 'nearest';
  /** Destinations are ordered by their distance from this point. */
  center: Coordinates;
  header?: ReactElement;
}

const NEAREST_DESTINATION_COUNT = 4;

export function DestinationGrid({ variant, center, header }: DestinationGridProps) {
  const { t } = useTranslation('explore');
  const { formatDistance } = useFormatters();
  const { data: destinations = [], error, refetch } = useDestinations();
  const isNearest = variant === 'nearest';
  const items = destinations
    .map((destination) => ({ ...destination, distanceM: computeDistanceM(center, destination) }))
    .sort((first, second) => first.distanceM - second.distanceM);

  return (
    <BottomSheetFlatList
      data={isNearest ? items.slice(0, NEAREST_DESTINATION_COUNT) : items}
      numColumns={2}
      initialNumToRender={4}
      renderItem={({ item }) => (
        <DestinationCard
          destination={item}
          subtitle={
            isNearest
              ? t('drawer.distanceAway', { distance: formatDistance(item.distanceM) })
              : item.tagline
          }
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        error ? <RetryBanner error={error} onRetry={refetch} /> : <CardSkeletons />
      }
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

function CardSkeletons() {
  return (
    <SkeletonGroup style={styles.row}>
      <Skeleton height={158} radius={radii.card} style={styles.skeleton} />
      <Skeleton height={158} radius={radii.card} style={styles.skeleton} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  skeleton: { flex: 1 },
});
