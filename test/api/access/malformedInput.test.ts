import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { MODERATORS } from './accessRules.ts';
import { applyInputChange, listInputChanges } from './malformedValues.ts';
import { createPlanBody } from './requestInputs.ts';
import {
  createValidInput,
  isReadOnly,
  openRequest,
  sendRequest,
  type RouteRow,
} from './routeRow.ts';
import { ROUTE_ROWS } from './routeTable.ts';
import { createScenario } from './scenario.ts';
import { setUpLogCheck } from './setUpLogCheck.ts';

const server = await setUpTestServer({ logger: setUpLogCheck().logger });
const sharedScenario = await createScenario(server);

function hasInput({ route, query, body }: RouteRow): boolean {
  return route.includes(':') || query !== undefined || body !== undefined;
}

async function listServerErrors(row: RouteRow) {
  const scenario = isReadOnly(row) ? sharedScenario : await createScenario(server);
  const user = row.access === MODERATORS ? scenario.moderator : scenario.owner;
  const serverErrors = [];
  let input = await createValidInput(scenario, row);
  for (const change of listInputChanges(row, input)) {
    const { ok, status } = await sendRequest(user, row, applyInputChange(input, change));
    if (status >= 500) serverErrors.push({ ...change, status });
    // An accepted write has used the ids and the version of the input.
    if (ok && !isReadOnly(row)) input = await createValidInput(scenario, row);
  }
  return serverErrors;
}

function createMultipartPart(disposition: string, content: string): string {
  return `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
}

describe('a malformed parameter or body field', () => {
  it.each(ROUTE_ROWS.filter(hasInput))('gives no server error on $route', async (row) => {
    expect(await listServerErrors(row)).toEqual([]);
  });
});

describe.each(ROUTE_ROWS.filter((row) => row.encoding === 'image'))('$route', async (row) => {
  const scenario = await createScenario(server);
  const input = await createValidInput(scenario, row);
  const imagePart = createMultipartPart('name="image"; filename="a.jpg"', '\0');

  it.each([
    ['no part', '--b--'],
    ['a file that is no image', `${imagePart}--b--`],
    ['an empty file', `${createMultipartPart('name="image"; filename="a.jpg"', '')}--b--`],
    ['two files', `${imagePart}${imagePart}--b--`],
    ['no closing boundary', imagePart],
    ['NUL in a field', `${createMultipartPart('name="note"', 'a\0')}--b--`],
    ['NUL in a file name', `${createMultipartPart('name="image"; filename="\0"', 'a')}--b--`],
    ['an empty field name', `${createMultipartPart('name=""; filename="a.jpg"', 'a')}--b--`],
  ])('rejects a multipart body with %s', async (_label, body) => {
    const request = openRequest(scenario.owner, row, input);

    const response = await request.type('multipart/form-data; boundary=b').send(body);

    expect(getErrorCode(response)).toBeOneOf(['INVALID_REQUEST', 'INVALID_IMAGE']);
  });
});

describe('a malformed header', () => {
  it.each([
    ['Authorization', 'Bearer ÿ%00', 401],
    ['Authorization', 'Basic', 401],
    ['Content-Type', 'application/json; charset=koi8-r', 400],
    ['Content-Type', ';;=', 400],
    ['Content-Encoding', 'gzip', 400],
    ['Content-Encoding', 'unknown', 400],
    ['Idempotency-Key', 'k'.repeat(201), 400],
    ['Idempotency-Key', 'ÿ%00', 200],
    ['Accept-Language', ';q=,*-*;;', 200],
    ['X-Forwarded-For', 'no address', 200],
  ])('%s: %s gives %i', async (name, value, expectedStatus) => {
    const { api } = await createUser(server);
    const body = JSON.stringify(createPlanBody({}));

    const response = await api.post('/plans').type('json').set(name, value).send(body);

    expect(response.status).toBe(expectedStatus);
  });

  // HTTP clients refuse to send this header, so the test writes the request itself.
  it('with NUL gives 400', async () => {
    const { hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);

    socket.end(`GET /me HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer a\0\r\n\r\n`);

    expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 400/);
  });
});
