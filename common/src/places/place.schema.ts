import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { openingIntervalSchema } from '../schedule/openingHours.ts';
import { placeCategorySchema, placeTypeSchema } from './placeTaxonomy.ts';

export const MAX_PLACE_NAME_LENGTH = 200;

/** Only `catalog` places are public. The others are readable through their plan or thread. */
const placeOriginSchema = z.enum(['catalog', 'approximate', 'custom']);
export type PlaceOrigin = z.infer<typeof placeOriginSchema>;

/** What a row, a pin and the schedule need. Stops and suggestions embed it. */
export const placeSchema = coordinatesSchema.extend({
  id: idSchema,
  origin: placeOriginSchema,
  name: z.string(),
  category: placeCategorySchema,
  type: placeTypeSchema,
  destinationId: z.string().nullable(),
  city: z.string().nullable(),
  district: z.string().nullable(),
  countryCode: z.string().nullable(),
  rating: z.number().nullable(),
  durationMinutes: z.int(),
  timeZone: z.string().nullable(),
  /** Null means that the hours are unknown. */
  openingIntervals: z.array(openingIntervalSchema).nullable(),
});
export type Place = z.infer<typeof placeSchema>;
