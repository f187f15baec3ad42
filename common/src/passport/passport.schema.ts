import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { placeSchema } from '../places/place.schema.ts';

const badgeCodeSchema = z.enum([
  'firstStamp',
  'explorer',
  'globetrotter',
  'monuments',
  'museums',
  'nature',
  'food',
  'viewpoints',
  'city',
]);
export type BadgeCode = z.infer<typeof badgeCodeSchema>;

/** Identifies a badge. `city` is set only for the code `city`, which is earned once per city. */
const badgeKeySchema = z.object({ code: badgeCodeSchema, city: z.string().nullable() });
export type BadgeKey = z.infer<typeof badgeKeySchema>;

const badgeSchema = badgeKeySchema.extend({
  /** From 0 to `targetCount`. */
  currentCount: z.int(),
  targetCount: z.int(),
  earnedAt: z.iso.datetime().nullable(),
});
export type Badge = z.infer<typeof badgeSchema>;

/** The first visit to a place. */
const stampSchema = placeSchema
  .pick({ name: true, category: true, type: true, city: true, countryCode: true, timeZone: true })
  .extend({ placeId: idSchema, visitedAt: z.iso.datetime() });
export type Stamp = z.infer<typeof stampSchema>;

export const passportSchema = z.object({
  xp: z.int(),
  level: z.int(),
  badges: z.array(badgeSchema),
  /** Newest first. */
  stamps: z.array(stampSchema),
});
export type Passport = z.infer<typeof passportSchema>;

export const visitSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  visitedAt: z.iso.datetime(),
  /** The sum of `firstVisitXp` and `newCountryXp`. */
  xpAwarded: z.int(),
  firstVisitXp: z.int(),
  newCountryXp: z.int(),
});
export type Visit = z.infer<typeof visitSchema>;

export const visitResultSchema = visitSchema.extend({
  /** Null unless this visit raised the level. */
  newLevel: z.int().nullable(),
  newBadges: z.array(badgeKeySchema),
});
export type VisitResult = z.infer<typeof visitResultSchema>;
