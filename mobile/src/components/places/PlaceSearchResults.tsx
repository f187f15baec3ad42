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
import { isQueriedArea } from './isQueriedArea';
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

  // Only one area precedes the places, which its namesakes would otherwise push out of view.
  const leadingArea =
    result.items.length > 0 ? result.areas.find((area) => isQueriedArea(area, query)) : undefined;
  const otherAreas = result.areas.filter((area) => area !== leadingArea);

  return (
    <View style={styles.results}>
      {leadingArea && <AreaList areas={[leadingArea]} onSelect={onSelectArea} />}
      {result.items.length > 0 && (
        <PlaceSummaryList places={result.items} origin={origin} onSelect={onSelectPlace} />
      )}
      {otherAreas.length > 0 && <AreaList areas={otherAreas} onSelect={onSelectArea} />}
    </View>
  );
}

function AreaList({ areas, onSelect }: { areas: Area[]; onSelect: (area: Area) => void }) {
  return (
    <ListGroup>
      {areas.map((area) => (
        <AreaRow
          key={`${area.name} ${area.lat} ${area.lng}`}
          area={area}
          onPress={() => onSelect(area)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.md },
});
