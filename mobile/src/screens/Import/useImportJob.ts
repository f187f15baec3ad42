import { useQuery } from '@tanstack/react-query';
import { hasErrorCode, isImportActive } from '@wayfinch/common';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchImport, getImportQueryKey } from '../../services/import.api';

/** Each socket event restarts the interval, so polling only fills the gaps between events. */
export const IMPORT_POLL_INTERVAL_MS = 2000;

export function useImportJob(jobId: string) {
  const { apiClient } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: getImportQueryKey(jobId),
    queryFn: () => fetchImport(apiClient, jobId),
    staleTime: 0,
    refetchInterval: ({ state }) => {
      const isActive = state.data && isImportActive(state.data);
      return isActive && !hasErrorCode(state.error, 'NOT_FOUND') ? IMPORT_POLL_INTERVAL_MS : false;
    },
  });
  return { job: hasErrorCode(error, 'NOT_FOUND') ? undefined : data, error, refetch };
}
