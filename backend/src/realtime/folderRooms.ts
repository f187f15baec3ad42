import type { ViewedPlan } from '@wayfinch/common';

const VIEWER_ROOM_PREFIX = 'viewer:';
const FOLDER_ROOM_PREFIX = 'folder:';

export function getFolderRoom(folderId: string): string {
  return FOLDER_ROOM_PREFIX + folderId;
}

/** Records which plan a socket shows. Rooms are visible to every API instance. */
export function getViewerRoom(folderId: string, planId: string): string {
  return `${VIEWER_ROOM_PREFIX}${folderId}:${planId}`;
}

function listRoomSuffixes(rooms: Set<string>, prefix: string): string[] {
  return [...rooms]
    .filter((room) => room.startsWith(prefix))
    .map((room) => room.slice(prefix.length));
}

export function listJoinedFolderIds(rooms: Set<string>): string[] {
  return listRoomSuffixes(rooms, FOLDER_ROOM_PREFIX);
}

export function findViewedPlan(rooms: Set<string>): ViewedPlan {
  const [folderId, planId] = listRoomSuffixes(rooms, VIEWER_ROOM_PREFIX)[0]?.split(':') ?? [];
  return folderId && planId ? { folderId, planId } : null;
}
