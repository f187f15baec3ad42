import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import {
  MAX_ALERT_RADIUS_M,
  MAX_CITY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_ALERT_RADIUS_M,
} from '../limits.ts';
import { interestSchema } from '../places/placeTaxonomy.ts';

export const languageSchema = z.enum(['en', 'es', 'pt']);
export type Language = z.infer<typeof languageSchema>;

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const paceSchema = z.enum(['relaxed', 'normal', 'packed']);
export type Pace = z.infer<typeof paceSchema>;

export const hostStatusSchema = z.enum(['none', 'pending', 'approved', 'rejected']);
export type HostStatus = z.infer<typeof hostStatusSchema>;

const EMAIL_DOMAIN_PATTERN = /(\S)@[^\s@.]+\.\S+/g;

/** Autofill can put an email address into the name field. Only its local part is kept. */
export const displayNameSchema = z
  .string()
  .overwrite((name) => name.replace(EMAIL_DOMAIN_PATTERN, '$1'))
  .trim()
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH);

/** What other travelers see of a user. */
export const publicUserSchema = z.object({
  id: idSchema,
  /** Empty until the user has entered a name. */
  displayName: z.string(),
  /** A path on the API. */
  avatarUrl: z.string().nullable(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

const userSettingsSchema = z.object({
  homeCity: z.string().trim().max(MAX_CITY_NAME_LENGTH).nullable(),
  language: languageSchema,
  units: unitsSchema,
  proximityAlerts: z.boolean(),
  alertRadiusM: z.int().min(MIN_ALERT_RADIUS_M).max(MAX_ALERT_RADIUS_M),
  interests: z.array(interestSchema).max(interestSchema.options.length),
  pace: paceSchema,
  hasAiConsent: z.boolean(),
  hasAcceptedTerms: z.boolean(),
  isHiddenFromLeaderboard: z.boolean(),
});

export const userSchema = publicUserSchema.extend({
  ...userSettingsSchema.shape,
  email: z.string(),
  xp: z.int(),
  level: z.int(),
  hostStatus: hostStatusSchema,
  isModerator: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = userSettingsSchema
  .extend({ displayName: displayNameSchema })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;
