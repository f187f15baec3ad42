import {
  ApiError,
  type NewThread,
  type Page,
  type Thread,
  type ThreadChanges,
} from '@wayfinch/common';
import type { PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteThreadRow,
  findThread,
  insertThread,
  listThreadPage,
  updateThreadRow,
  type ThreadKey,
} from '../../models/thread.model.ts';

export async function getThread(
  { database }: Pick<Dependencies, 'database'>,
  key: ThreadKey,
): Promise<Thread> {
  const thread = await findThread(database, key);
  if (!thread) throw new ApiError('NOT_FOUND', `Thread ${key.threadId} does not exist`);
  return thread;
}

/** A repeated id returns the existing thread. */
export async function createThread(
  { database, clock }: Dependencies,
  userId: string,
  { id, planId }: NewThread,
): Promise<Thread> {
  const now = clock.now();
  await insertThread(database, { id, userId, planId, createdAt: now, updatedAt: now });
  return getThread({ database }, { threadId: id, userId });
}

export function listThreads(
  { database }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Thread>> {
  return listThreadPage(database, userId, query);
}

export async function updateThread(
  { database }: Dependencies,
  key: ThreadKey,
  changes: ThreadChanges,
): Promise<Thread> {
  const { title, ...columns } = changes;
  if (Object.keys(changes).length > 0) {
    await updateThreadRow(database, key, { ...columns, customTitle: title });
  }
  return getThread({ database }, key);
}

export async function deleteThread({ database }: Dependencies, key: ThreadKey): Promise<void> {
  const thread = await getThread({ database }, key);
  await deleteThreadRow(database, thread.id);
}
