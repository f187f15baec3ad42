import type { Folder, Plan, PlanSummary, ResolvedEdit, Stop } from '@wayfinch/common';
import { enqueuePlanEdit } from './enqueuePlanEdit';
import { findConflictingStop } from './findConflictingStop';
import { createFolderReplica } from './folderReplica';
import { createFolderRooms, type PresenceByFolderId } from './folderRooms';
import { startLiveUpdates } from './liveUpdates';
import { createMutationQueue, type RejectedMutation } from './mutationQueue';
import { createMutationSender } from './mutationSender';
import { createPlanCache } from './planCache';
import { createPlanLoader } from './planLoader';
import { createPlanReplica } from './planReplica';
import { createPlanView } from './planView';
import type { SyncContext } from './syncContext';

export interface SyncState {
  /** With queued edits applied. Null: does not exist. Undefined: not loaded. */
  plans: Record<string, Plan | null | undefined>;
  /** With queued edits applied, most recently edited first. */
  summaries: PlanSummary[];
  isListLoaded: boolean;
  unsyncedCount: number;
  /** True while edits are queued because a request failed. */
  isSyncDelayed: boolean;
  rejections: RejectedMutation[];
  folders: Folder[];
  presence: PresenceByFolderId;
  /** True from a lost connection or a missed event until the plans are current again. */
  isReconnecting: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = {
  plans: {},
  summaries: [],
  isListLoaded: false,
  unsyncedCount: 0,
  isSyncDelayed: false,
  rejections: [],
  folders: [],
  presence: {},
  isReconnecting: false,
};

export type SyncNotice =
  | { type: 'conflict'; plan: Plan; stop: Stop }
  | { type: 'rejection'; rejection: RejectedMutation }
  | { type: 'storageFailure' };

interface SyncListener {
  onStateChange: (changes: Partial<SyncState>) => void;
  onNotice: (notice: SyncNotice) => void;
}

/** Runs the write path and the live updates of plans until `context.sessionSignal` aborts. */
export function startPlanSync(context: SyncContext, listener: SyncListener) {
  const { sessionSignal, logError } = context;

  function setState(changes: Partial<SyncState>): void {
    if (!sessionSignal.aborted) listener.onStateChange(changes);
  }

  function sendNotice(notice: SyncNotice): void {
    if (!sessionSignal.aborted) listener.onNotice(notice);
  }

  const publishPlans = (planIds: string[]): void => setState(view.updatePlans(planIds));
  const listQueuedPlanIds = (): string[] => queue.listPending().map(({ planId }) => planId);

  const queue = createMutationQueue(context, {
    onChange: publishPlans,
    onWriteError: (error) => {
      logError(error);
      sendNotice({ type: 'storageFailure' });
    },
  });
  const cache = createPlanCache(context, (planId) => listQueuedPlanIds().includes(planId));
  const replica = createPlanReplica(context, cache, {
    onChange: publishPlans,
    onPlanReplaced: (previousPlan, plan) => {
      const stop = findConflictingStop(previousPlan, plan, queue.listPending());
      if (stop) sendNotice({ type: 'conflict', plan, stop });
    },
  });
  const view = createPlanView(replica, queue);
  const loader = createPlanLoader(context, replica, cache);
  const folders = createFolderReplica(context, (nextFolders) => setState({ folders: nextFolders }));
  const rooms = createFolderRooms(context, (presence) => setState({ presence }));
  const sendMutations = createMutationSender(context, {
    queue,
    replica,
    loader,
    onRejected: (rejection) => sendNotice({ type: 'rejection', rejection }),
    onFlushed: (isSyncDelayed) => setState({ isSyncDelayed }),
  });

  async function restoreFromStorage(): Promise<void> {
    const reads = [
      queue.restoreMutations(),
      cache.restoreIndex(),
      replica.restoreSummaries(),
      folders.restoreFolders(),
    ];
    await Promise.all(reads.map((read) => read.catch(logError)));
    await Promise.all([...new Set(listQueuedPlanIds())].map(loader.loadCachedPlan));
    publishPlans([...replica.listPlanIds(), ...listQueuedPlanIds()]);
  }

  const restored = restoreFromStorage();
  const flushMutationQueue = () => restored.then(sendMutations);
  const loadCachedPlan = (planId: string) => restored.then(() => loader.loadCachedPlan(planId));

  const liveUpdates = startLiveUpdates(context, {
    replica,
    loader,
    folders,
    rooms,
    restored,
    onLiveChange: (isLive) => {
      setState({ isReconnecting: !isLive });
      if (isLive) void flushMutationQueue();
    },
  });

  function resumeSync(): void {
    void flushMutationQueue();
    liveUpdates.requestRefetch();
  }
  resumeSync();

  return {
    context,
    restored,
    resumeSync,
    flushMutationQueue,
    loadCachedPlan,
    refetchAll: liveUpdates.refetchAll,
    refetchPlan: (planId: string) => restored.then(() => loader.refetchPlan(planId)),
    setViewedPlan: rooms.setViewedPlan,
    dismissRejection: queue.removeMutation,
    /** Returns a loaded plan without its queued edits: the form in which to store a copy. */
    getServerPlan: replica.getPlan,
    adoptStoredPlan: replica.adoptStoredPlan,
    /** Keeps the queue and the copies of the plans that it edits. */
    clearPlanCache: cache.clearUnpinned,

    /** Prefers a copy on the device. Resolves to null for a plan that does not exist. */
    loadPlan: async (planId: string): Promise<Plan | null> => {
      await loadCachedPlan(planId);
      if (view.getPlan(planId) === undefined) await loader.refetchPlan(planId);
      return view.getPlan(planId) ?? null;
    },

    watchPlan: (planId: string) => {
      void loadCachedPlan(planId);
      return liveUpdates.watchPlan(planId);
    },

    enqueueEdit: (planId: string, edit: ResolvedEdit) => {
      const inverseEdit = enqueuePlanEdit(context, { queue, view }, planId, edit);
      void flushMutationQueue();
      return inverseEdit;
    },

    adoptFolder: (folder: Folder) => {
      folders.adoptFolder(folder);
      liveUpdates.requestRefetch();
    },

    removeFolder: (folderId: string) => liveUpdates.removeFolder({ folderId }),
  };
}

export type PlanSync = ReturnType<typeof startPlanSync>;
