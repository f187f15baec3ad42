import { useStore } from 'zustand';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePlanStore } from '../../hooks/usePlanStore';
import { useRuntime } from '../../runtime/RuntimeContext';
import { computeTripDay, type TripDay } from '../../services/activeTrip';

/** Null when no trip is running, and until its plan has loaded. */
export function useTripDay(): TripDay | null {
  const trip = useStore(useRuntime().tripStore, (state) => state.trip);
  const plan = usePlanStore((state) => trip && state.plans[trip.planId]);
  const now = useCurrentTime();
  return trip && plan ? computeTripDay(trip, plan, now) : null;
}
