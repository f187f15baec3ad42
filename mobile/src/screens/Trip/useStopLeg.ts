import { estimateTravelLeg, type Plan, type Stop } from '@wayfinch/common';
import { useStore } from 'zustand';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useRuntime } from '../../runtime/RuntimeContext';

/** The travel from the device to `stop`. `leg` is null while the position is unknown. */
export function useStopLeg(plan: Plan, { place, legTravelMode }: Stop) {
  const position = useStore(useRuntime().locationStore, (state) => state.lastReading);
  const { openDirections } = useExternalApps();
  const travelMode = legTravelMode ?? plan.travelMode;

  return {
    travelMode,
    leg: position && estimateTravelLeg(position, place, travelMode),
    openDirections: () => openDirections({ destination: place, travelMode }),
  };
}
