import type { Database } from '../database/database.ts';

interface KeyReference {
  userId: string;
  key: string;
}

/** Returns false for a used key. Waits for a transaction that is inserting the same key. */
export async function insertIdempotencyKey(
  transaction: Database,
  reference: KeyReference,
  createdAt: Date,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('idempotencyKeys')
    .values({ ...reference, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export async function getStoredResponse(
  database: Database,
  reference: KeyReference,
): Promise<unknown> {
  const { response } = await database
    .selectFrom('idempotencyKeys')
    .select('response')
    .where((builder) => builder.and(reference))
    .executeTakeFirstOrThrow();
  return JSON.parse(response ?? 'null');
}

export async function storeResponse(
  database: Database,
  reference: KeyReference,
  response: unknown,
): Promise<void> {
  await database
    .updateTable('idempotencyKeys')
    .set({ response: JSON.stringify(response) })
    .where((builder) => builder.and(reference))
    .execute();
}

export async function deleteIdempotencyKeysBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('idempotencyKeys').where('createdAt', '<', time).execute();
}
