import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Dependencies } from '../dependencies.ts';
import { createRateLimiter } from './createRateLimiter.ts';
import { getClientAddress } from './getClientAddress.ts';

/** Many phones can share an IP address, and all of them reconnect after a deployment. */
const CONNECTION_RATE_FACTOR = 10;

/** Counts WebSocket upgrades and polling requests, which precede the handshake and its token. */
export function limitSocketConnections({ socketServer, clock, config }: Dependencies): void {
  const maxRequestsPerMinute = config.maxRequestsPerMinute * CONNECTION_RATE_FACTOR;
  const tryConsumeRequest = createRateLimiter(clock, maxRequestsPerMinute);

  socketServer.engine.use(
    (request: IncomingMessage, _response: ServerResponse, next: (error?: Error) => void) => {
      if (tryConsumeRequest(getClientAddress(request, config.trustedProxyCount))) next();
      else next(new Error(`Socket connections are limited to ${maxRequestsPerMinute} per minute`));
    },
  );
}
