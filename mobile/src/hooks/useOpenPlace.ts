import type { Place } from '@wayfinch/common';
import { useCallback } from 'react';
import { useRootNavigation } from '../navigation/routes';

/** Returns a function that opens Place detail, which renders `place` with no request. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useRootNavigation();
  return useCallback(
    (place) => navigation.push('PlaceDetail', { placeId: place.id, place }),
    [navigation],
  );
}
