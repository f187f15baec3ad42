import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { MAX_PLAN_DAY_COUNT, MAX_PLAN_STOP_COUNT } from '../limits.ts';
import { placeSchema } from '../places/place.schema.ts';
import { getCalendarDayDifference, localTimeSchema } from '../time/calendar.ts';
import { planSchema, planTitleSchema, routeResultSchema } from './plan.schema.ts';
import { dayNumberSchema, stopChangesSchema, stopSchema } from './stop.schema.ts';

/** Bounds the work of one request. Above MAX_PLAN_STOP_COUNT, so that limit has its own error. */
const MAX_EDIT_LIST_LENGTH = 3 * MAX_PLAN_STOP_COUNT;

const dayKeySchema = z.string().regex(/^[1-9]\d?$/);

export const planChangesSchema = planSchema
  .pick({
    title: true,
    folderId: true,
    startDate: true,
    endDate: true,
    dayCount: true,
    travelMode: true,
    isRoundTrip: true,
  })
  .extend({
    accommodationId: idSchema.nullable(),
    /** Only the listed days change. Null restores the default. */
    dayStartTimes: z.record(dayKeySchema, localTimeSchema.nullable()),
  })
  .partial()
  .refine(
    ({ startDate, endDate }) => {
      if (!endDate) return true;
      const dayCount = startDate && getCalendarDayDifference(endDate, startDate) + 1;
      return dayNumberSchema.safeParse(dayCount).success;
    },
    { path: ['endDate'], error: `must be 0 to ${MAX_PLAN_DAY_COUNT - 1} days after startDate` },
  );
export type PlanChanges = z.infer<typeof planChangesSchema>;

/** Null means first in the day. Omitted, or not a stop of that day, means last. */
export const afterStopIdSchema = idSchema.nullish();

const newStopSchema = stopChangesSchema.extend({
  id: idSchema,
  placeId: idSchema,
  /** Omitted means day 1 in `createPlan` and Ideas in `addStops`. */
  dayNumber: dayNumberSchema.nullish(),
  afterStopId: afterStopIdSchema,
});
export type NewStop = z.infer<typeof newStopSchema>;

export const newStopsSchema = z.array(newStopSchema).max(MAX_EDIT_LIST_LENGTH);

export const newPlanSchema = planChangesSchema.safeExtend({
  title: planTitleSchema,
  stops: newStopsSchema.optional(),
});
export type NewPlan = z.infer<typeof newPlanSchema>;

const stopIdsSchema = z.array(idSchema).max(MAX_EDIT_LIST_LENGTH);

const singleEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('updatePlan'), changes: planChangesSchema }),
  z.object({ type: z.literal('addStops'), stops: newStopsSchema }),
  z.object({ type: z.literal('updateStop'), stopId: idSchema, changes: stopChangesSchema }),
  z.object({
    type: z.literal('moveStop'),
    stopId: idSchema,
    dayNumber: dayNumberSchema.nullable(),
    afterStopId: afterStopIdSchema,
  }),
  z.object({ type: z.literal('removeStops'), stopIds: stopIdsSchema }),
  z.object({
    type: z.literal('restoreStops'),
    stops: z.array(newStopSchema.pick({ id: true, afterStopId: true })).max(MAX_EDIT_LIST_LENGTH),
  }),
  z.object({
    type: z.literal('reorderDay'),
    dayNumber: dayNumberSchema.nullable(),
    stopIds: stopIdsSchema,
  }),
  z.object({ type: z.literal('acceptRoute'), routeResult: routeResultSchema }),
]);
export type SingleEdit = z.infer<typeof singleEditSchema>;

/** An edit of an existing plan. The `edits` of a batch are applied in order, as one version. */
export const contentEditSchema = z.discriminatedUnion('type', [
  ...singleEditSchema.options,
  z.object({
    type: z.literal('batch'),
    edits: z.array(singleEditSchema).max(MAX_EDIT_LIST_LENGTH),
  }),
]);
export type ContentEdit = z.infer<typeof contentEditSchema>;

const planEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createPlan'), plan: newPlanSchema }),
  z.object({ type: z.literal('deletePlan') }),
  ...contentEditSchema.options,
]);
export type PlanEdit = z.infer<typeof planEditSchema>;

export const planMutationSchema = z.object({
  /** Sent as the Idempotency-Key. */
  id: idSchema,
  planId: idSchema,
  authorId: idSchema,
  createdAt: z.iso.datetime(),
  edit: planEditSchema,
  /** The places that `edit` names by `placeId` or `accommodationId`. */
  places: z.array(placeSchema),
  /** The stops that `edit` restores. */
  removedStops: z.array(stopSchema),
});
export type PlanMutation = z.infer<typeof planMutationSchema>;

/** An edit with everything that applying it needs. */
export type ResolvedEdit = Pick<PlanMutation, 'edit' | 'places' | 'removedStops'>;
