import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { apiUrl } from '../apiUrl';

/** Returns the items of a `/dev` route of the API, or none while it is unreachable. */
export function useDevList<Item>(path: string, refetchIntervalMs?: number): Item[] {
  const { data = [] } = useQuery({
    queryKey: [path],
    queryFn: async () => (await axios.get<{ items: Item[] }>(apiUrl + path)).data.items,
    refetchInterval: refetchIntervalMs,
  });
  return data;
}
