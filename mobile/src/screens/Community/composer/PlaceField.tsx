import type { Place } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PlacePickerSearch } from '../../../components/places/PlacePickerSearch';
import { PlaceTile } from '../../../components/PlaceTile';
import { Sheet } from '../../../components/Sheet';
import { sizes } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SelectionField } from './SelectionField';
import { usePostDraft } from './usePostDraft';

export function PlaceField({ error }: { error?: string | null }) {
  const { t } = useTranslation('community', { keyPrefix: 'composer' });
  const { formatPlaceType } = useFormatters();
  const userLocation = useStore(useRuntime().locationStore, (state) => state.lastReading);
  const { draft, updateDraft } = usePostDraft();
  const { place } = draft;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  function selectPlace(selectedPlace: Place) {
    setIsPickerOpen(false);
    updateDraft({ place: selectedPlace, city: null });
  }

  return (
    <SelectionField label={t('place')} error={error}>
      <ListGroup>
        {place ? (
          <ListRow
            title={place.name}
            subtitle={formatPlaceType(place.type)}
            leading={<PlaceTile place={place} size={sizes.touchTarget} />}
            onPress={openPicker}
          />
        ) : (
          <ListRow icon="search" title={t('choosePlace')} onPress={openPicker} />
        )}
      </ListGroup>
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('choosePlace')}
        isFullHeight
      >
        <PlacePickerSearch
          initialSearch={{ query: '', center: place ?? userLocation }}
          onSelect={selectPlace}
        />
      </Sheet>
    </SelectionField>
  );
}
