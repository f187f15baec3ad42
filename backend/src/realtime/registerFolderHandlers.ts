import { folderReferenceSchema, parseRequest, viewedPlanSchema } from '@wayfinch/common';
import type { Dependencies } from '../dependencies.ts';
import { toApiError } from '../middleware/errorHandler.ts';
import {
  broadcastPresence,
  joinFolderRoom,
  setViewedPlan,
} from '../services/folders/presence.service.ts';
import { listJoinedFolderIds } from './folderRooms.ts';
import type { ClientSocket } from './socketServer.ts';

export function registerFolderHandlers(dependencies: Dependencies, socket: ClientSocket): void {
  async function handleJoin(request: unknown) {
    try {
      const { folderId } = parseRequest(folderReferenceSchema, request);
      await joinFolderRoom(dependencies, socket, folderId);
      return { errorCode: null };
    } catch (error) {
      return { errorCode: toApiError(error, dependencies.logger).code };
    }
  }

  socket.on('folder:join', async (request, acknowledge) => {
    const result = await handleJoin(request);
    // The client chooses the arguments, so the declared type is not guaranteed.
    if (typeof acknowledge === 'function') acknowledge(result);
  });

  socket.on('plan:view', (request) => {
    setViewedPlan(dependencies, socket, viewedPlanSchema.safeParse(request).data ?? null);
  });

  socket.on('disconnecting', (reason) => {
    if (reason === 'server shutting down') return;
    // The socket is in its rooms during "disconnecting", and in none during "disconnect".
    const folderIds = listJoinedFolderIds(socket.rooms);
    socket.once('disconnect', () => {
      for (const folderId of folderIds) broadcastPresence(dependencies, folderId);
    });
  });
}
