import { startSmtpInbox } from '@wayfinch/dev-api/src/smtpInbox.ts';
import { startDevServer } from '@wayfinch/dev-api/src/startDevServer.ts';
import getPort from 'get-port';
import type { TestApi } from './createTestServer.ts';
import { createTestDatabase } from './testDatabase.ts';

/** Starts what `npm run dev:api` starts, on a throwaway database. */
export async function createTestDevServer(): Promise<TestApi> {
  const database = await createTestDatabase();
  const inbox = await startSmtpInbox();
  // The demo data holds links to the server, so the port is chosen before it starts.
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const server = await startDevServer(
    { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: url },
    inbox,
  );

  async function stopDevServer(): Promise<void> {
    await server.stop();
    await inbox.stop();
    await database.drop();
  }

  return { url, dependencies: server.dependencies, inbox, stop: stopDevServer };
}
