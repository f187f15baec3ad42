import { MAX_SEARCH_QUERY_LENGTH, type Area, type Coordinates, type Place } from '@wayfinch/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { FieldError } from '../FieldError';
import { ListGroup } from '../ListGroup';
import { SkeletonRows } from '../Skeleton';
import { AreaRow } from './AreaRow';
import { isAreaQuery } from './isAreaQuery';
import { PlaceSummaryList } from './PlaceSummaryList';
import { usePlaceSearch } from './usePlaceSearch';

interface PlaceSearchResultsProps {
  /** Trimmed and not empty. */
  query: string;
  /** Places near this point rank higher. */
  center: Coordinates | null;
  /** Distances are measured from this point. */
  origin: Coordinates | null;
  /** Buttons shown when nothing matches. */
  emptyActions?: ReactNode;
  onSelectPlace: (place: Place) => void;
  onSelectArea: (area: Area) => void;
}

export function PlaceSearchResults({
  query,
  center,
  origin,
  emptyActions,
  onSelectPlace,
  onSelectArea,
}: PlaceSearchResultsProps) {
  const { t } = useTranslation('explore', { keyPrefix: 'search' });
  const { data: result, error, refetch } = usePlaceSearch(query, center);

  if (query.length > MAX_SEARCH_QUERY_LENGTH) {
    return <FieldError message={t('tooLong', { limit: MAX_SEARCH_QUERY_LENGTH })} />;
  }
  if (!result && error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (!result) return <SkeletonRows />;
  if (result.items.length === 0 && result.areas.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="magnifier"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      >
        {emptyActions}
      </EmptyState>
    );
  }

  const areaList = result.areas.length > 0 && (
    <ListGroup>
      {result.areas.map((area) => (
        <AreaRow
          key={`${area.name} ${area.lat} ${area.lng}`}
          area={area}
          onPress={() => onSelectArea(area)}
        />
      ))}
    </ListGroup>
  );
  const areAreasFirst = isAreaQuery(query, result.areas);

  return (
    <View style={styles.results}>
      {areAreasFirst && areaList}
      {result.items.length > 0 && (
        <PlaceSummaryList places={result.items} origin={origin} onSelect={onSelectPlace} />
      )}
      {!areAreasFirst && areaList}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.md },
});
