import type { Page, Thread } from '@wayfinch/common';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../database/database.ts';
import { createPage, isOlderThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';

export interface ThreadKey {
  threadId: string;
  userId: string;
}

function toThread(row: Selectable<Tables['threads']>): Thread {
  return {
    id: row.id,
    title: row.customTitle ?? row.generatedTitle,
    planId: row.planId,
    savedMessageId: row.savedMessageId,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Does nothing when the id exists. */
export async function insertThread(
  database: Database,
  row: Insertable<Tables['threads']>,
): Promise<void> {
  await database
    .insertInto('threads')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export async function findThread(
  database: Database,
  { threadId, userId }: ThreadKey,
): Promise<Thread | undefined> {
  const row = await database
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row && toThread(row);
}

/** Holds the row until the transaction ends, so the turns of a thread start one at a time. */
export async function lockThread(
  transaction: Database,
  { threadId, userId }: ThreadKey,
): Promise<void> {
  await transaction
    .selectFrom('threads')
    .select('id')
    .where('id', '=', threadId)
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
}

/** Returns the threads that have a message, latest activity first. */
export async function listThreadPage(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Thread>> {
  const rows = await database
    .selectFrom('threads')
    .selectAll()
    .where('userId', '=', userId)
    .where('generatedTitle', 'is not', null)
    .where(isOlderThanCursor(['updatedAt', 'id'], cursor))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(toThread), limit, ({ updatedAt, id }) => ({
    timestamp: new Date(updatedAt),
    id,
  }));
}

export async function updateThreadRow(
  database: Database,
  { threadId, userId }: ThreadKey,
  changes: Updateable<Tables['threads']>,
): Promise<void> {
  await database
    .updateTable('threads')
    .set(changes)
    .where('id', '=', threadId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteThreadRow(database: Database, threadId: string): Promise<void> {
  await database.deleteFrom('threads').where('id', '=', threadId).execute();
}

export async function insertThreadPlaces(
  database: Database,
  threadId: string,
  placeIds: string[],
): Promise<void> {
  await database
    .insertInto('threadPlaces')
    .values(placeIds.map((placeId) => ({ threadId, placeId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
