import type { Place } from '@wayfinch/common';
import { useState } from 'react';
import type { MapBounds } from '../../adapters/mapView';
import { isInBounds } from './isInBounds';

/**
 * Keeps the selected pin and row in step. A place selected on the map moves to the top of the
 * list, because the list cannot scroll until the drawer is expanded. A selection outside `bounds`
 * is ignored.
 */
export function usePlaceSelection(places: Place[], bounds: MapBounds | undefined) {
  const [lastSelection, setLastSelection] = useState<Place>();
  const [lastMapSelection, setLastMapSelection] = useState<Place>();
  const keepIfVisible = (place?: Place) =>
    place && bounds && isInBounds(place, bounds) ? place : undefined;
  const topPlace = keepIfVisible(lastMapSelection);

  function selectOnMap(place: Place | undefined) {
    setLastSelection(place);
    setLastMapSelection(place);
  }

  return {
    selectedPlace: keepIfVisible(lastSelection),
    orderedPlaces: topPlace ? [topPlace, ...places.filter(({ id }) => id !== topPlace.id)] : places,
    hasMapSelection: topPlace !== undefined,
    selectOnMap,
    selectInList: setLastSelection,
    clearSelection: () => selectOnMap(undefined),
  };
}
