import { useEffect, useEffectEvent } from 'react';
import type { MapPosition } from '../utils/mapCamera';

/** Calls `moveCamera` once `isMapReady`, and whenever the value of `target` or `requestId` changes. */
export function useCameraChange(
  {
    target,
    requestId,
    isMapReady,
  }: { target: MapPosition; requestId?: number; isMapReady: boolean },
  moveCamera: () => void,
): void {
  const handleChange = useEffectEvent(moveCamera);

  useEffect(() => {
    if (isMapReady) handleChange();
  }, [isMapReady, requestId, target.center.lat, target.center.lng, target.zoom]);
}
