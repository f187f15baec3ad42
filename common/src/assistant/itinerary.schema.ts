import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { travelModeSchema } from '../geo/travel.ts';
import { placeSchema } from '../places/place.schema.ts';
import { mealTypeSchema } from '../places/placeTaxonomy.ts';
import { calendarDateSchema, localTimeSchema } from '../time/calendar.ts';

/** One step of an itinerary. `name`, `placeId`, `lat` and `lng` repeat fields of `place`. */
export const suggestionSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  placeId: idSchema,
  place: placeSchema,
  /** Empty when neither the model nor the catalog has one. */
  reason: z.string(),
  localTip: z.string().nullable(),
  dayNumber: z.int(),
  durationMinutes: z.int(),
  mealType: mealTypeSchema.nullable(),
  legTravelMode: travelModeSchema.nullable(),
  fixedStartTime: localTimeSchema.nullable(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** A name that matches no place and has no coordinates inside the destination. */
export const unresolvedSuggestionSchema = z.object({
  id: idSchema,
  name: z.string(),
  reason: z.string(),
  /** The day after whose steps the name is listed. */
  dayNumber: z.int(),
  /** The center of the destination, where a search or a dropped pin starts. */
  searchCenter: coordinatesSchema,
});
export type UnresolvedSuggestion = z.infer<typeof unresolvedSuggestionSchema>;

const itineraryDaySchema = z.object({
  dayNumber: z.int(),
  /** The area of the day, such as "Chiado to Alfama". */
  title: z.string(),
  startTime: localTimeSchema,
});
export type ItineraryDay = z.infer<typeof itineraryDaySchema>;

export const itinerarySchema = z.object({
  /** The title of a plan saved from this itinerary. */
  title: z.string(),
  startDate: calendarDateSchema.nullable(),
  endDate: calendarDateSchema.nullable(),
  travelMode: travelModeSchema,
  days: z.array(itineraryDaySchema),
  /** The reply that this one revises. Null for a new trip and for a revision of the thread's plan. */
  previousMessageId: idSchema.nullable(),
  /** Every place of the earlier revisions, on its latest day. Empty for a new trip. */
  previousStops: z.array(z.object({ placeId: idSchema, dayNumber: z.int() })),
});
export type Itinerary = z.infer<typeof itinerarySchema>;
