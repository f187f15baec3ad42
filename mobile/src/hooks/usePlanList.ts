import { useQuery } from '@tanstack/react-query';
import { usePlanStore, usePlanSync } from './usePlanStore';

type PlanListStatus = 'loading' | 'ready' | 'error';

function getStatus(isLoaded: boolean, hasFailed: boolean): PlanListStatus {
  if (isLoaded) return 'ready';
  return hasFailed ? 'error' : 'loading';
}

/** Returns every plan that the user can open, most recently edited first. */
export function usePlanList() {
  const { refetchAll } = usePlanSync();
  const plans = usePlanStore((state) => state.summaries);
  const isListLoaded = usePlanStore((state) => state.isListLoaded);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['planListFetch'],
    queryFn: () => refetchAll().then(() => null),
  });

  return {
    plans,
    status: getStatus(isListLoaded || plans.length > 0, error !== null && !isFetching),
    error,
    refetch: async () => void (await refetch()),
  };
}
