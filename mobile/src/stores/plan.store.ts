import type { Plan } from '@wayfinch/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import {
  INITIAL_SYNC_STATE,
  startPlanSync,
  type PlanSync,
  type SyncState,
} from '../services/planSync/startPlanSync';
import { createSyncContext } from '../services/planSync/syncContext';
import { subscribeToSession } from './session.store';
import { createSyncToast } from './syncToast';

export interface PlanState extends SyncState {
  /** The operations of the current session. Null until the first session starts. */
  planSync: PlanSync | null;
  isRejectionListOpen: boolean;
  setRejectionListOpen: (isOpen: boolean) => void;
  loadPlan: (planId: string) => Promise<Plan | null>;
}

export type PlanStore = StoreApi<PlanState>;

export function createPlanStore(core: CoreRuntime): PlanStore {
  const { adapters, apiClient, i18n, sessionStore, networkStore, toastStore } = core;
  const { storage, socket, clock, logError } = adapters;
  const planStore = createStore<PlanState>((set, get) => ({
    ...INITIAL_SYNC_STATE,
    planSync: null,
    isRejectionListOpen: false,
    setRejectionListOpen: (isRejectionListOpen) => set({ isRejectionListOpen }),
    loadPlan: async (planId) => (await get().planSync?.loadPlan(planId)) ?? null,
  }));

  function startSession(userId: string, sessionSignal: AbortSignal): PlanSync {
    const dependencies = { userId, sessionSignal, apiClient, socket, clock, logError };
    return startPlanSync(createSyncContext(storage, dependencies), {
      onStateChange: planStore.setState,
      onNotice: (notice) =>
        toastStore.getState().showToast(createSyncToast(i18n, notice, planStore.getState())),
    });
  }

  let sessionController = new AbortController();
  subscribeToSession(sessionStore, (session) => {
    sessionController.abort();
    sessionController = new AbortController();
    planStore.setState({ ...INITIAL_SYNC_STATE, isRejectionListOpen: false });
    if (!session) return;
    planStore.setState({ planSync: startSession(session.user.id, sessionController.signal) });
  });

  networkStore.subscribe(({ isOnline }) => {
    if (isOnline && sessionStore.getState().session) planStore.getState().planSync?.resumeSync();
  });

  return planStore;
}
