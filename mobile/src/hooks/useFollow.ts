import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { saveFollow } from '../services/passport.api';
import { getFollowedUserIdsQuery, LEADERBOARD_KEY } from '../services/passportQueries';
import { useShowErrorToast } from './useShowErrorToast';

/** `isFollowed` changes at once, and reverts with a toast when the request fails. */
export function useFollow(userId: string): { isFollowed: boolean; toggleFollow: () => void } {
  const { apiClient, queryClient } = useRuntime();
  const showErrorToast = useShowErrorToast();
  const followsQuery = getFollowedUserIdsQuery(apiClient);
  const { data: followedUserIds = [] } = useQuery(followsQuery);

  const mutation = useMutation({
    // One scope runs its requests in order, so the last tap decides.
    scope: { id: `follow:${userId}` },
    mutationFn: (shouldFollow: boolean) => saveFollow(apiClient, userId, shouldFollow),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: followsQuery.queryKey }),
        queryClient.invalidateQueries({ queryKey: [...LEADERBOARD_KEY, { scope: 'friends' }] }),
        queryClient.invalidateQueries({ queryKey: ['community', 'profile'] }),
      ]),
    onError: showErrorToast,
  });

  const isFollowed = mutation.isPending ? mutation.variables : followedUserIds.includes(userId);
  return { isFollowed, toggleFollow: () => mutation.mutate(!isFollowed) };
}
