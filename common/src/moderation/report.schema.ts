import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { sponsoredItemIdSchema } from '../sponsorship/sponsorship.schema.ts';

export const reportReasonSchema = z.enum(['inaccurate', 'offensive', 'spam', 'unsafe', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetSchema = z.discriminatedUnion('targetType', [
  z.object({ targetType: z.enum(['post', 'comment', 'profile', 'message']), targetId: idSchema }),
  z.object({ targetType: z.literal('ad'), targetId: sponsoredItemIdSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportTargetType = ReportTarget['targetType'];

export const reportRequestSchema = reportTargetSchema.and(z.object({ reason: reportReasonSchema }));
export type ReportRequest = z.infer<typeof reportRequestSchema>;
