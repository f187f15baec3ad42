import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { pickChangedFields } from './changedFields.ts';
import { listRestoredStopIds } from './editContents.ts';
import { planSchema, stopsOverviewSchema, type Plan } from './plan.schema.ts';
import type { ContentEdit } from './planEdit.schema.ts';
import { getStopIds, hasStopOrder, indexStopsById, summarizeStops } from './planSelectors.ts';
import { stopSchema } from './stop.schema.ts';

/** The difference between `version` of a plan and the version before it. */
export const planDeltaSchema = z.object({
  planId: idSchema,
  version: z.int(),
  fields: planSchema.omit({ stops: true }).partial(),
  /** The added and changed stops. `visited` is present only for the author of the change. */
  stops: z.array(stopSchema.partial({ visited: true })),
  removedStopIds: z.array(idSchema),
  /** Every stop id in its new order, or null when the order is unchanged. */
  orderedStopIds: z.array(idSchema).nullable(),
  overview: stopsOverviewSchema,
  /** Set for users other than the author, who have to fetch `visited` of a restored stop. */
  hasRestoredStops: z.boolean().optional(),
});
export type PlanDelta = z.infer<typeof planDeltaSchema>;

/** Compares by object identity, so `after` must derive from `before` by `applyPlanMutation`. */
export function computePlanDelta(before: Plan, after: Plan): PlanDelta {
  const { stops, ...fields } = after;
  const beforeById = indexStopsById(before.stops);
  const afterById = indexStopsById(stops);
  const stopIds = getStopIds(stops);
  return {
    planId: after.id,
    version: after.version,
    fields: pickChangedFields(before, fields),
    stops: stops.filter((stop) => stop !== beforeById.get(stop.id)),
    removedStopIds: getStopIds(before.stops).filter((stopId) => !afterById.has(stopId)),
    orderedStopIds: hasStopOrder(before.stops, stopIds) ? null : stopIds,
    overview: summarizeStops(stops),
  };
}

/** Returns `delta` for users other than its author: without `visited`, which is per user. */
export function toSharedDelta(delta: PlanDelta, edit: ContentEdit): PlanDelta {
  const stops = delta.stops
    .filter((stop) => stop.updatedVersion === delta.version)
    .map(({ visited, ...sharedFields }) => sharedFields);
  return { ...delta, stops, hasRestoredStops: listRestoredStopIds(edit).length > 0 };
}

/** Requires `plan.version` to be `delta.version - 1`. */
export function applyPlanDelta(plan: Plan, delta: PlanDelta): Plan {
  const stopsById = indexStopsById(plan.stops);
  for (const stop of delta.stops) {
    const visited = stop.visited ?? stopsById.get(stop.id)?.visited ?? false;
    stopsById.set(stop.id, { ...stop, visited });
  }
  const stopIds = delta.orderedStopIds ?? getStopIds(plan.stops);
  const stops = stopIds.flatMap((stopId) => stopsById.get(stopId) ?? []);
  return { ...plan, ...delta.fields, stops };
}
