import { z } from 'zod';
import { createPageSchema } from '../api/page.schema.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { languageSchema } from '../users/user.schema.ts';
import { placeSchema } from './place.schema.ts';
import { placeTypeSchema } from './placeTaxonomy.ts';

/** The language of every text in the catalog files. */
export const CATALOG_LANGUAGE = 'en';

const destinationSchema = coordinatesSchema.extend({
  /** A slug, such as "new-york". */
  id: z.string(),
  name: z.string(),
  countryCode: z.string(),
  timeZone: z.string(),
  radiusM: z.int(),
  tagline: z.string(),
  /** The three cover illustrations, the central one first. */
  coverTypes: z.array(placeTypeSchema),
  placeCount: z.int(),
});
export type Destination = z.infer<typeof destinationSchema>;

export const destinationPageSchema = createPageSchema(destinationSchema);

export const destinationDetailSchema = destinationSchema.extend({
  history: z.string(),
  /** The language of `history`. The other texts are in CATALOG_LANGUAGE. */
  historyLang: languageSchema,
  facts: z.object({
    seasons: z.string(),
    gettingAround: z.string(),
    airport: z.string(),
    money: z.string(),
    tipping: z.string(),
    safety: z.string(),
    dishes: z.string(),
  }),
  stayAreas: z.array(coordinatesSchema.extend({ name: z.string(), description: z.string() })),
  topPlaces: z.array(placeSchema),
});
export type DestinationDetail = z.infer<typeof destinationDetailSchema>;
