import { useQuery } from '@tanstack/react-query';
import { normalizeText } from '@wayfinch/common';
import { z } from 'zod';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createUserStorage } from '../../services/scopedStorage';

const STORAGE_KEY = 'recentSearches';
const MAX_RECENT_QUERY_COUNT = 8;

/** The user's queries on this device, newest first. */
export function useRecentSearches() {
  const { adapters, queryClient } = useRuntime();
  const storage = createUserStorage(adapters.storage, useCurrentUser().id);
  const { data } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: () => storage.read(STORAGE_KEY, z.array(z.string())),
  });
  const recentQueries = data ?? [];

  function saveQueries(queries: string[]) {
    queryClient.setQueryData([STORAGE_KEY], queries);
    storage.write(STORAGE_KEY, queries).catch(adapters.logError);
  }

  function addRecentQuery(query: string) {
    const otherQueries = recentQueries.filter(
      (other) => normalizeText(other) !== normalizeText(query),
    );
    saveQueries([query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT));
  }

  return { recentQueries, addRecentQuery, clearRecentQueries: () => saveQueries([]) };
}
