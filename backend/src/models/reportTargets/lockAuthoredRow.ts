import type { Database } from '../../database/database.ts';

export function lockAuthoredRow(transaction: Database, table: 'posts' | 'comments', id: string) {
  return transaction
    .selectFrom(table)
    .select('authorId as ownerId')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
