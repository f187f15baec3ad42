import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import { createDatabase, createPool } from '@wayfinch/backend/src/database/database.ts';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../support/testDatabase.ts';

const testDatabase = await createTestDatabase('template0');
const database = createDatabase(createPool(testDatabase.url, createLogger('error'), 1));

afterAll(async () => {
  await database.destroy();
  await testDatabase.drop();
});

describe('prepared statements', () => {
  it('prepares a repeated statement once', async () => {
    for (const value of [1, 2]) await sql`SELECT ${value}::integer`.execute(database);

    const { rows } = await sql`
      SELECT FROM pg_prepared_statements WHERE statement LIKE '%::integer'`.execute(database);

    expect(rows).toHaveLength(1);
  });

  it('replaces a connection whose statement a migration has invalidated', async () => {
    const selectNote = () => sql`SELECT * FROM notes WHERE id = ${1}`.execute(database);
    await sql`CREATE TABLE notes AS SELECT 1 AS id`.execute(database);
    await selectNote();
    await sql`ALTER TABLE notes ADD title text`.execute(database);
    await expect(selectNote()).rejects.toThrow('cached plan');

    const { rows } = await selectNote();

    expect(rows).toEqual([{ id: 1, title: null }]);
  });
});
