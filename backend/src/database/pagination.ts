import { idSchema, type Page } from '@wayfinch/common';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** The sort key of the last row of the previous page, for lists ordered by a timestamp and an id. */
interface Cursor {
  timestamp: Date;
  id: string;
}

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,13}$/), idSchema]))
  .transform(([timestampMs, id]): Cursor => ({ timestamp: new Date(Number(timestampMs)), id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function getCreationCursor({ id, createdAt }: { id: string; createdAt: string }): Cursor {
  return { id, timestamp: new Date(createdAt) };
}

type SortColumns = [timestampColumn: string, idColumn: string];

function compareWithCursor(
  [timestampColumn, idColumn]: SortColumns,
  operator: '<' | '>',
  cursor?: Cursor,
): RawBuilder<boolean> {
  if (!cursor) return sql.lit(true);
  const sortKey = sql`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)})`;
  return sql`${sortKey} ${sql.raw(operator)} (${cursor.timestamp}, ${cursor.id})`;
}

/** The page condition of a newest-first list. Without `cursor`, every row matches. */
export function isOlderThanCursor(columns: SortColumns, cursor?: Cursor): RawBuilder<boolean> {
  return compareWithCursor(columns, '<', cursor);
}

/** The page condition of an oldest-first list. Without `cursor`, every row matches. */
export function isNewerThanCursor(columns: SortColumns, cursor?: Cursor): RawBuilder<boolean> {
  return compareWithCursor(columns, '>', cursor);
}

/** `rows` is selected with `limit + 1`: the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };

  const { timestamp, id } = getCursor(lastRow);
  return { items, nextCursor: `${timestamp.getTime()}_${id}` };
}
