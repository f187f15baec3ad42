import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { MAX_PLAN_TITLE_LENGTH } from '../limits.ts';

export const threadTitleSchema = z.string().trim().min(1).max(MAX_PLAN_TITLE_LENGTH);

export const threadSchema = z.object({
  id: idSchema,
  /** Null until the first message. Follows the latest itinerary until the user renames it. */
  title: z.string().nullable(),
  /** The plan that the thread was started from or last saved to. It may no longer exist. */
  planId: idSchema.nullable(),
  /** The reply that was last saved to `planId`. */
  savedMessageId: idSchema.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Thread = z.infer<typeof threadSchema>;

export const newThreadSchema = z.object({ id: idSchema, planId: idSchema.nullish() });
export type NewThread = z.infer<typeof newThreadSchema>;

export const planLinkSchema = threadSchema.pick({ planId: true, savedMessageId: true });
export type PlanLink = z.infer<typeof planLinkSchema>;

export const threadChangesSchema = planLinkSchema.extend({ title: threadTitleSchema }).partial();
export type ThreadChanges = z.infer<typeof threadChangesSchema>;

export const assistantQuotaSchema = z.object({
  remaining: z.int(),
  limit: z.int(),
  resetsAt: z.iso.datetime(),
});
export type AssistantQuota = z.infer<typeof assistantQuotaSchema>;
