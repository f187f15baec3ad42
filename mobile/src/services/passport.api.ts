import {
  createPageSchema,
  leaderboardPageSchema,
  passportSchema,
  publicUserSchema,
  type LeaderboardFilter,
  type LeaderboardPage,
  type Passport,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

const followeePageSchema = createPageSchema(publicUserSchema);

export async function fetchPassport(apiClient: ApiClient, signal: AbortSignal): Promise<Passport> {
  return passportSchema.parse(await apiClient.get('/passport', { signal }));
}

export async function fetchLeaderboardPage(
  apiClient: ApiClient,
  params: LeaderboardFilter & { cursor?: string },
): Promise<LeaderboardPage> {
  return leaderboardPageSchema.parse(await apiClient.get('/leaderboard', { params }));
}

export async function fetchFollowedUserIds(apiClient: ApiClient): Promise<string[]> {
  return followeePageSchema.parse(await apiClient.get('/follows')).items.map((user) => user.id);
}

export async function saveFollow(
  apiClient: ApiClient,
  userId: string,
  isFollowed: boolean,
): Promise<void> {
  const path = `/follows/${userId}`;
  await (isFollowed ? apiClient.put(path) : apiClient.delete(path));
}
