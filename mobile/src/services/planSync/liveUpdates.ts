import {
  PLAN_POLL_INTERVAL_MS,
  planDeltaEventSchema,
  type PlanDelta,
  type PlanSummary,
} from '@wayfinch/common';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { FolderReplica } from './folderReplica';
import type { FolderRooms } from './folderRooms';
import type { PlanLoader } from './planLoader';
import type { PlanReplica } from './planReplica';
import type { SyncContext } from './syncContext';

interface LiveUpdatesOptions {
  replica: PlanReplica;
  loader: PlanLoader;
  folders: FolderReplica;
  rooms: FolderRooms;
  /** Resolves once the replicas hold the data from device storage. */
  restored: Promise<void>;
  onLiveChange: (isLive: boolean) => void;
}

/** Keeps the replicas current: by socket events while live, and otherwise by polling. */
export function startLiveUpdates(
  { socket, sessionSignal, logError }: SyncContext,
  { replica, loader, folders, rooms, restored, onLiveChange }: LiveUpdatesOptions,
) {
  const watchers = new Set<{ planId: string }>();
  /** True while the socket is in every folder room and no event has been missed. */
  let isLive = false;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function updatePolling(): void {
    if (!isLive && !sessionSignal.aborted && (watchers.size > 0 || socket.connected)) {
      pollTimer ??= setInterval(pollServer, PLAN_POLL_INTERVAL_MS);
      return;
    }
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  function setLive(nextIsLive: boolean): void {
    isLive = nextIsLive;
    onLiveChange(isLive);
    updatePolling();
  }

  function handleMissedUpdate(error: unknown): void {
    setLive(false);
    logError(error);
  }

  // Socket.IO replays nothing, so the rooms are joined before the plans are fetched.
  const refetchAll = coalesceCalls(async () => {
    await restored;
    const socketId = socket.id;
    await folders.refetchFolders();
    await rooms.joinRooms(folders.listFolderIds());
    await loader.refetchPlanList();
    if (socket.connected && socket.id === socketId) setLive(true);
  });

  const requestRefetch = () => void refetchAll().catch(handleMissedUpdate);

  function pollServer(): void {
    if (socket.connected) return requestRefetch();
    for (const { planId } of watchers) loader.refetchPlan(planId).catch(logError);
  }

  /** Includes `planId` in polling until the returned function is called. */
  function watchPlan(planId: string): () => void {
    const watcher = { planId };
    watchers.add(watcher);
    updatePolling();
    return () => {
      watchers.delete(watcher);
      updatePolling();
    };
  }

  function removeFolder({ folderId }: { folderId: string }): void {
    rooms.markRoomLeft(folderId);
    folders.removeFolder(folderId);
    requestRefetch();
  }

  // The user may still have access as the plan's owner or through its new folder.
  const refetchPlan = ({ planId }: { planId: string }) =>
    void loader.refetchPlan(planId).catch(handleMissedUpdate);

  function receiveSummary(summary: PlanSummary): void {
    replica.adoptSummary(summary);
    if (summary.version > replica.getVersion(summary.id)) refetchPlan({ planId: summary.id });
  }

  const receiveDelta = (delta: PlanDelta) =>
    void loader.receiveDelta(delta).catch(handleMissedUpdate);
  const markDisconnected = () => setLive(false);

  function setListeners(method: 'on' | 'off'): void {
    socket[method]('connect', requestRefetch);
    socket[method]('connect_error', markDisconnected);
    socket[method]('disconnect', markDisconnected);
    socket[method]('folder:updated', requestRefetch);
    socket[method]('folder:removed', removeFolder);
    socket[method]('plan:added', receiveSummary);
    socket[method]('plan:removed', refetchPlan);
    for (const eventName of planDeltaEventSchema.options) socket[method](eventName, receiveDelta);
  }

  setListeners('on');
  sessionSignal.addEventListener('abort', () => {
    setListeners('off');
    updatePolling();
  });

  return { refetchAll, requestRefetch, removeFolder, watchPlan };
}
