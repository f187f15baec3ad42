import {
  interestSchema,
  mealTypeSchema,
  placeCategorySchema,
  placeTypeSchema,
  timeOfDaySchema,
} from '@wayfinch/common';
import { z } from 'zod';

const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const nameSchema = z.string().min(1).max(80);
const factSchema = z.string().min(60).max(600);
const coordinateFields = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

function createProseSchema(minWordCount: number, maxWordCount: number) {
  return z.string().refine((text) => {
    const wordCount = text.split(/\s+/).length;
    return wordCount >= minWordCount && wordCount <= maxWordCount;
  }, `wordCount must be between ${minWordCount} and ${maxWordCount}`);
}

const catalogPlaceSchema = z.strictObject({
  /** The place id is derived from the destination slug and this slug, so it never changes. */
  slug: slugSchema,
  name: nameSchema,
  localName: nameSchema.nullable(),
  alternateNames: z.array(nameSchema),
  wikidataId: z
    .string()
    .regex(/^Q\d+$/)
    .nullable(),
  category: placeCategorySchema,
  type: placeTypeSchema.exclude(['hotel', 'pin']),
  interests: z.array(interestSchema).min(1).max(4),
  district: nameSchema,
  address: z.string().min(1).nullable(),
  ...coordinateFields,
  /** OSM `opening_hours` syntax; null means unknown. */
  openingHours: z.string().min(1).nullable(),
  durationMinutes: z.int().min(10).max(360).multipleOf(5),
  /** 0 is free, 3 is expensive for the destination. */
  priceLevel: z.int().min(0).max(3),
  isIndoor: z.boolean(),
  isChildFriendly: z.boolean(),
  isReservationRecommended: z.boolean(),
  isTopSight: z.boolean(),
  /** The meals that the place serves in full. Empty for sights, bakeries and cafes. */
  mealTypes: z.array(mealTypeSchema),
  bestTimeOfDay: timeOfDaySchema.nullable(),
  rating: z.number().min(3.5).max(5),
  reason: z.string().min(10).max(60),
  localTip: z.string().min(20).max(140),
  description: createProseSchema(60, 100),
});
export type CatalogPlace = z.infer<typeof catalogPlaceSchema>;

/** One file of `backend/data/destinations`. */
export const destinationFileSchema = z.strictObject({
  slug: slugSchema,
  name: nameSchema,
  alternateNames: z.array(nameSchema),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  timeZone: z.string().min(1),
  ...coordinateFields,
  /** Every place of the destination lies within radiusM of lat and lng. */
  radiusM: z.int().positive(),
  /** The travel mode of legs that are too long to walk. */
  longLegTravelMode: z.enum(['transit', 'drive']),
  tagline: z.string().min(10).max(60),
  /** The three cover illustrations, the central one first. */
  coverTypes: z.array(placeTypeSchema).length(3),
  history: createProseSchema(90, 160),
  facts: z.strictObject({
    seasons: factSchema,
    gettingAround: factSchema,
    airport: factSchema,
    money: factSchema,
    tipping: factSchema,
    safety: factSchema,
    dishes: factSchema,
  }),
  stayAreas: z
    .array(
      z.strictObject({
        name: nameSchema,
        ...coordinateFields,
        description: z.string().min(20).max(160),
      }),
    )
    .min(2)
    .max(5),
  places: z.array(catalogPlaceSchema).min(15),
});
export type DestinationFile = z.infer<typeof destinationFileSchema>;
