import { useRuntime } from '../../runtime/RuntimeContext';

/** Returns a function that syncs the user, then reloads the feeds and boards that show them. */
export function useRefreshUser(): () => Promise<void> {
  const { sessionStore, queryClient } = useRuntime();
  return async () => {
    await sessionStore.getState().syncUser();
    void queryClient.invalidateQueries();
  };
}
