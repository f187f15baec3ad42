import type { Area, Coordinates, Place } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { OfflineBanner } from '../OfflineBanner';
import { SearchField } from '../SearchField';
import { NearbySuggestions } from './NearbySuggestions';
import { PlaceSearchResults } from './PlaceSearchResults';

export interface PickerSearch {
  query: string;
  center: Coordinates | null;
}

interface PlacePickerSearchProps {
  initialSearch: PickerSearch;
  omittedPlaceIds?: string[];
  onSelect: (place: Place) => void;
  /** When omitted, only catalog places are offered. */
  onDropPin?: (search: PickerSearch) => void;
}

export function PlacePickerSearch({
  initialSearch,
  omittedPlaceIds,
  onSelect,
  onDropPin,
}: PlacePickerSearchProps) {
  const { t } = useTranslation('explore');
  const isOnline = useIsOnline();
  const [query, setQuery] = useState(initialSearch.query);
  const [center, setCenter] = useState(initialSearch.center);
  const trimmedQuery = query.trim();

  function selectArea(area: Area) {
    setCenter(area);
    setQuery('');
  }

  function renderResults() {
    if (!isOnline) return <OfflineBanner message={t('picker.offline')} style={null} />;
    if (trimmedQuery !== '') {
      return (
        <PlaceSearchResults
          query={trimmedQuery}
          center={center}
          origin={center}
          onSelectPlace={onSelect}
          onSelectArea={selectArea}
        />
      );
    }
    if (center)
      return (
        <NearbySuggestions center={center} omittedPlaceIds={omittedPlaceIds} onSelect={onSelect} />
      );
    return (
      <EmptyState
        isCompact
        illustration="map"
        title={t('picker.startTitle')}
        message={t('picker.hint')}
      />
    );
  }

  return (
    <>
      <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
      {onDropPin && (
        <ListRow
          icon="pin"
          title={t('pin.title')}
          subtitle={t('picker.pinSubtitle')}
          onPress={() => onDropPin({ query: trimmedQuery, center })}
        />
      )}
      {renderResults()}
    </>
  );
}
