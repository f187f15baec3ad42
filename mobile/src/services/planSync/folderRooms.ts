import {
  ApiError,
  joinResultSchema,
  type PresenceEntry,
  type ServerEvents,
  type ViewedPlan,
} from '@wayfinch/common';
import type { SyncContext } from './syncContext';

const JOIN_TIMEOUT_MS = 10_000;

export type PresenceByFolderId = Record<string, PresenceEntry[]>;

/** The folder rooms that the socket is in, and who else is present in them. */
export function createFolderRooms(
  { socket, sessionSignal }: SyncContext,
  onPresenceChange: (presence: PresenceByFolderId) => void,
) {
  const joinedFolderIds = new Set<string>();
  let viewedPlan: ViewedPlan = null;
  let presence: PresenceByFolderId = {};

  const receivePresence: ServerEvents['presence'] = ({ folderId, entries }) => {
    presence = { ...presence, [folderId]: entries };
    onPresenceChange(presence);
  };

  function resetRooms(): void {
    joinedFolderIds.clear();
    presence = {};
    onPresenceChange(presence);
  }

  async function joinRoom(folderId: string): Promise<void> {
    const { errorCode } = joinResultSchema.parse(
      await socket.timeout(JOIN_TIMEOUT_MS).emitWithAck('folder:join', { folderId }),
    );
    if (errorCode) throw new ApiError(errorCode, `Joining the room of folder ${folderId} failed`);
    joinedFolderIds.add(folderId);
    if (viewedPlan?.folderId === folderId) socket.emit('plan:view', viewedPlan);
  }

  async function joinRooms(folderIds: string[]): Promise<void> {
    if (!socket.connected || sessionSignal.aborted) return;
    await Promise.all(folderIds.filter((folderId) => !joinedFolderIds.has(folderId)).map(joinRoom));
  }

  function setViewedPlan(nextViewedPlan: ViewedPlan): void {
    viewedPlan = nextViewedPlan;
    if (socket.connected && !sessionSignal.aborted) socket.emit('plan:view', viewedPlan);
  }

  socket.on('presence', receivePresence).on('disconnect', resetRooms);
  sessionSignal.addEventListener('abort', () => {
    socket.off('presence', receivePresence).off('disconnect', resetRooms);
  });

  return {
    joinRooms,
    setViewedPlan,
    markRoomLeft: (folderId: string) => joinedFolderIds.delete(folderId),
  };
}

export type FolderRooms = ReturnType<typeof createFolderRooms>;
