import { computeDistanceM, type Place, type Plan } from '@wayfinch/common';
import { useState } from 'react';
import { useAddToPlan, type StopTarget } from '../../components/places/useAddToPlan';
import { usePlanStore } from '../../hooks/usePlanStore';

/** A place farther than this from every stop of the last plan belongs to another trip. */
const MAX_SAME_TRIP_DISTANCE_M = 100_000;

export type QuickAdd = ReturnType<typeof useQuickAdd>;

/** The first place asks for a plan and day. Later places of the same trip go there at once. */
export function useQuickAdd() {
  const addToPlan = useAddToPlan();
  const [pickerPlace, setPickerPlace] = useState<Place | null>(null);
  const [lastTarget, setLastTarget] = useState<StopTarget | null>(null);
  const lastPlan = usePlanStore(({ plans }) =>
    lastTarget?.planId ? plans[lastTarget.planId] : null,
  );

  function getTargetPlan(place: Place): Plan | null {
    if (!lastPlan) return null;
    const isSameTrip = lastPlan.stops.some(
      (stop) => computeDistanceM(stop.place, place) <= MAX_SAME_TRIP_DISTANCE_M,
    );
    return isSameTrip ? lastPlan : null;
  }

  function isPlaceAdded(place: Place): boolean {
    return lastPlan?.stops.some((stop) => stop.place.id === place.id) ?? false;
  }

  async function addToTarget(place: Place, target: StopTarget) {
    const planId = await addToPlan(place, target);
    setLastTarget(planId === null ? null : { planId, dayNumber: target.dayNumber });
  }

  function addPlace(place: Place) {
    const plan = getTargetPlan(place);
    const isTargetValid = plan && lastTarget && (lastTarget.dayNumber ?? 0) <= plan.dayCount;
    if (isTargetValid && !isPlaceAdded(place)) void addToPlan(place, lastTarget);
    else setPickerPlace(place);
  }

  const sheetProps = pickerPlace && {
    place: pickerPlace,
    onSelect: addToTarget,
    onClose: () => setPickerPlace(null),
  };
  return { addPlace, getTargetPlan, isPlaceAdded, sheetProps };
}
