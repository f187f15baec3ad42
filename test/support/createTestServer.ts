import { createSmtpMailer } from '@wayfinch/backend/src/clients/smtpMailer.ts';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import type { Environment } from '@wayfinch/backend/src/config/parseEnvironment.ts';
import { createPool } from '@wayfinch/backend/src/database/database.ts';
import {
  createDependencies,
  type Dependencies,
  type ExternalDependencies,
} from '@wayfinch/backend/src/dependencies.ts';
import { startServer } from '@wayfinch/backend/src/startServer.ts';
import { createDevConfig } from '@wayfinch/dev-api/src/devConfig.ts';
import { createSampleLinkClient } from '@wayfinch/dev-api/src/sampleLinks/sampleLinkClient.ts';
import { startSmtpInbox, type SmtpInbox } from '@wayfinch/dev-api/src/smtpInbox.ts';
import { createCannedAiClient } from './cannedAiClient.ts';
import { createFakeClock, type FakeClock } from './fakeClock.ts';
import { createTestDatabase } from './testDatabase.ts';

export interface TestApi {
  url: string;
  dependencies: Dependencies;
  inbox: SmtpInbox;
  stop: () => Promise<void>;
}

export interface TestServer extends TestApi {
  clock: FakeClock;
}

export interface TestServerOptions extends Partial<ExternalDependencies> {
  /** With DATABASE_URL, the server is a second instance on that database. */
  environment?: Environment;
}

/** Starts the real API on a throwaway database, with the canned AiClient and a fake clock. */
export async function createTestServer({
  environment,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const database = environment?.DATABASE_URL ? undefined : await createTestDatabase();
  const inbox = await startSmtpInbox();
  const config = createDevConfig({
    DATABASE_URL: database?.url,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: 'https://api.wayfinch.example',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const logger = overrides.logger ?? createLogger('error');
  const clock = createFakeClock();
  const dependencies = createDependencies({
    config,
    logger,
    clock,
    pool: createPool(config.databaseUrl, logger),
    mailer: createSmtpMailer(config),
    aiClient: createCannedAiClient(),
    linkMetadataClient: createSampleLinkClient(),
    ...overrides,
  });
  const server = await startServer(dependencies);

  async function stopTestServer(): Promise<void> {
    await server.stop();
    await inbox.stop();
    await database?.drop();
  }

  return {
    url: `http://127.0.0.1:${server.port}`,
    dependencies,
    clock,
    inbox,
    stop: stopTestServer,
  };
}
