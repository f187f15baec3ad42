import { z } from 'zod';
import { ApiError } from '../api/errors.ts';
import { idSchema } from '../api/id.schema.ts';
import { areaSchema } from '../places/area.schema.ts';
import { placeSchema } from '../places/place.schema.ts';
import { customPlaceNameSchema, customPlaceSchema } from '../plans/planRequest.schema.ts';
import { findPostLink, linkPlatformSchema, type PostLink } from './findPostLink.ts';

export const MAX_IMPORTS_PER_DAY = 20;
export const MAX_IMPORT_TEXT_LENGTH = 5000;
export const MAX_IMPORT_CANDIDATE_COUNT = 50;
export const IMPORT_TIMEOUT_MS = 90_000;
/** Keeps the caption text of a phone screenshot large enough for text recognition. */
export const MAX_SCREENSHOT_EDGE_PX = 2400;

/** `url` is the text as pasted or shared: a link, with any text around it. */
export const newLinkImportSchema = z.object({
  id: idSchema,
  url: z.string().max(MAX_IMPORT_TEXT_LENGTH),
});

export function getPostLink(text: string): PostLink {
  const link = findPostLink(text);
  if (!link) {
    throw new ApiError(
      'LINK_NOT_SUPPORTED',
      'url must link to a TikTok, Instagram or YouTube post',
    );
  }
  return link;
}

/** What a candidate is set to: a name to resolve, a search result, or a dropped pin. */
export const candidateInputSchema = z.union([
  z.object({ name: customPlaceNameSchema }),
  z.object({ placeId: idSchema }),
  z.object({ customPlace: customPlaceSchema }),
]);
export type CandidateInput = z.infer<typeof candidateInputSchema>;

export const candidateChangesSchema = z.object({ isRemoved: z.boolean() });

/** The location fields are null when `name` matched no place. */
const importCandidateSchema = z.object({
  id: idSchema,
  name: z.string(),
  confidence: z.number().min(0).max(1),
  placeId: idSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  place: placeSchema.nullable(),
});
export type ImportCandidate = z.infer<typeof importCandidateSchema>;

const importStatusSchema = z.enum(['queued', 'analyzing', 'done', 'failed', 'empty']);
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const ACTIVE_IMPORT_STATUSES: ImportStatus[] = ['queued', 'analyzing'];

export function isImportActive({ status }: { status: ImportStatus }): boolean {
  return ACTIVE_IMPORT_STATUSES.includes(status);
}

/** In order. A job skips the stages that its source does not need. */
export const IMPORT_STAGES = ['fetching', 'recognizing', 'extracting', 'resolving'] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

const importErrorCodeSchema = z.enum([
  'POST_UNAVAILABLE',
  'POST_BLOCKED',
  'PLATFORM_UNREACHABLE',
  'TIMEOUT',
  'ANALYSIS_FAILED',
]);
export type ImportErrorCode = z.infer<typeof importErrorCodeSchema>;

const importTextSchema = z.object({
  source: z.enum(['title', 'caption', 'cover', 'screenshot', 'pastedText']),
  /** Empty for an image with no legible text. */
  text: z.string(),
});
export type ImportText = z.infer<typeof importTextSchema>;

export const importSummarySchema = z.object({
  id: idSchema,
  sourceType: z.enum(['link', 'image']),
  sourceUrl: z.string().nullable(),
  platform: linkPlatformSchema.nullable(),
  title: z.string().nullable(),
  status: importStatusSchema,
  stage: z.enum(IMPORT_STAGES).nullable(),
  /** Also set on a job that is done from its pasted text because the post could not be read. */
  error: importErrorCodeSchema.nullable(),
  resultCount: z.int(),
  createdAt: z.iso.datetime(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importJobSchema = importSummarySchema.extend({
  /** The `url` of the request. */
  sourceText: z.string().nullable(),
  /** What was read. */
  texts: z.array(importTextSchema),
  /** The city that the post is about. */
  area: areaSchema.nullable(),
  results: z.array(importCandidateSchema),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export type ImportProgress = Pick<ImportSummary, 'id' | 'status' | 'stage'>;

/** Sent to every socket of the job's user. */
export interface ImportServerEvents {
  'import:progress': (progress: ImportProgress) => void;
}
