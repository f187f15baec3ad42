import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { afterAll, describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { fetchPlan, postPlan } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const PARALLEL_WRITE_COUNT = 30;

const server = await setUpTestServer();

/** Starts the production entry on the database of `server`, and returns a user of it. */
async function startProductionEntry() {
  const { databaseUrl, smtpUrl, mailFrom } = server.dependencies.config;
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const apiProcess = spawn(process.execPath, ['--import', 'tsx', 'backend/src/server.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: mailFrom,
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: String(port),
      AI_BASE_URL: url,
      AI_MODEL: 'unused',
      LOG_LEVEL: 'info',
    },
  });
  afterAll(() => void apiProcess.kill('SIGKILL'));
  // The first log line is "Server listening".
  await Promise.race([once(apiProcess.stdout, 'data'), once(apiProcess, 'exit')]);
  const user = await createUser({ ...server, url });
  await user.api.get('/health').expect(200);
  return { apiProcess, user };
}

// A start takes seconds, so the processes of both tests start together.
const [firstInstance, secondInstance] = await Promise.all([
  startProductionEntry(),
  startProductionEntry(),
]);

describe('the production entry', () => {
  it('exits with code 0 on SIGTERM', async () => {
    const { apiProcess } = firstInstance;

    apiProcess.kill('SIGTERM');

    expect(await once(apiProcess, 'exit')).toEqual([0, null]);
  });

  it('loses no acknowledged write on SIGKILL', async () => {
    const { apiProcess, user } = secondInstance;
    const writes = Array.from({ length: PARALLEL_WRITE_COUNT }, () => postPlan(user));

    await Promise.any(writes);
    apiProcess.kill('SIGKILL');

    const results = await Promise.allSettled(writes);
    const plans = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    const reader = await createUser(server, { email: user.email });
    expect(await Promise.all(plans.map((plan) => fetchPlan(reader, plan.id)))).toEqual(plans);
  });
});

describe('the production app', () => {
  it.each(['/dev/emails', '/dev/logins', '/dev/tiles/0/0/0.png'])(
    'does not serve %s',
    async (path) => {
      const user = await createUser(server);

      expect((await user.api.get(path)).status).toBe(404);
    },
  );
});
