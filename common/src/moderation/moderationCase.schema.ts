import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { publicUserSchema } from '../users/user.schema.ts';
import { reportReasonSchema, reportTargetSchema } from './report.schema.ts';

/** A reported item of any type, as a moderator sees it. */
const reportedContentSchema = z.object({
  /** Null for an ad or an AI reply. */
  author: publicUserSchema.nullable(),
  /** The city of a post or profile, the post that a comment answers, or the advertiser. */
  context: z.string().nullable(),
  paragraphs: z.array(z.string()),
  imageIds: z.array(idSchema),
  isHidden: z.boolean(),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** The unreviewed reports of one item. */
export const moderationCaseSchema = z.object({
  id: idSchema,
  target: reportTargetSchema,
  content: reportedContentSchema,
  reasonCounts: z.array(z.object({ reason: reportReasonSchema, reportCount: z.int() })),
  openedAt: z.iso.datetime(),
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const caseDecisionSchema = z.object({ action: z.enum(['keep', 'remove']) });
export type CaseDecision = z.infer<typeof caseDecisionSchema>;

export const moderationCountsSchema = z.object({ caseCount: z.int(), applicationCount: z.int() });
export type ModerationCounts = z.infer<typeof moderationCountsSchema>;

export const reportedImageSchema = z.object({ dataUrl: z.string() });
export type ReportedImage = z.infer<typeof reportedImageSchema>;
