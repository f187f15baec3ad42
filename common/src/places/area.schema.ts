import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates.ts';

/** A catalog destination or a gazetteer city, as a circle on the map. */
export const areaSchema = coordinatesSchema.extend({
  name: z.string(),
  /** The postal code of the state for a city in the United States, such as "OR"; otherwise null. */
  region: z.string().nullable(),
  countryCode: z.string(),
  timeZone: z.string(),
  radiusM: z.int(),
  /** Null for a gazetteer city that is not in the catalog. */
  destinationId: z.string().nullable(),
});
export type Area = z.infer<typeof areaSchema>;
