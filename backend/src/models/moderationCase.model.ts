import type { ModerationCase, ReportTarget } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { isNewerThanCursor, type PageQuery } from '../database/pagination.ts';
import type { CaseStatus } from '../database/tables/moderation.tables.ts';
import { MODEL_BY_TARGET_TYPE } from './reportTargets/index.ts';

const targetIdColumn = sql<string>`
  coalesce(coalesce(post_id, comment_id, profile_id, reply_id)::text, ad_id)
`.as('targetId');

const reasonCountsColumn = sql<ModerationCase['reasonCounts']>`ARRAY(
  SELECT json_build_object('reason', reason, 'reportCount', count(*))
  FROM reports
  WHERE case_id = moderation_cases.id AND NOT is_reviewed
  GROUP BY reason
  ORDER BY count(*) DESC, reason
)`.as('reasonCounts');

export function findOrInsertCase(
  database: Database,
  { targetType, targetId }: ReportTarget,
  openedAt: Date,
): Promise<{ id: string; status: CaseStatus }> {
  const { caseColumn } = MODEL_BY_TARGET_TYPE[targetType];
  return (
    database
      .insertInto('moderationCases')
      .values({ targetType, [caseColumn]: targetId, status: 'open', openedAt })
      // DO NOTHING would return no row for an existing case.
      .onConflict((conflict) => conflict.column(caseColumn).doUpdateSet({ targetType }))
      .returning(['id', 'status'])
      .executeTakeFirstOrThrow()
  );
}

export function findCaseTarget(
  database: Database,
  caseId: string,
): Promise<ReportTarget | undefined> {
  return database
    .selectFrom('moderationCases')
    .select(['targetType', targetIdColumn])
    .where('id', '=', caseId)
    .executeTakeFirst();
}

export async function reopenCase(
  database: Database,
  caseId: string,
  openedAt: Date,
): Promise<void> {
  await database
    .updateTable('moderationCases')
    .set({ status: 'open', openedAt })
    .where('id', '=', caseId)
    .execute();
}

/** Returns false when the case is not open. */
export async function closeCase(
  database: Database,
  caseId: string,
  status: Exclude<CaseStatus, 'open'>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('moderationCases')
    .set({ status })
    .where('id', '=', caseId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns false when no moderator has removed the profile. */
export async function revertProfileRemoval(database: Database, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('moderationCases')
    .set({ status: 'kept' })
    .where('profileId', '=', userId)
    .where('status', '=', 'removed')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Oldest first. */
export function listOpenCaseRows(database: Database, { cursor, limit }: PageQuery) {
  return database
    .selectFrom('moderationCases')
    .select(['id', 'targetType', targetIdColumn, reasonCountsColumn, 'openedAt'])
    .where('status', '=', 'open')
    .where(isNewerThanCursor(['openedAt', 'id'], cursor))
    .orderBy('openedAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

export async function countOpenCases(database: Database): Promise<number> {
  const { caseCount } = await database
    .selectFrom('moderationCases')
    .select(sql<number>`count(*)`.as('caseCount'))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return caseCount;
}
