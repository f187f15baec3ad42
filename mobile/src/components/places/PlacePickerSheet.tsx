import type { Coordinates, Place } from '@wayfinch/common';
import { useState } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ModalPortal } from '../ModalHost';
import { Sheet, type SheetControlProps } from '../Sheet';
import { PinPicker, type PinType } from './PinPicker';
import { PlacePickerSearch, type PickerSearch } from './PlacePickerSearch';

interface PlacePickerSheetProps extends SheetControlProps {
  title: string;
  /** Where the search and the map start. Null uses the user's location, if it is known. */
  center: Coordinates | null;
  /** Also the initial name of a pin. */
  initialQuery?: string;
  initialMode?: 'search' | 'pin';
  pinType?: PinType;
  /** Left out of the nearby suggestions. A search still finds them. */
  omittedPlaceIds?: string[];
  /** Runs after `onClose`. A dropped pin is a place with origin `custom` and a new id. */
  onSelect: (place: Place) => void;
}

/** Selects one place, by search or by dropping a pin. */
export function PlacePickerSheet({ isOpen, ...pickerProps }: PlacePickerSheetProps) {
  return isOpen ? <OpenPlacePicker {...pickerProps} /> : null;
}

function OpenPlacePicker({
  title,
  center,
  initialQuery = '',
  initialMode = 'search',
  pinType = 'pin',
  omittedPlaceIds,
  onSelect,
  onClose,
}: Omit<PlacePickerSheetProps, 'isOpen'>) {
  const { locationStore } = useRuntime();
  const [mode, setMode] = useState(initialMode);
  const [search, setSearch] = useState<PickerSearch>(() => ({
    query: initialQuery,
    center: center ?? locationStore.getState().lastReading,
  }));

  function selectPlace(place: Place) {
    onClose();
    onSelect(place);
  }

  function openPinPicker(currentSearch: PickerSearch) {
    setSearch(currentSearch);
    setMode('pin');
  }

  // The map fills the screen, because a sheet would capture its pan gesture.
  if (mode === 'pin') {
    return (
      <ModalPortal>
        <PinPicker
          initialName={search.query}
          initialCenter={search.center}
          pinType={pinType}
          onSelect={selectPlace}
          onBack={initialMode === 'pin' ? onClose : () => setMode('search')}
        />
      </ModalPortal>
    );
  }

  return (
    <Sheet isOpen isFullHeight title={title} onClose={onClose}>
      <PlacePickerSearch
        initialSearch={search}
        omittedPlaceIds={omittedPlaceIds}
        onSelect={selectPlace}
        onDropPin={openPinPicker}
      />
    </Sheet>
  );
}
