import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchCommunity } from '../../services/communityQueries';

export function useRefreshControl() {
  const { queryClient } = useRuntime();
  return usePullToRefresh(() => refetchCommunity(queryClient));
}
