import { z } from 'zod';
import { MAX_CITY_NAME_LENGTH } from '../limits.ts';
import { hostStatusSchema, publicUserSchema } from '../users/user.schema.ts';

export const MAX_HOST_BIO_LENGTH = 500;

/** ISO 639-1 codes. */
export const spokenLanguageSchema = z.enum([
  'ar',
  'bn',
  'ca',
  'cs',
  'da',
  'de',
  'el',
  'en',
  'es',
  'fa',
  'fi',
  'fr',
  'he',
  'hi',
  'hr',
  'hu',
  'id',
  'is',
  'it',
  'ja',
  'ko',
  'ms',
  'nl',
  'no',
  'pl',
  'pt',
  'ro',
  'ru',
  'sv',
  'sw',
  'th',
  'tl',
  'tr',
  'uk',
  'ur',
  'vi',
  'zh',
]);
export type SpokenLanguage = z.infer<typeof spokenLanguageSchema>;

/** What an applicant enters. It becomes public on approval. */
export const hostProfileSchema = z.object({
  bio: z.string().trim().min(1).max(MAX_HOST_BIO_LENGTH),
  city: z.string().trim().min(1).max(MAX_CITY_NAME_LENGTH),
  languages: z
    .array(spokenLanguageSchema)
    .min(1)
    .overwrite((languages) => [...new Set(languages)]),
});
export type HostProfile = z.infer<typeof hostProfileSchema>;

export const rejectionReasonSchema = z.enum([
  'lacksDetail',
  'notLocal',
  'promotional',
  'inappropriate',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const hostApplicationSchema = hostProfileSchema.extend({
  applicant: publicUserSchema,
  status: hostStatusSchema.exclude(['none']),
  /** Null unless the status is "rejected". */
  rejectionReason: rejectionReasonSchema.nullable(),
  submittedAt: z.iso.datetime(),
});
export type HostApplication = z.infer<typeof hostApplicationSchema>;

export const hostDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({ status: z.literal('rejected'), rejectionReason: rejectionReasonSchema }),
]);
export type HostDecision = z.infer<typeof hostDecisionSchema>;
