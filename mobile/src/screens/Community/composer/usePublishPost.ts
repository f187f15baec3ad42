import { useMutation } from '@tanstack/react-query';
import type { NewPost } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { usePlanSync } from '../../../hooks/usePlanStore';
import { useShowToast } from '../../../hooks/useShowToast';
import { useRootNavigation } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { NetworkError } from '../../../services/apiClient';
import { getPostQuery, invalidatePostLists } from '../../../services/communityQueries';
import { publishPost } from '../../../services/postDraft';
import { playSuccessHaptic } from '../../../utils/haptics';
import { usePostDraft } from './usePostDraft';

/** The draft is cleared only after the API has stored the post. */
export function usePublishPost() {
  const { t } = useTranslation('community');
  const runtime = useRuntime();
  const { apiClient, queryClient, planStore } = runtime;
  const { draft, clearDraft } = usePostDraft();
  const { flushMutationQueue } = usePlanSync();
  const navigation = useRootNavigation();
  const showToast = useShowToast();

  /** The API publishes its own copy of the plan, which must equal the previewed one. */
  async function sendQueuedEdits(): Promise<void> {
    await flushMutationQueue();
    const { unsyncedCount } = planStore.getState();
    if (unsyncedCount > 0) throw new NetworkError(`unsyncedCount must be 0, is ${unsyncedCount}`);
  }

  return useMutation({
    mutationFn: async (newPost: NewPost) => {
      if (newPost.type === 'route') await sendQueuedEdits();
      return publishPost(runtime, newPost, draft.photos);
    },
    onSuccess: (post) => {
      queryClient.setQueryData(getPostQuery(apiClient, post.id).queryKey, post);
      void invalidatePostLists(queryClient, post);
      if (navigation.isFocused()) navigation.replace('PostDetail', { postId: post.id });
      clearDraft();
      playSuccessHaptic();
      showToast({ tone: 'success', message: t('composer.posted') });
    },
    onError: () => {
      if (!navigation.isFocused()) showToast({ tone: 'error', message: t('composer.failed') });
    },
  });
}
