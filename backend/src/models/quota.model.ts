import type { Database } from '../database/database.ts';

export interface QuotaCounterKey {
  subject: string;
  name: string;
  windowStart: Date;
}

/** Returns false when the counter is already at `limit`. One statement, so it is exact in parallel. */
export async function incrementQuotaCounter(
  database: Database,
  key: QuotaCounterKey,
  limit: number,
): Promise<boolean> {
  const row = await database
    .insertInto('quotaCounters')
    .values({ ...key, usedCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['subject', 'name', 'windowStart'])
        .doUpdateSet((builder) => ({ usedCount: builder('quotaCounters.usedCount', '+', 1) }))
        .where('quotaCounters.usedCount', '<', limit),
    )
    .returning('usedCount')
    .executeTakeFirst();
  return row !== undefined;
}

export async function decrementQuotaCounter(
  database: Database,
  key: QuotaCounterKey,
): Promise<void> {
  await database
    .updateTable('quotaCounters')
    .set((builder) => ({ usedCount: builder('usedCount', '-', 1) }))
    .where((builder) => builder.and(key))
    .where('usedCount', '>', 0)
    .execute();
}

export async function getUsedCount(database: Database, key: QuotaCounterKey): Promise<number> {
  const row = await database
    .selectFrom('quotaCounters')
    .select('usedCount')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return row?.usedCount ?? 0;
}

/** Without `name`, deletes the counters of every name. */
export async function deleteQuotaCountersBefore(
  database: Database,
  cutoff: Date,
  name?: string,
): Promise<void> {
  const query = database.deleteFrom('quotaCounters').where('windowStart', '<', cutoff);
  await (name ? query.where('name', '=', name) : query).execute();
}
