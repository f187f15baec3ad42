import type { Plan, PlanLink } from '@wayfinch/common';
import { useState } from 'react';
import { usePlan } from '../../../hooks/usePlan';
import type { ItineraryReply } from '../itinerary/scheduleItinerary';

function isOtherTrip(plan: Plan | null, reply: ItineraryReply | null): boolean {
  if (!plan?.stops.length || !reply || reply.itinerary.previousStops.length > 0) return false;
  const planCities = new Set(plan.stops.map(({ place }) => place.destinationId ?? place.city));
  return !reply.suggestions.some(({ place }) => planCities.has(place.destinationId ?? place.city));
}

/**
 * The target is the plan that the user chose, or else the plan that the thread was started from or
 * last saved to. After a save, a trip to another destination defaults to a new plan.
 */
export function useSaveTarget(link: PlanLink, reply: ItineraryReply | null) {
  const [selection, setSelection] = useState<{ planId: string | null } | null>(null);
  const candidateId = (selection ?? link).planId;
  const { plan, status } = usePlan(candidateId);
  const isNewPlan =
    status === 'missing' ||
    (!selection && link.savedMessageId !== null && isOtherTrip(plan, reply));

  return {
    planId: isNewPlan ? null : candidateId,
    /** Null for a new plan, and until the plan of `planId` has loaded. */
    plan: isNewPlan ? null : plan,
    isLoading: status === 'loading',
    selectPlan: (planId: string | null) => setSelection({ planId }),
    clearSelection: () => setSelection(null),
  };
}

export type SaveTarget = ReturnType<typeof useSaveTarget>;
