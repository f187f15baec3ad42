import { useQuery } from '@tanstack/react-query';
import type { AssistantQuota } from '@wayfinch/common';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchAssistantQuota } from '../../services/assistant.api';
import { ASSISTANT_QUOTA_KEY } from '../../services/assistantQueries';

export function useAssistantQuota(): AssistantQuota | undefined {
  const { apiClient } = useRuntime();
  return useQuery({ queryKey: ASSISTANT_QUOTA_KEY, queryFn: () => fetchAssistantQuota(apiClient) })
    .data;
}
