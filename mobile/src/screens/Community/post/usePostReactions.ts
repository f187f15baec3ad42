import { useMutation } from '@tanstack/react-query';
import type { PostReaction, PostSummary } from '@wayfinch/common';
import { useShowErrorToast } from '../../../hooks/useShowErrorToast';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { setReaction } from '../../../services/community.api';
import { updateCachedPost } from '../../../services/communityQueries';

interface ReactionChange {
  reaction: PostReaction;
  isSet: boolean;
}

function applyReaction(post: PostSummary, { reaction, isSet }: ReactionChange): PostSummary {
  if (reaction === 'save') return { ...post, isSaved: isSet };
  return { ...post, isLiked: isSet, likes: post.likes - Number(post.isLiked) + Number(isSet) };
}

/** A toggle shows at once, and is reverted with a toast when its request fails. */
export function usePostReactions({ id: postId, isLiked, isSaved }: PostSummary) {
  const { apiClient, queryClient } = useRuntime();
  const showErrorToast = useShowErrorToast();
  const showChange = (change: ReactionChange) =>
    updateCachedPost(queryClient, postId, (post) => applyReaction(post, change));

  const { mutate } = useMutation({
    // Sends the requests of quick taps in their order.
    scope: { id: postId },
    mutationFn: (change: ReactionChange) => setReaction(apiClient, { postId, ...change }),
    onMutate: showChange,
    onError: (error, change) => {
      showChange({ ...change, isSet: !change.isSet });
      showErrorToast(error);
    },
  });

  return {
    toggleLike: () => mutate({ reaction: 'like', isSet: !isLiked }),
    toggleSave: () => mutate({ reaction: 'save', isSet: !isSaved }),
  };
}
