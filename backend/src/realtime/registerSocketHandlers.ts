import { ApiError } from '@wayfinch/common';
import type { Dependencies } from '../dependencies.ts';
import { toApiError } from '../middleware/errorHandler.ts';
import { authenticateToken } from '../services/account/session.service.ts';
import { createRateLimiter } from './createRateLimiter.ts';
import { registerFolderHandlers } from './registerFolderHandlers.ts';
import { getSessionRoom, getUserRoom, type ClientSocket } from './socketServer.ts';

export function registerSocketHandlers(dependencies: Dependencies): void {
  const { socketServer, logger, clock, config } = dependencies;
  const tryConsumeUse = createRateLimiter(clock, config.maxRequestsPerMinute);

  async function acceptHandshake(socket: ClientSocket): Promise<void> {
    const session = await authenticateToken(dependencies, socket.handshake.auth.token);
    if (!tryConsumeUse(session.userId)) {
      const message = `Handshakes and events are limited to ${config.maxRequestsPerMinute} per minute`;
      throw new ApiError('RATE_LIMITED', message);
    }
    socket.data = { userId: session.userId, sessionId: session.id };
  }

  socketServer.use((socket, next) => {
    acceptHandshake(socket).then(
      () => next(),
      (error: unknown) => next(new Error(toApiError(error, logger).code)),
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
