import { randomBytes } from 'node:crypto';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import { createPool } from '@wayfinch/backend/src/database/database.ts';
import { prepareDatabase } from '@wayfinch/backend/src/database/prepareDatabase.ts';
import {
  createServerDatabase,
  getDatabaseUrl,
  runServerStatement,
} from '@wayfinch/dev-api/src/postgresServer.ts';

interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Avoids WITH (FORCE), which fails for a role that is not a superuser while autovacuum runs. */
async function dropDatabase(name: string): Promise<void> {
  await runServerStatement(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await runServerStatement(`DROP DATABASE ${name}`);
}

/** Clones the database that `setUpTemplateDatabase` prepared, or `templateName` when given. */
export async function createTestDatabase(
  templateName = process.env.TEST_TEMPLATE_DATABASE,
): Promise<TestDatabase> {
  const name = `wayfinch_test_${randomBytes(6).toString('hex')}`;
  await createServerDatabase(name, templateName);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}

/**
 * Prepares one database for all tests to clone, unless TEST_TEMPLATE_DATABASE already names one.
 * Returns the teardown function.
 */
export async function setUpTemplateDatabase(): Promise<() => Promise<void>> {
  if (process.env.TEST_TEMPLATE_DATABASE) return () => Promise.resolve();

  const template = await createTestDatabase();
  const pool = createPool(template.url, createLogger('error'));
  try {
    await prepareDatabase(pool);
  } catch (error) {
    await template.drop();
    throw error;
  } finally {
    await pool.end();
  }
  // Test workers inherit the variable.
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
