import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { createPageSchema } from '../api/page.schema.ts';
import { languageSchema } from '../users/user.schema.ts';
import { placeSchema } from './place.schema.ts';

export const MAX_DESCRIPTIONS_PER_DAY = 30;

const placePhotoSchema = z.object({
  imageId: idSchema,
  /** A path on the API. */
  url: z.string(),
  width: z.int(),
  height: z.int(),
  /** The operator's credit line, or the display name of the traveler who added the photo. */
  credit: z.string(),
  /** The post of a traveler's photo. A download of version 1.0.0 lacks the field. */
  post: z.object({ id: idSchema, authorId: idSchema }).nullish(),
});
export type PlacePhoto = z.infer<typeof placePhotoSchema>;

/** The open data that a place was imported from. */
const placeSourceSchema = z.object({ credit: z.string(), url: z.string().nullable() });
export type PlaceSource = z.infer<typeof placeSourceSchema>;

export const placeDetailSchema = placeSchema.extend({
  localName: z.string().nullable(),
  address: z.string().nullable(),
  /** One line: the catalog's reason to go, or the summary of an imported place. */
  reason: z.string().nullable(),
  localTip: z.string().nullable(),
  /** 0 is free, 3 is expensive for the destination. */
  priceLevel: z.int().nullable(),
  isIndoor: z.boolean().nullable(),
  isChildFriendly: z.boolean().nullable(),
  isReservationRecommended: z.boolean(),
  /** In the requested language when one is stored, otherwise in English, otherwise null. */
  description: z.string().nullable(),
  descriptionLang: languageSchema.nullable(),
  photos: z.array(placePhotoSchema),
  sources: z.array(placeSourceSchema),
});
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

export const placeDetailPageSchema = createPageSchema(placeDetailSchema);
