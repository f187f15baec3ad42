import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { NetworkError } from '../../../services/apiClient';
import { updateThread } from '../../../services/assistant.api';
import { getThreadQuery } from '../../../services/assistantQueries';
import type { PlanLink } from './useSaveTarget';

const MAX_RETRY_COUNT = 5;

/** Returns a function that records which reply was saved to which plan: at once, then on the API. */
export function useSetPlanLink(threadId: string): (link: PlanLink) => void {
  const { apiClient, queryClient, adapters } = useRuntime();
  const { queryKey } = getThreadQuery(apiClient, threadId);

  const { mutate } = useMutation({
    mutationFn: (link: PlanLink) => updateThread(apiClient, threadId, link),
    // A save works offline, so this request waits for the connection. The scope keeps the order.
    networkMode: 'online',
    scope: { id: threadId },
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && error instanceof NetworkError,
    onError: (error) => adapters.logError(error),
  });

  return (link) => {
    queryClient.setQueryData(queryKey, (thread) => thread && { ...thread, ...link });
    // Runs for the latest call only, and corrects a refetch that preceded the request.
    mutate(link, { onSuccess: (thread) => queryClient.setQueryData(queryKey, thread) });
  };
}
