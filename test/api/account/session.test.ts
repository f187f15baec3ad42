import { authenticateToken } from '@wayfinch/backend/src/services/account/session.service.ts';
import { millisecondsInDay } from 'date-fns/constants';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../support/connectSocket.ts';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();

describe('a session', () => {
  it('is required', async () => {
    expect(getErrorCode(await supertest(server.url).get('/me'))).toBe('UNAUTHENTICATED');
  });

  it('expires after 90 days without use', async () => {
    const user = await createUser(server);
    server.clock.advanceTime(91 * millisecondsInDay);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await createUser(server);
    server.clock.advanceTime(60 * millisecondsInDay);
    await user.api.get('/me');
    server.clock.advanceTime(60 * millisecondsInDay);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('belongs to its own token when lookups share a query', async () => {
    const [first, second] = await Promise.all([createUser(server), createUser(server)]);
    const tokens = [second.token, 'unknown', first.token, second.token];

    const userIds = await Promise.all(
      tokens.map((token) =>
        authenticateToken(server.dependencies, token).then(
          (session) => session.userId,
          () => null,
        ),
      ),
    );

    expect(userIds).toEqual([second.id, null, first.id, second.id]);
  });

  it('ends at sign-out', async () => {
    const user = await createUser(server);

    await user.api.delete('/me/session');

    expect((await user.api.get('/me')).status).toBe(401);
  });
});

describe('the socket', () => {
  it('refuses an unknown token', async () => {
    await expect(connectSocket(server, 'unknown')).rejects.toThrow('UNAUTHENTICATED');
  });

  it('is disconnected at sign-out', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user.token);
    const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

    await user.api.delete('/me/session');

    expect(await disconnectReason).toBe('io server disconnect');
  });
});

describe('PATCH /me', () => {
  it('trims the display name', async () => {
    const user = await createUser(server);

    const response = await user.api.patch('/me').send({ displayName: '  Inês ' });

    expect(response.body).toMatchObject({ displayName: 'Inês' });
  });

  it('ignores fields that the server controls', async () => {
    const user = await createUser(server);

    const response = await user.api.patch('/me').send({ xp: 9000, isModerator: true });

    expect(response.body).toMatchObject({ xp: 0, isModerator: false });
  });

  it.each([
    ['a blank name', '{"displayName":"  "}'],
    ['a NUL character', '{"displayName":"A\\u0000"}'],
    ['a radius above the limit', '{"alertRadiusM":301}'],
    ['malformed JSON', '{"displayName":'],
  ])('rejects %s', async (_label, body) => {
    const user = await createUser(server);

    const response = await user.api.patch('/me').type('json').send(body);

    expect(getErrorCode(response)).toBe('INVALID_REQUEST');
  });
});
