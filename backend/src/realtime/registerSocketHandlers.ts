import type { Dependencies } from '../dependencies.ts';
import { toApiError } from '../middleware/errorHandler.ts';
import { authenticateToken } from '../services/session.service.ts';
import { registerFolderHandlers } from './registerFolderHandlers.ts';
import { getSessionRoom, getUserRoom } from './socketServer.ts';

export function registerSocketHandlers(dependencies: Dependencies): void {
  const { socketServer, logger } = dependencies;

  socketServer.use((socket, next) => {
    authenticateToken(dependencies, socket.handshake.auth.token).then(
      (session) => {
        socket.data = { userId: session.userId, sessionId: session.id };
        next();
      },
      (error: unknown) => next(new Error(toApiError(error, logger).code)),
    );
  });

  socketServer.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
    registerFolderHandlers(dependencies, socket);
  });
}
