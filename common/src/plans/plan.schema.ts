import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { travelModeSchema } from '../geo/travel.ts';
import { MAX_OPTIMIZE_STOP_COUNT, MAX_PLAN_TITLE_LENGTH } from '../limits.ts';
import { placeSchema } from '../places/place.schema.ts';
import { placeTypeSchema } from '../places/placeTaxonomy.ts';
import { calendarDateSchema, localTimeSchema } from '../time/calendar.ts';
import { dayNumberSchema, stopSchema } from './stop.schema.ts';

const MAX_POLYLINE_LENGTH = 2000;

export const planTitleSchema = z.string().trim().min(1).max(MAX_PLAN_TITLE_LENGTH);

/** The accepted optimization of one day. */
export const routeResultSchema = z.object({
  dayNumber: dayNumberSchema.nullable(),
  orderedStopIds: z.array(idSchema).max(MAX_OPTIMIZE_STOP_COUNT),
  distanceM: z.int().min(0),
  durationS: z.int().min(0),
  polyline: z.string().max(MAX_POLYLINE_LENGTH),
  computedAt: z.iso.datetime(),
});
export type RouteResult = z.infer<typeof routeResultSchema>;

/** Names the post that a plan was copied from. */
const planCreditSchema = z.object({
  /** Null once the post is deleted. */
  postId: idSchema.nullable(),
  authorId: idSchema,
  authorName: z.string(),
});

const planHeaderSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  folderId: idSchema.nullable(),
  title: planTitleSchema,
  startDate: calendarDateSchema.nullable(),
  /** Derived from `startDate` and `dayCount`. */
  endDate: z.iso.date().nullable(),
  dayCount: dayNumberSchema,
  /** 0 until the API has stored the plan. */
  version: z.int(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const planSchema = planHeaderSchema.extend({
  travelMode: travelModeSchema,
  isRoundTrip: z.boolean(),
  accommodation: placeSchema.nullable(),
  credit: planCreditSchema.nullable(),
  /** Keyed by day number. `getDayStartTime` supplies the default for a missing day. */
  dayStartTimes: z.record(z.string(), localTimeSchema),
  routeResults: z.array(routeResultSchema),
  /** By day, with Ideas last, then in visiting order. */
  stops: z.array(stopSchema),
});
export type Plan = z.infer<typeof planSchema>;

/** What a list shows of the stops of a plan. */
export const stopsOverviewSchema = z.object({
  stopCount: z.int(),
  coverTypes: z.array(placeTypeSchema),
  destinationId: z.string().nullable(),
  countryCode: z.string().nullable(),
});
export type StopsOverview = z.infer<typeof stopsOverviewSchema>;

export const planSummarySchema = planHeaderSchema.extend(stopsOverviewSchema.shape);
export type PlanSummary = z.infer<typeof planSummarySchema>;
