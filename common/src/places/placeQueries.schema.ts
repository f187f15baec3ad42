import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { createPageSchema } from '../api/page.schema.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { areaSchema } from './area.schema.ts';
import { placeSchema } from './place.schema.ts';
import { placeCategorySchema } from './placeTaxonomy.ts';

export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_PLACE_DETAIL_BATCH_SIZE = 100;
const MAX_PLACE_PAGE_SIZE = 300;
const DEFAULT_VIEWPORT_PAGE_SIZE = 150;
const DEFAULT_NEARBY_PAGE_SIZE = 30;
const DEFAULT_NEARBY_RADIUS_M = 25_000;
const MAX_NEARBY_RADIUS_M = 100_000;

/** Unlike `z.coerce.number()`, refuses an empty query parameter instead of reading it as 0. */
const numberParameterSchema = z.string().trim().min(1).transform(Number);
const latParameterSchema = numberParameterSchema.pipe(coordinatesSchema.shape.lat);
const lngParameterSchema = numberParameterSchema.pipe(coordinatesSchema.shape.lng);
const limitParameterSchema = numberParameterSchema.pipe(z.int().min(1).max(MAX_PLACE_PAGE_SIZE));

const emptyParameterSchema = z.literal('').transform(() => undefined);

const optionalPositionSchema = z
  .object({
    lat: latParameterSchema.or(emptyParameterSchema).optional(),
    lng: lngParameterSchema.or(emptyParameterSchema).optional(),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );

export const placeSearchQuerySchema = optionalPositionSchema.safeExtend({
  query: z.string().trim().max(MAX_SEARCH_QUERY_LENGTH).default(''),
});
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export const placeSearchResultSchema = createPageSchema(placeSchema).extend({
  areas: z.array(areaSchema),
});
export type PlaceSearchResult = z.infer<typeof placeSearchResultSchema>;

export const nearbyQuerySchema = z.object({
  lat: latParameterSchema,
  lng: lngParameterSchema,
  radiusM: numberParameterSchema
    .pipe(z.number().min(1).max(MAX_NEARBY_RADIUS_M))
    .default(DEFAULT_NEARBY_RADIUS_M),
  category: placeCategorySchema.optional(),
  minRating: numberParameterSchema.pipe(z.number().min(0).max(5)).optional(),
  limit: limitParameterSchema.default(DEFAULT_NEARBY_PAGE_SIZE),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

export const nearbyPlacesSchema = createPageSchema(placeSchema).extend({
  /** The destination or city at the queried position; null far from any. */
  area: areaSchema.nullable(),
});
export type NearbyPlaces = z.infer<typeof nearbyPlacesSchema>;

/** `west` is greater than `east` when the viewport crosses longitude 180. */
export const viewportQuerySchema = z
  .object({
    south: latParameterSchema,
    west: lngParameterSchema,
    north: latParameterSchema,
    east: lngParameterSchema,
    category: placeCategorySchema.optional(),
    limit: limitParameterSchema.default(DEFAULT_VIEWPORT_PAGE_SIZE),
  })
  .refine(({ south, north }) => south <= north, 'south must be <= north');
export type ViewportQuery = z.infer<typeof viewportQuerySchema>;

export const viewportPlacesSchema = nearbyPlacesSchema.extend({
  /** True when the viewport holds more places than `items`, which are then the most prominent. */
  isTruncated: z.boolean(),
});
export type ViewportPlaces = z.infer<typeof viewportPlacesSchema>;

export const placeDetailsQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_PLACE_DETAIL_BATCH_SIZE)),
});

export const destinationsQuerySchema = optionalPositionSchema.safeExtend({
  limit: limitParameterSchema.optional(),
});
export type DestinationsQuery = z.infer<typeof destinationsQuerySchema>;
