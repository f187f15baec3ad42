import {
  applyPlanMutation,
  assertStopLimit,
  createInverseEdit,
  listEditPlaceIds,
  parseRequest,
  planMutationSchema,
  type ResolvedEdit,
} from '@wayfinch/common';
import { v4 as createUuid } from 'uuid';
import type { MutationQueue } from './mutationQueue';
import type { PlanView } from './planView';
import type { SyncContext } from './syncContext';

/**
 * Validates an edit and appends it to `queue`. Throws the ApiError that the API would answer with.
 * Returns the inverse, or null for a deletion and for a plan that is not loaded.
 */
export function enqueuePlanEdit(
  { userId, clock }: SyncContext,
  { queue, view }: { queue: MutationQueue; view: PlanView },
  planId: string,
  { edit, places, removedStops }: ResolvedEdit,
): ResolvedEdit | null {
  const placesById = new Map(places.map((place) => [place.id, place]));
  const mutation = parseRequest(planMutationSchema, {
    id: createUuid(),
    planId,
    authorId: userId,
    createdAt: clock.now().toISOString(),
    edit,
    places: listEditPlaceIds(edit).flatMap((placeId) => placesById.get(placeId) ?? []),
    removedStops,
  });

  const previousPlan = view.getPlan(planId) ?? null;
  const plan = applyPlanMutation(previousPlan, mutation);
  const stopCount = plan?.stops.length ?? 0;
  // Merged with additions by others, a plan can exceed the limit; removals must still pass.
  if (stopCount > (previousPlan?.stops.length ?? 0)) assertStopLimit(stopCount);

  const planTitle = (view.getSummary(planId) ?? plan)?.title ?? '';
  queue.appendMutation({ ...mutation, planTitle });
  return plan && createInverseEdit(previousPlan, plan);
}
