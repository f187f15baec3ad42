import { randomUUID } from 'node:crypto';
import {
  ApiError,
  DEFAULT_ALERT_RADIUS_M,
  parseRequest,
  signInCodeRequestSchema,
  signInRequestSchema,
  userChangesSchema,
  type User,
} from '@wayfinch/common';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';

export const IN_MEMORY_SIGN_IN_CODE = '481027';

/** The in-memory server has one account. */
export interface InMemoryAccount {
  user: User;
  token: string | null;
}

export function createInMemoryAccount(userFields: Partial<User>): InMemoryAccount {
  const user: User = {
    id: randomUUID(),
    email: 'ana@example.com',
    displayName: '',
    avatarUrl: null,
    homeCity: null,
    language: 'en',
    units: 'metric',
    proximityAlerts: true,
    alertRadiusM: DEFAULT_ALERT_RADIUS_M,
    interests: [],
    pace: 'normal',
    hasAiConsent: false,
    hasAcceptedTerms: false,
    isHiddenFromLeaderboard: false,
    xp: 0,
    level: 1,
    hostStatus: 'none',
    isModerator: false,
    createdAt: TEST_START_TIME,
    ...userFields,
  };
  return { user, token: null };
}

export function createUserRoutes(account: InMemoryAccount): InMemoryRoutes {
  return {
    'POST /auth/codes': ({ body }) => {
      parseRequest(signInCodeRequestSchema, body);
    },
    'POST /auth/sessions': ({ body }) => {
      const { email, code } = parseRequest(signInRequestSchema, body);
      if (code !== IN_MEMORY_SIGN_IN_CODE)
        throw new ApiError('INVALID_SIGN_IN_CODE', 'code is wrong');
      account.user.email = email;
      account.token = randomUUID();
      return account;
    },
    'GET /me': () => account.user,
    'PATCH /me': ({ body }) => Object.assign(account.user, parseRequest(userChangesSchema, body)),
    'PUT /me/avatar': () => Object.assign(account.user, { avatarUrl: `/images/${randomUUID()}` }),
    'DELETE /me/avatar': () => Object.assign(account.user, { avatarUrl: null }),
    'GET /me/export': () => ({ exportedAt: TEST_START_TIME, profile: account.user }),
    'DELETE /me': () => {
      account.token = null;
    },
    'DELETE /me/session': () => {
      account.token = null;
    },
  };
}
