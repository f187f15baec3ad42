import { ApiError, type Folder, type ImportJob, type User } from '@wayfinch/common';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createCommunityRoutes, type InMemoryCommunity } from './community.routes.ts';
import { createFolderRoutes } from './folder.routes.ts';
import { createImportRoutes } from './import.routes.ts';
import { createInMemoryAdapter, type InMemoryRoutes } from './inMemoryRouter.ts';
import { createInMemoryLeaderboard, createLeaderboardRoutes } from './leaderboard.routes.ts';
import { createInMemoryModeration, createModerationRoutes } from './moderation.routes.ts';
import { createInMemoryPassport, createPassportRoutes } from './passport.routes.ts';
import { createPlaceDetail, createPlaceRoutes } from './place.routes.ts';
import { LISBON_PLACES } from './placeFixtures.ts';
import { createInMemoryPlans, createPlanRoutes } from './plan.routes.ts';
import { createInMemoryAssistant, createThreadRoutes } from './thread.routes.ts';
import { tileSourceRoutes } from './tileSource.routes.ts';
import { travelMatrixRoutes } from './travelMatrix.routes.ts';
import { createInMemoryAccount, createUserRoutes } from './user.routes.ts';

export function createInMemoryServer(userFields: Partial<User> = {}) {
  const account = createInMemoryAccount(userFields);
  const network = { isReachable: true };
  const places = LISBON_PLACES.map((place) => createPlaceDetail(place));
  const plans = createInMemoryPlans(account, places);
  const passport = createInMemoryPassport(account);
  const leaderboard = createInMemoryLeaderboard();
  const assistant = createInMemoryAssistant();
  const moderation = createInMemoryModeration();
  const community: InMemoryCommunity = { posts: [], comments: [] };
  const folders: Folder[] = [];
  const importJobs: ImportJob[] = [];
  const routes: InMemoryRoutes = {
    ...createUserRoutes(account),
    ...createModerationRoutes(moderation, account),
    ...tileSourceRoutes,
    ...travelMatrixRoutes,
    ...createPassportRoutes(passport, places, account),
    ...createLeaderboardRoutes(leaderboard, account),
    ...createPlanRoutes(plans),
    ...createCommunityRoutes(community, { account, places, plans }),
    ...createFolderRoutes(folders, account),
    ...createThreadRoutes(assistant, account),
    ...createImportRoutes(importJobs, places),
    ...createPlaceRoutes(places, account),
  };

  function checkRequest(config: InternalAxiosRequestConfig): void {
    if (!network.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const isAuthenticated = config.headers.Authorization === `Bearer ${account.token}`;
    if (!isAuthenticated && !config.url?.startsWith('/auth/')) {
      throw new ApiError('UNAUTHENTICATED', 'Bearer token is missing or unknown');
    }
  }

  const httpClient = axios.create({ adapter: createInMemoryAdapter(routes, checkRequest) });
  // A test replaces an entry of `routes` to simulate a slow or failing route.
  return {
    httpClient,
    routes,
    account,
    places,
    plans,
    passport,
    leaderboard,
    folders,
    importJobs,
    assistant,
    community,
    moderation,
    network,
  };
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;
