import { hash } from 'node:crypto';
import { deleteExpiredRows } from '@wayfinch/backend/src/services/cleanup.service.ts';
import { millisecondsInHour } from 'date-fns/constants';
import supertest from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer, type TestApi } from '../../support/createTestServer.ts';
import { createEmailAddress } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { listTablesContaining } from './scanDatabase.ts';

const IP_ADDRESS = '192.0.2.1';

const environment = { MAX_SIGN_IN_CODES_PER_IP_PER_HOUR: '1', TRUSTED_PROXY_COUNT: '1' };
const server = await setUpTestServer({ environment });
const { database, config } = server.dependencies;

function requestCode({ url }: TestApi, ipAddress = IP_ADDRESS, email = createEmailAddress()) {
  return supertest(url).post('/auth/codes').set('X-Forwarded-For', ipAddress).send({ email });
}

beforeEach(async () => {
  await database.deleteFrom('quotaCounters').execute();
});

describe('the limit per IP address', () => {
  it('holds across instances', async () => {
    const otherServer = await createTestServer({
      environment: { ...environment, DATABASE_URL: config.databaseUrl },
    });
    onTestFinished(otherServer.stop);
    await requestCode(server).expect(204);

    expect(getErrorCode(await requestCode(otherServer))).toBe('SIGN_IN_LIMIT_REACHED');
  });

  it('does not affect another address', async () => {
    await requestCode(server).expect(204);

    expect((await requestCode(server, '192.0.2.2')).status).toBe(204);
  });

  it('stores only 16 bits of the hash of the address', async () => {
    await requestCode(server).expect(204);

    const counters = await database
      .selectFrom('quotaCounters')
      .select('subject')
      .where('name', '=', 'signInCodesPerIp')
      .execute();

    expect(counters).toEqual([{ subject: hash('sha256', IP_ADDRESS).slice(0, 4) }]);
  });
});

describe('the hourly cleanup', () => {
  it.each([
    [millisecondsInHour - 1, 2],
    [millisecondsInHour, 0],
  ])('%i ms into the hour leaves %i sign-in counters', async (elapsedMs, expectedCount) => {
    await requestCode(server).expect(204);
    server.clock.advanceTime(elapsedMs);

    await deleteExpiredRows(server.dependencies);

    const counters = await database.selectFrom('quotaCounters').selectAll().execute();
    expect(counters).toHaveLength(expectedCount);
  });

  it.each([
    ['2027-05-10T23:59:59Z', 1],
    ['2027-05-11T00:00:00Z', 0],
  ])('at %s leaves %i daily counters', async (time, expectedCount) => {
    const windowStart = new Date('2027-05-10T00:00:00Z');
    const counter = { subject: 'user', name: 'imports', windowStart, usedCount: 1 };
    await database.insertInto('quotaCounters').values(counter).execute();
    server.clock.setTime(time);

    await deleteExpiredRows(server.dependencies);

    const counters = await database.selectFrom('quotaCounters').selectAll().execute();
    expect(counters).toHaveLength(expectedCount);
  });

  it('deletes the address of an expired code', async () => {
    const email = createEmailAddress();
    await requestCode(server, IP_ADDRESS, email).expect(204);
    server.clock.advanceTime(millisecondsInHour);

    await deleteExpiredRows(server.dependencies);

    expect(await listTablesContaining(server, [email])).toEqual([]);
  });
});
