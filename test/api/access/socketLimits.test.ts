import { millisecondsInMinute } from 'date-fns/constants';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../support/connectSocket.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const RATE_LIMIT = 3;
const CONNECTION_LIMIT = RATE_LIMIT * 10;
const UNKNOWN_TOKEN = 'unknown';
const CONNECT_PACKET = '40';
/** A noop packet can precede the close packet. */
const CLOSE_PACKET_PATTERN = /1$/;

const server = await setUpTestServer({
  environment: { MAX_REQUESTS_PER_MINUTE: String(RATE_LIMIT), TRUSTED_PROXY_COUNT: '1' },
});

function connectFrom(forwardedFor: string, token = UNKNOWN_TOKEN) {
  return connectSocket(server, token, { 'X-Forwarded-For': forwardedFor });
}

/** Uses the polling transport directly, because socket.io-client closes a refused connection. */
function sendPollingRequest(method: 'get' | 'post', ipAddress: string, sid?: string) {
  const request = supertest(server.url)[method]('/socket.io/');
  return request.query({ EIO: 4, transport: 'polling', sid }).set('X-Forwarded-For', ipAddress);
}

describe('a socket past the rate limit', () => {
  /** Resolves to the reason of the disconnection. The handshake counts as one use. */
  async function exceedEventRate(user: TestUser): Promise<string> {
    const socket = await connectSocket(server, user.token);
    for (let index = 0; index < RATE_LIMIT; index += 1) socket.emit('plan:view', null);
    return new Promise((resolve) => socket.once('disconnect', resolve));
  }

  it('is disconnected', async () => {
    expect(await exceedEventRate(await createUser(server))).toBe('io server disconnect');
  });

  it('cannot reconnect in the same minute', async () => {
    const user = await createUser(server);
    await exceedEventRate(user);

    await expect(connectSocket(server, user.token)).rejects.toThrow('RATE_LIMITED');
  });

  it('can reconnect in the next minute', async () => {
    const user = await createUser(server);
    await exceedEventRate(user);

    server.clock.advanceTime(millisecondsInMinute);

    expect((await connectSocket(server, user.token)).connected).toBe(true);
  });
});

describe('after the limit of rejected tokens', () => {
  async function reachRejectionLimit(ipAddress: string): Promise<void> {
    for (let index = 0; index < RATE_LIMIT; index += 1) {
      await expect(connectFrom(ipAddress)).rejects.toThrow('UNAUTHENTICATED');
    }
  }

  it.each([
    ['192.0.2.1', '192.0.2.1', 'RATE_LIMITED'],
    ['192.0.2.2', '192.0.2.3', 'UNAUTHENTICATED'],
    ['192.0.2.4', '198.51.100.1, 192.0.2.4', 'RATE_LIMITED'],
    ['2001:db8::1', '2001:db8::2', 'RATE_LIMITED'],
  ])('from %s, a handshake from "%s" gets %s', async (ipAddress, forwardedFor, expectedCode) => {
    await reachRejectionLimit(ipAddress);

    await expect(connectFrom(forwardedFor)).rejects.toThrow(expectedCode);
  });

  it('the server closes the connection of the next one', async () => {
    await reachRejectionLimit('192.0.2.5');
    const sid = /"sid":"(.+?)"/.exec((await sendPollingRequest('get', '192.0.2.5')).text)?.[1];
    const readPackets = async () => (await sendPollingRequest('get', '192.0.2.5', sid)).text;

    await sendPollingRequest('post', '192.0.2.5', sid).type('text').send(CONNECT_PACKET);

    const packets = [await readPackets(), await readPackets()];
    expect(packets).toEqual([
      expect.stringContaining('RATE_LIMITED'),
      expect.stringMatching(CLOSE_PACKET_PATTERN),
    ]);
  });

  it('a valid session from the same address connects', async () => {
    const { token } = await createUser(server);
    await reachRejectionLimit('192.0.2.6');

    expect((await connectFrom('192.0.2.6', token)).connected).toBe(true);
  });
});

describe('connections that send no handshake', () => {
  function openConnections(ipAddress: string, connectionCount: number) {
    return Promise.all(
      Array.from({ length: connectionCount }, () => sendPollingRequest('get', ipAddress)),
    );
  }

  it('are limited per IP address', async () => {
    const responses = await openConnections('192.0.2.7', CONNECTION_LIMIT + 1);

    expect(responses.filter((response) => response.ok)).toHaveLength(CONNECTION_LIMIT);
  });

  it('share their limit with WebSocket connections', async () => {
    await openConnections('192.0.2.8', CONNECTION_LIMIT);

    await expect(connectFrom('192.0.2.8')).rejects.toThrow('websocket error');
  });
});
