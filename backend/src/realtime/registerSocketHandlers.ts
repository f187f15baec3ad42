import { ApiError, type ErrorCode } from '@wayfinch/common';
import type { Dependencies } from '../dependencies.ts';
import { toApiError } from '../middleware/errorHandler.ts';
import { authenticateToken } from '../services/account/session.service.ts';
import { createRateLimiter } from './createRateLimiter.ts';
import { getClientAddress } from './getClientAddress.ts';
import { limitSocketConnections } from './limitSocketConnections.ts';
import { registerFolderHandlers } from './registerFolderHandlers.ts';
import { getSessionRoom, getUserRoom, type ClientSocket } from './socketServer.ts';

export function registerSocketHandlers(dependencies: Dependencies): void {
  const { socketServer, logger, clock, config } = dependencies;
  const tryConsumeUse = createRateLimiter(clock, config.maxRequestsPerMinute);
  const tryConsumeRejection = createRateLimiter(clock, config.maxRequestsPerMinute);

  async function acceptHandshake(socket: ClientSocket): Promise<void> {
    const session = await authenticateToken(dependencies, socket.handshake.auth.token);
    if (!tryConsumeUse(session.userId)) {
      const message = `Handshakes and events are limited to ${config.maxRequestsPerMinute} per minute`;
      throw new ApiError('RATE_LIMITED', message);
    }
    socket.data = { userId: session.userId, sessionId: session.id };
  }

  /** Counts only rejected tokens, so a valid session from the same IP address is never refused. */
  function refuseHandshake(socket: ClientSocket, error: unknown): ErrorCode {
    const { code, status } = toApiError(error, logger);
    if (status !== 401) return code;
    if (tryConsumeRejection(getClientAddress(socket.request, config.trustedProxyCount)))
      return code;

    // An open connection could repeat the handshake. It closes after the error has been sent.
    setImmediate(() => socket.conn.close());
    return 'RATE_LIMITED';
  }

  limitSocketConnections(dependencies);

  socketServer.use((socket, next) => {
    acceptHandshake(socket).then(
      () => next(),
      (error: unknown) => next(new Error(refuseHandshake(socket, error))),
    );
  });

  socketServer.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
    socket.use((_event, next) => {
      if (tryConsumeUse(socket.data.userId)) next();
      else socket.disconnect(true);
    });
    registerFolderHandlers(dependencies, socket);
  });
}
