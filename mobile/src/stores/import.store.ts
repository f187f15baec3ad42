import { isImportActive, type ImportJob } from '@wayfinch/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { getImportQueryKey, IMPORT_LIST_QUERY_KEY } from '../services/import.api';
import { subscribeToSession } from './session.store';

interface ImportState {
  /** The jobs started on this device whose outcome has not been shown yet, oldest first. */
  trackedJobIds: string[];
  trackJob: (jobId: string) => void;
  untrackJob: (jobId: string) => void;
}

export function createImportStore({
  adapters,
  queryClient,
  sessionStore,
}: CoreRuntime): StoreApi<ImportState> {
  const importStore = createStore<ImportState>((set) => ({
    trackedJobIds: [],
    trackJob: (jobId) => set((state) => ({ trackedJobIds: [...state.trackedJobIds, jobId] })),
    untrackJob: (jobId) =>
      set((state) => ({ trackedJobIds: state.trackedJobIds.filter((id) => id !== jobId) })),
  }));

  adapters.socket.on('import:progress', (progress) => {
    const queryKey = getImportQueryKey(progress.id);
    if (isImportActive(progress)) {
      // The event may arrive after a response that already holds the outcome.
      queryClient.setQueryData<ImportJob>(queryKey, (job) =>
        job && isImportActive(job) ? { ...job, ...progress } : job,
      );
      return;
    }
    void queryClient.invalidateQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey: IMPORT_LIST_QUERY_KEY });
  });

  subscribeToSession(sessionStore, () => importStore.setState({ trackedJobIds: [] }));
  return importStore;
}
