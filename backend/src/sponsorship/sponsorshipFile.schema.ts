import {
  accommodationTypeSchema,
  calendarDateSchema,
  placeCategorySchema,
  placeTypeSchema,
  sponsoredItemIdSchema,
} from '@wayfinch/common';
import { z } from 'zod';
import { URL_PLACEHOLDER_NAMES } from './urlTemplate.ts';

const KNOWN_PLACEHOLDER_PATTERN = new RegExp(`\\{(${URL_PLACEHOLDER_NAMES.join('|')})\\}`, 'g');

const labelSchema = z
  .string()
  .trim()
  .min(1)
  .max(60)
  .regex(/^[^\0]*$/, 'must not contain NUL');
const optionalDateSchema = z
  .string()
  .trim()
  .refine((text) => calendarDateSchema.safeParse(text).success, {
    error: (issue) => `must be a date as YYYY-MM-DD, received "${String(issue.input)}"`,
    abort: true,
  })
  .nullable()
  .default(null);
const httpsUrlSchema = z.url({
  protocol: /^https$/,
  hostname: z.regexes.domain,
  error: 'must be an https URL with a fixed host name',
});

const urlTemplateSchema = httpsUrlSchema.refine(
  (urlTemplate) => !/[{}]/.test(urlTemplate.replace(KNOWN_PLACEHOLDER_PATTERN, '')),
  `placeholders must be among ${URL_PLACEHOLDER_NAMES.join(', ')}`,
);

const sponsoredItemSchema = z
  .strictObject({
    id: z.string().trim().pipe(sponsoredItemIdSchema),
    destinationId: z.string().nullable().default(null),
    startDate: optionalDateSchema,
    endDate: optionalDateSchema,
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    'endDate must not be before startDate',
  );

const partnerSchema = sponsoredItemSchema.safeExtend({
  name: labelSchema,
  accommodationType: accommodationTypeSchema,
  urlTemplate: urlTemplateSchema,
});

const adSchema = sponsoredItemSchema.safeExtend({
  advertiserName: labelSchema,
  title: labelSchema,
  url: httpsUrlSchema,
  illustration: placeTypeSchema.nullable().default(null),
  category: placeCategorySchema.nullable().default(null),
});

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

export const sponsorshipFileSchema = z.strictObject({
  partners: z.array(partnerSchema).refine(hasUniqueIds, 'ids must be unique'),
  ads: z.array(adSchema).refine(hasUniqueIds, 'ids must be unique'),
});
export type SponsorshipFile = z.input<typeof sponsorshipFileSchema>;
