import { ApiError, type PresenceEntry, type ViewedPlan } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { lockMembership } from '../../models/folder.model.ts';
import { findViewedPlan, getFolderRoom, getViewerRoom } from '../../realtime/folderRooms.ts';
import type { ClientSocket } from '../../realtime/socketServer.ts';

/** Asks every API instance for its sockets in the folder's room. */
export async function listPresence(
  { socketServer }: Dependencies,
  folderId: string,
): Promise<PresenceEntry[]> {
  const sockets = await socketServer.in(getFolderRoom(folderId)).fetchSockets();
  return sockets.map(({ data, rooms }) => {
    const viewedPlan = findViewedPlan(rooms);
    const planId = viewedPlan?.folderId === folderId ? viewedPlan.planId : null;
    return { userId: data.userId, planId };
  });
}

export function broadcastPresence(dependencies: Dependencies, folderId: string): void {
  const room = dependencies.socketServer.to(getFolderRoom(folderId));
  listPresence(dependencies, folderId).then(
    (entries) => room.emit('presence', { folderId, entries }),
    (error: unknown) => dependencies.logger.warn('Presence lookup failed', { error }),
  );
}

export async function joinFolderRoom(
  dependencies: Dependencies,
  socket: ClientSocket,
  folderId: string,
): Promise<void> {
  // The lock makes a concurrent removal run after the join, so that it also leaves the room.
  await dependencies.database.transaction().execute(async (transaction) => {
    if (!(await lockMembership(transaction, { folderId, userId: socket.data.userId }))) {
      throw new ApiError('NOT_FOUND', `Folder ${folderId} does not exist`);
    }
    await socket.join(getFolderRoom(folderId));
  });
  broadcastPresence(dependencies, folderId);
}

export function setViewedPlan(
  dependencies: Dependencies,
  socket: ClientSocket,
  viewedPlan: ViewedPlan,
): void {
  const previousPlan = findViewedPlan(socket.rooms);
  if (previousPlan) void socket.leave(getViewerRoom(previousPlan.folderId, previousPlan.planId));
  if (viewedPlan) void socket.join(getViewerRoom(viewedPlan.folderId, viewedPlan.planId));

  for (const folderId of new Set([previousPlan?.folderId, viewedPlan?.folderId])) {
    if (folderId && socket.rooms.has(getFolderRoom(folderId))) {
      broadcastPresence(dependencies, folderId);
    }
  }
}
