import { createServer } from 'node:net';
import { aiConfigSchema, serverConfigSchema } from '@wayfinch/backend/src/config/config.ts';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import { parseEnvironment } from '@wayfinch/backend/src/config/parseEnvironment.ts';
import { createPool } from '@wayfinch/backend/src/database/database.ts';
import { prepareDatabase } from '@wayfinch/backend/src/database/prepareDatabase.ts';
import { listenOnPort } from '@wayfinch/backend/src/startServer.ts';
import { seedDemoData } from '@wayfinch/dev-api/src/demoData/seedDemoData.ts';
import { setUpDevDatabase } from '@wayfinch/dev-api/src/devDatabase.ts';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestDevServer } from '../../support/createTestDevServer.ts';
import { startDatabaseProxy } from '../../support/databaseProxy.ts';
import { createTestDatabase } from '../../support/testDatabase.ts';

const DEMO_TABLE_NAMES = [
  'users',
  'folders',
  'plans',
  'stops',
  'visits',
  'posts',
  'comments',
  'reports',
] as const;

const server = await createTestDevServer();
const { config, database } = server.dependencies;

beforeEach(() => {
  vi.spyOn(console, 'log').mockReturnValue();
});
afterAll(server.stop);

function createTestPool(databaseUrl: string) {
  const testPool = createPool(databaseUrl, createLogger('error'));
  onTestFinished(() => testPool.end());
  return testPool;
}

async function createUnreachableDatabaseUrl(): Promise<string> {
  const proxy = await startDatabaseProxy(config.databaseUrl);
  onTestFinished(proxy.stop);
  proxy.startOutage();
  return proxy.url;
}

async function countDemoRows(): Promise<number[]> {
  const queries = DEMO_TABLE_NAMES.map((name) => database.selectFrom(name).selectAll().execute());
  return (await Promise.all(queries)).map((rows) => rows.length);
}

describe('a start', () => {
  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'AI_BASE_URL', 'AI_MODEL'])(
    'names a missing %s',
    (name) => {
      const configSchema = serverConfigSchema.and(aiConfigSchema);

      expect(() => parseEnvironment(configSchema, {})).toThrow(`${name}: is required`);
    },
  );

  it('names DATABASE_URL when the database is unreachable', async () => {
    const unreachablePool = createTestPool(await createUnreachableDatabaseUrl());

    await expect(prepareDatabase(unreachablePool)).rejects.toThrow(/connect.*DATABASE_URL/);
  });

  it('names a port that is in use', async () => {
    const port = Number(new URL(server.url).port);

    await expect(listenOnPort(createServer(), port, '127.0.0.1')).rejects.toThrow(
      `Cannot listen on port ${port}`,
    );
  });

  it('migrates together with another instance', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const firstPool = createTestPool(url);
    await firstPool.query('DROP SCHEMA graphile_worker CASCADE');

    const results = await Promise.allSettled([firstPool, createTestPool(url)].map(prepareDatabase));

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled']);
  });
});

describe('a dev start', () => {
  it('says how to start an unreachable PostgreSQL', async () => {
    const databaseUrl = await createUnreachableDatabaseUrl();
    vi.stubEnv('DATABASE_URL', databaseUrl);
    onTestFinished(() => void vi.unstubAllEnvs());

    await expect(setUpDevDatabase(databaseUrl)).rejects.toThrow('service postgresql start');
  });

  it('refuses a database that it did not set up', async () => {
    await expect(setUpDevDatabase(config.databaseUrl)).rejects.toThrow('did not create');
  });

  it('adds no demo data the second time', async () => {
    const expectedRowCounts = await countDemoRows();

    await seedDemoData(server.dependencies);

    expect(await countDemoRows()).toEqual(expectedRowCounts);
  });
});
