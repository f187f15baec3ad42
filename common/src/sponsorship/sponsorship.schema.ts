import { z } from 'zod';
import { placeCategorySchema, placeTypeSchema } from '../places/placeTaxonomy.ts';

/** The id that the operator gives a partner or an ad. */
export const sponsoredItemIdSchema = z
  .string()
  .regex(/^[\w-]{1,60}$/, 'must be 1 to 60 letters, digits, hyphens or underscores');

export const accommodationTypeSchema = z.enum(['hotel', 'apartment', 'hostel']);
export type AccommodationType = z.infer<typeof accommodationTypeSchema>;

export const bookingLinkSchema = z.object({
  partnerId: sponsoredItemIdSchema,
  partnerName: z.string(),
  accommodationType: accommodationTypeSchema,
  /** A district, or the destination when it has no areas to stay. */
  areaName: z.string(),
  /** The stops of the itinerary within walking distance of the district. */
  nearbyStopCount: z.int(),
  url: z.string(),
  isSponsored: z.literal(true),
});
export type BookingLink = z.infer<typeof bookingLinkSchema>;

export const adSchema = z.object({
  id: sponsoredItemIdSchema,
  advertiserName: z.string(),
  title: z.string(),
  url: z.string(),
  illustration: placeTypeSchema.nullable(),
  /** With `category`, the targeting that "Why this ad?" explains. */
  destinationName: z.string().nullable(),
  category: placeCategorySchema.nullable(),
});
export type Ad = z.infer<typeof adSchema>;

/** What the list that shows the ads is about. */
export const adContextSchema = z.object({
  destinationId: z.string().max(80).optional(),
  category: placeCategorySchema.optional(),
});
export type AdContext = z.infer<typeof adContextSchema>;

export const sponsorshipEventSchema = z.object({
  itemType: z.enum(['ad', 'partner']),
  itemId: sponsoredItemIdSchema,
  eventType: z.enum(['impression', 'click']),
});
export type SponsorshipEvent = z.infer<typeof sponsorshipEventSchema>;
