import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Sends a moderator's decision, which can change feeds, profiles, ads and leaderboards. */
export function useDecision<Decision>(
  sendDecision: (decision: Decision) => Promise<void>,
  getSuccessMessage: (decision: Decision) => string,
) {
  const { t } = useTranslation('moderation');
  const { queryClient } = useRuntime();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();

  return useMutation({
    mutationFn: sendDecision,
    onSuccess: (_result, decision) => {
      showToast({ message: getSuccessMessage(decision), tone: 'success' });
      return queryClient.invalidateQueries();
    },
    onError: async (error) => {
      if (!hasErrorCode(error, 'NOT_FOUND')) return showErrorToast(error);
      showToast({ message: t('review.alreadyHandled') });
      await queryClient.invalidateQueries();
    },
  });
}
