import { useQuery } from '@tanstack/react-query';
import { passportSchema } from '@wayfinch/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchPassport } from '../../services/passport.api';
import { PASSPORT_KEY } from '../../services/passportQueries';
import { createUserStorage } from '../../services/scopedStorage';

const STORAGE_KEY = 'passport';

/** Until the API answers, `passport` is the copy from the last successful request. */
export function usePassport() {
  const { apiClient, adapters } = useRuntime();
  const userStorage = createUserStorage(adapters.storage, useCurrentUser().id);

  const storedQuery = useQuery({
    queryKey: ['storedPassport'],
    queryFn: () => userStorage.read(STORAGE_KEY, passportSchema),
    staleTime: Infinity,
  });
  const { data, error, refetch } = useQuery({
    queryKey: PASSPORT_KEY,
    queryFn: async ({ signal }) => {
      const passport = await fetchPassport(apiClient, signal);
      userStorage.write(STORAGE_KEY, passport).catch(adapters.logError);
      return passport;
    },
  });

  return { passport: data ?? storedQuery.data, error, refetch };
}
