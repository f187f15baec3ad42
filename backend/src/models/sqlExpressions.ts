import type { Coordinates } from '@wayfinch/common';
import { sql, type RawBuilder } from 'kysely';
import { toSnakeCase } from '../database/snakeCase.ts';
import { splitAtAntimeridian, type Bounds } from '../geo/bounds.ts';

function projectPosition({ lat, lng }: Coordinates): RawBuilder<unknown> {
  return sql`project_mercator(${lat}, ${lng})`;
}

/** Tests `places.location` in the form that its GiST index serves. */
export function isLocationInBounds(bounds: Bounds): RawBuilder<boolean> {
  const conditions = splitAtAntimeridian(bounds).map(({ south, west, north, east }) => {
    const southWest = projectPosition({ lat: south, lng: west });
    const northEast = projectPosition({ lat: north, lng: east });
    return sql`places.location <@ box(${southWest}, ${northEast})`;
  });
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** Ordering by this expression walks the GiST index outwards from `position`. */
export function measureLocationDistance(position: Coordinates): RawBuilder<number> {
  return sql`(places.location <-> ${projectPosition(position)})`;
}

/** `ANY` of thousands of texts. The subquery keeps the planner from estimating each of them. */
export function createAnyOperand(texts: string[]): RawBuilder<string> {
  return sql`ANY(ARRAY(SELECT jsonb_array_elements_text(${JSON.stringify(texts)})))`;
}

/** `ANY` of UUIDs. The subquery hides their count from the planner, which then reuses its plan. */
export function createIdOperand(ids: string[]): RawBuilder<string> {
  return sql`ANY((SELECT ${ids}::uuid[])::uuid[])`;
}

/**
 * A select list that names each `table.columnName` by its `columnName`, for a row that becomes JSON.
 * It is one raw node, because Kysely compiles every node again for each query.
 */
export function listJsonFields(columns: readonly string[]): RawBuilder<unknown> {
  const fields = columns.map((column) => `${toSnakeCase(column)} AS "${column.split('.')[1]}"`);
  return sql.raw(fields.join(', '));
}
