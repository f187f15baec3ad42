import { rejectionReasonSchema } from '@wayfinch/common';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/database.ts';

/** With the exponential backoff of graphile-worker, the last attempt is after about 16 hours. */
const MAX_ATTEMPT_COUNT = 12;

/** The payload of the task `sendModerationNotice`. */
export const moderationNoticeSchema = z.object({
  userId: z.uuid(),
  type: z.enum(['postRemoved', 'commentRemoved', 'profileRemoved', 'hostApproved', 'hostRejected']),
  excerpt: z.string().optional(),
  rejectionReason: rejectionReasonSchema.optional(),
});
export type ModerationNotice = z.infer<typeof moderationNoticeSchema>;

function getJobKeyPrefix(userId: string): string {
  return `moderationNotice:${userId}:`;
}

/** Queues the worker task in SQL, so that it commits together with the decision. */
export async function enqueueModerationNotice(
  transaction: Database,
  notice: ModerationNotice,
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      'sendModerationNotice',
      ${JSON.stringify(notice)}::json,
      max_attempts := ${sql.lit(MAX_ATTEMPT_COUNT)},
      job_key := ${getJobKeyPrefix(notice.userId)} || gen_random_uuid()
    )`.execute(transaction);
}

export async function deleteModerationNotices(database: Database, userId: string): Promise<void> {
  await sql`
    SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
    WHERE starts_with(key, ${getJobKeyPrefix(userId)})`.execute(database);
}
