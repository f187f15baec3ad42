import { calendarDateSchema, interestSchema, localTimeSchema, paceSchema } from '@wayfinch/common';
import { z } from 'zod';

// Strict structured output needs every field to be required, so an optional value is nullable.

const countSchema = z.int().min(1);

// Strict JSON Schema allows one pattern per string, so the full checks run as refinements.
const dateSchema = z
  .string()
  .regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/)
  .refine((date) => calendarDateSchema.safeParse(date).success);
const timeSchema = z
  .string()
  .regex(/^[0-9]{2}:[0-9]{2}$/)
  .refine((time) => localTimeSchema.safeParse(time).success);

const timeConditionFields = {
  arrivalTime: timeSchema.nullable(),
  departureTime: timeSchema.nullable(),
  dayStartTime: timeSchema.nullable(),
  dayEndTime: timeSchema.nullable(),
};

const travelerNeedSchema = z.enum([
  'wheelchair',
  'vegetarian',
  'vegan',
  'halal',
  'kosher',
  'glutenFree',
  'foodAllergy',
]);
export type TravelerNeed = z.infer<typeof travelerNeedSchema>;

const timedVisitFields = {
  placeName: z.string(),
  dayNumber: z.int().nullable(),
  startTime: timeSchema,
};

const tripRequestSchema = z.object({
  /** In travel order. `name` may carry a qualifier: "Portland, OR". */
  destinations: z.array(z.object({ name: z.string(), dayCount: countSchema.nullable() })),
  /** The districts that the trip is to stay within. */
  districtNames: z.array(z.string()),
  isNearUser: z.boolean(),
  /** The length of the whole trip, as requested: it may exceed MAX_ITINERARY_DAY_COUNT. */
  dayCount: countSchema.nullable(),
  /** The length of an outing that is shorter than a day. */
  durationMinutes: countSchema.nullable(),
  startDate: dateSchema.nullable(),
  ...timeConditionFields,
  partySize: countSchema.nullable(),
  hasChildren: z.boolean(),
  isRainy: z.boolean(),
  isLowBudget: z.boolean(),
  avoidsTopSights: z.boolean(),
  needs: z.array(travelerNeedSchema),
  pace: paceSchema.nullable(),
  interests: z.array(interestSchema),
  excludedInterests: z.array(interestSchema),
  requiredPlaceNames: z.array(z.string()),
  excludedPlaceNames: z.array(z.string()),
  timedVisits: z.array(z.object(timedVisitFields)),
});
export type TripRequest = z.infer<typeof tripRequestSchema>;

export const EMPTY_TRIP_REQUEST: TripRequest = {
  destinations: [],
  districtNames: [],
  isNearUser: false,
  dayCount: null,
  durationMinutes: null,
  startDate: null,
  arrivalTime: null,
  departureTime: null,
  dayStartTime: null,
  dayEndTime: null,
  partySize: null,
  hasChildren: false,
  isRainy: false,
  isLowBudget: false,
  avoidsTopSights: false,
  needs: [],
  pace: null,
  interests: [],
  excludedInterests: [],
  requiredPlaceNames: [],
  excludedPlaceNames: [],
  timedVisits: [],
};

/** A `RevisionOperation` before its place and destination names are resolved to ids. */
const requestedOperationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['lightenDay', 'fillDay', 'removeDay']), dayNumber: z.int() }),
  z.object({
    type: z.enum(['increaseInterest', 'decreaseInterest', 'excludeInterest']),
    interest: interestSchema,
    dayNumber: z.int().nullable(),
  }),
  z.object({
    type: z.literal('swapPlace'),
    placeName: z.string(),
    kind: z
      .enum([...interestSchema.options, 'outdoors', 'indoors', 'childFriendly', 'lowCost'])
      .nullable(),
  }),
  z.object({ type: z.literal('addPlace'), placeName: z.string(), dayNumber: z.int().nullable() }),
  z.object({ type: z.literal('replacePlace'), placeName: z.string(), newPlaceName: z.string() }),
  z.object({ type: z.literal('removePlace'), placeName: z.string() }),
  z.object({ type: z.literal('movePlace'), placeName: z.string(), dayNumber: z.int() }),
  z.object({ type: z.literal('setVisitTime'), ...timedVisitFields }),
  z.object({ type: z.literal('addDay'), destinationName: z.string().nullable() }),
  z.object({ type: z.literal('swapDays'), dayNumber: z.int(), otherDayNumber: z.int() }),
  z.object({ type: z.literal('undo') }),
  z.object({ type: z.literal('setPace'), pace: paceSchema }),
  z.object({ type: z.literal('setStartDate'), startDate: dateSchema.nullable() }),
  z.object({ type: z.literal('addNeeds'), needs: z.array(travelerNeedSchema) }),
  z.object({ type: z.literal('setPartySize'), partySize: countSchema }),
  z.object({
    type: z.literal('setConditions'),
    dayNumber: z.int().nullable(),
    // A null condition stays as it is.
    ...timeConditionFields,
    hasChildren: z.boolean().nullable(),
    isRainy: z.boolean().nullable(),
    isLowBudget: z.boolean().nullable(),
  }),
]);
export type RequestedOperation = z.infer<typeof requestedOperationSchema>;

export const parsedRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('itinerary'), trip: tripRequestSchema }),
  z.object({ kind: z.literal('revision'), operations: z.array(requestedOperationSchema) }),
  z.object({
    kind: z.literal('question'),
    /** Understandable without the history. */
    question: z.string(),
    destinationNames: z.array(z.string()),
    isNearUser: z.boolean(),
  }),
  z.object({
    kind: z.literal('clarification'),
    question: z.string().min(1),
    options: z.array(z.string()),
  }),
  z.object({ kind: z.literal('refusal') }),
]);
export type ParsedRequest = z.infer<typeof parsedRequestSchema>;
export type QuestionRequest = Extract<ParsedRequest, { kind: 'question' }>;
export type ClarificationRequest = Extract<ParsedRequest, { kind: 'clarification' }>;
