import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { LeaderboardFilter } from '@wayfinch/common';
import type { ApiClient } from './apiClient';
import { fetchFollowedUserIds, fetchLeaderboardPage } from './passport.api';

export const PASSPORT_KEY = ['passport'];
export const LEADERBOARD_KEY = ['leaderboard'];

export function getLeaderboardQuery(apiClient: ApiClient, filter: LeaderboardFilter) {
  return infiniteQueryOptions({
    queryKey: [...LEADERBOARD_KEY, filter],
    queryFn: ({ pageParam }) =>
      fetchLeaderboardPage(apiClient, { ...filter, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

export function getFollowedUserIdsQuery(apiClient: ApiClient) {
  return queryOptions({ queryKey: ['follows'], queryFn: () => fetchFollowedUserIds(apiClient) });
}
