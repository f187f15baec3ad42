import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchHostApplication } from '../../services/hostApplication.api';

export const HOST_APPLICATION_QUERY_KEY = ['hostApplication'];

/** Also reloads the session's user and the posts when the status has changed. */
export function useHostApplication() {
  const { apiClient, queryClient, sessionStore } = useRuntime();
  const { hostStatus: sessionStatus } = useCurrentUser();
  const query = useQuery({
    queryKey: HOST_APPLICATION_QUERY_KEY,
    queryFn: () => fetchHostApplication(apiClient),
    staleTime: 0,
  });
  const isSessionStale = query.isSuccess && (query.data?.status ?? 'none') !== sessionStatus;

  useEffect(() => {
    if (!isSessionStale) return;
    void sessionStore.getState().syncUser();
    void queryClient.invalidateQueries();
  }, [isSessionStale, queryClient, sessionStore]);

  return query;
}
