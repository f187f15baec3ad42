import { ApiError } from '../api/errors.ts';
import { applyEditContents, assertStopLimit, type UnkeyedMutation } from './applyPlanMutation.ts';
import { hasFields, pickChangedFields } from './changedFields.ts';
import { countInsertedStops } from './editContents.ts';
import type { Plan } from './plan.schema.ts';
import type { EditRequest } from './planRequest.schema.ts';
import { indexStopsById } from './planSelectors.ts';
import type { Stop } from './stop.schema.ts';

export function assertEditApplies(plan: Plan, { version, stopId }: EditRequest): void {
  if (version !== plan.version) {
    const message = `version must be ${plan.version}, received ${version}`;
    throw new ApiError('VERSION_CONFLICT', message, { plan });
  }
  if (stopId && !plan.stops.some(({ id }) => id === stopId)) {
    throw new ApiError('NOT_FOUND', `Stop ${stopId} does not exist`);
  }
}

function hasSharedChanges(previousStop: Stop | undefined, stop: Stop): boolean {
  if (!previousStop) return true;
  if (previousStop === stop) return false;
  const { visited, ...sharedChanges } = pickChangedFields(previousStop, stop);
  return hasFields(sharedChanges);
}

/** Applies `mutation` as the server does. Throws STOP_LIMIT_REACHED. */
export function createNextVersion(plan: Plan, mutation: UnkeyedMutation): Plan {
  // Checked first, because the time to insert stops grows with the square of their number.
  assertStopLimit(countInsertedStops(mutation.edit));
  const editedPlan = applyEditContents(plan, mutation);
  assertStopLimit(editedPlan.stops.length);

  const version = plan.version + 1;
  const previousStopsById = indexStopsById(plan.stops);
  const stops = editedPlan.stops.map((stop) =>
    hasSharedChanges(previousStopsById.get(stop.id), stop)
      ? { ...stop, updatedBy: mutation.authorId, updatedVersion: version }
      : stop,
  );
  return { ...editedPlan, version, stops };
}
