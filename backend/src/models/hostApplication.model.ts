import type { HostApplication, Page, RejectionReason } from '@wayfinch/common';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../database/database.ts';
import { createPage, isNewerThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';
import { toPublicUser } from './user.model.ts';

function selectApplications(database: Database) {
  return database
    .selectFrom('users')
    .innerJoin('hostApplications', 'userId', 'id')
    .select(['id', 'displayName', 'avatarImageId', 'hostStatus'])
    .select(['bio', 'city', 'languages', 'rejectionReason', 'submittedAt'])
    .where('hostStatus', '<>', 'none')
    .$narrowType<{ hostStatus: HostApplication['status'] }>();
}

type ApplicationRow = InferResult<ReturnType<typeof selectApplications>>[number];

function toHostApplication(row: ApplicationRow): HostApplication {
  return {
    applicant: toPublicUser(row),
    status: row.hostStatus,
    bio: row.bio,
    city: row.city,
    languages: row.languages,
    rejectionReason: row.rejectionReason,
    submittedAt: row.submittedAt.toISOString(),
  };
}

export async function findHostApplication(
  database: Database,
  userId: string,
): Promise<HostApplication | undefined> {
  const row = await selectApplications(database).where('id', '=', userId).executeTakeFirst();
  return row && toHostApplication(row);
}

/** Oldest first. */
export async function listPendingApplicationPage(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<HostApplication>> {
  const rows = await selectApplications(database)
    .where('hostStatus', '=', 'pending')
    .where(isNewerThanCursor(['submittedAt', 'id'], cursor))
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(toHostApplication), limit, ({ submittedAt, applicant }) => ({
    timestamp: new Date(submittedAt),
    id: applicant.id,
  }));
}

export async function countPendingApplications(database: Database): Promise<number> {
  const { applicationCount } = await database
    .selectFrom('users')
    .select(sql<number>`count(*)`.as('applicationCount'))
    .where('hostStatus', '=', 'pending')
    .executeTakeFirstOrThrow();
  return applicationCount;
}

export async function upsertHostApplication(
  database: Database,
  row: Tables['hostApplications'],
): Promise<void> {
  await database
    .insertInto('hostApplications')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

export async function updateRejectionReason(
  database: Database,
  userId: string,
  rejectionReason: RejectionReason,
): Promise<void> {
  await database
    .updateTable('hostApplications')
    .set({ rejectionReason })
    .where('userId', '=', userId)
    .execute();
}

export async function deleteHostApplication(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('hostApplications').where('userId', '=', userId).execute();
}
