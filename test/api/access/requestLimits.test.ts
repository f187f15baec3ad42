import { MAX_JSON_VALUE_COUNT } from '@wayfinch/backend/src/middleware/requestParsing.ts';
import { MAX_PLAN_STOP_COUNT, MAX_STOP_NOTE_LENGTH } from '@wayfinch/common';
import supertest, { type Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { createCustomPlace, createNewStop, postPlan } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const RATE_LIMIT = 10;

const server = await setUpTestServer({
  environment: { MAX_REQUESTS_PER_MINUTE: String(RATE_LIMIT), TRUSTED_PROXY_COUNT: '1' },
});

/** Sends one request more than `expectedCount`. */
async function countAcceptedRequests(expectedCount: number, sendRequest: () => Test) {
  const responses = await Promise.all(Array.from({ length: expectedCount + 1 }, sendRequest));
  return responses.filter((response) => getErrorCode(response) !== 'RATE_LIMITED').length;
}

function sendAnonymousRequest(path: string, ipAddress: string): Test {
  return supertest(server.url).get(path).set('X-Forwarded-For', ipAddress);
}

describe('the request rate', () => {
  it.each([
    ['/invites/unknown', '192.0.2.1', RATE_LIMIT],
    ['/images/unknown', '192.0.2.2', RATE_LIMIT * 10],
    ['/me', '192.0.2.3', RATE_LIMIT],
  ])('of %s without a session is limited per IP address', async (path, ipAddress, limit) => {
    const sendRequest = () => sendAnonymousRequest(path, ipAddress);

    expect(await countAcceptedRequests(limit, sendRequest)).toBe(limit);
  });

  it.each([
    ['/me/push-token', RATE_LIMIT],
    ['/me/avatar', RATE_LIMIT / 10],
    ['/imports/unknown/image', RATE_LIMIT / 10],
  ])('of a user is limited on %s', async (path, limit) => {
    const { api } = await createUser(server);

    expect(await countAcceptedRequests(limit, () => api.put(path))).toBe(limit);
  });

  it('of rejected tokens does not affect a session at the same IP address', async () => {
    const { api } = await createUser(server);
    await countAcceptedRequests(RATE_LIMIT, () => sendAnonymousRequest('/me', '192.0.2.4'));

    const response = await api.get('/me').set('X-Forwarded-For', '192.0.2.4');

    expect(response.status).toBe(200);
  });
});

describe('a request body', () => {
  it.each([
    ['/auth/codes', 'json', 4 * 1024],
    ['/delete-account', 'form', 4 * 1024],
    ['/plans', 'json', 2 * 1024 * 1024],
  ])('of %s (%s) is limited to %i bytes', async (path, type, byteCount) => {
    const { api } = await createUser(server);
    const body = { email: 'a'.repeat(byteCount) };

    expect(getErrorCode(await api.post(path).type(type).send(body))).toBe('PAYLOAD_TOO_LARGE');
  });

  it.each([
    ['too many values', JSON.stringify(Array<number>(MAX_JSON_VALUE_COUNT).fill(0))],
    ['too deep a nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('with %s is rejected', async (_label, json) => {
    const { api } = await createUser(server);

    const response = await api.patch('/me').type('json').send(`{"unknownField":${json}}`);

    expect(getErrorCode(response)).toBe('INVALID_REQUEST');
  });

  it('holds the largest plan', async () => {
    const text = '京'.repeat(MAX_STOP_NOTE_LENGTH);
    const customPlaces = Array.from({ length: MAX_PLAN_STOP_COUNT }, () => createCustomPlace());
    const stops = customPlaces.map(({ id }) =>
      createNewStop({ placeId: id, note: text, localTip: text }),
    );

    const plan = await postPlan(await createUser(server), { stops, customPlaces });

    expect(plan.stops).toHaveLength(MAX_PLAN_STOP_COUNT);
  });
});
