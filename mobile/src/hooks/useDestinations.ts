import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Destination } from '@wayfinch/common';
import { useRuntime } from '../runtime/RuntimeContext';
import { fetchDestinations } from '../services/destination.api';

/** Every catalog destination, by name. */
export function useDestinations(): UseQueryResult<Destination[]> {
  const { apiClient } = useRuntime();
  return useQuery({ queryKey: ['destinations'], queryFn: () => fetchDestinations(apiClient) });
}
