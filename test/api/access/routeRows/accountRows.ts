import { randomUUID } from 'node:crypto';
import { PUBLIC, SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

export const PUBLIC_ROWS: RouteRow[] = [
  { route: 'GET /health', access: PUBLIC },
  { route: 'POST /auth/codes', access: PUBLIC, body: inputs.createEmailBody },
  {
    route: 'POST /auth/sessions',
    access: PUBLIC,
    setUp: fixtures.addSignInCode,
    body: (credentials) => credentials,
  },
  { route: 'GET /images/:id', access: PUBLIC, setUp: fixtures.addPhoto },
  { route: 'GET /invites/:inviteCode', access: PUBLIC, setUp: fixtures.getFolderFixture },
  { route: 'GET /privacy', access: PUBLIC, query: () => ({ language: 'es' }) },
  { route: 'GET /terms', access: PUBLIC },
  { route: 'GET /delete-account{/codes}', access: PUBLIC },
  {
    route: 'POST /delete-account/codes',
    access: PUBLIC,
    encoding: 'form',
    body: inputs.createEmailBody,
  },
  {
    route: 'POST /delete-account',
    access: PUBLIC,
    setUp: fixtures.addSignInCode,
    encoding: 'form',
    body: (credentials) => credentials,
  },
];

export const ACCOUNT_ROWS: RouteRow[] = [
  { route: 'GET /me', access: SIGNED_IN },
  {
    route: 'PATCH /me',
    access: SIGNED_IN,
    body: () => ({ displayName: 'Ana', homeCity: 'Faro', alertRadiusM: 90, interests: ['food'] }),
  },
  { route: 'DELETE /me', access: SIGNED_IN },
  { route: 'DELETE /me/session', access: SIGNED_IN },
  { route: 'PUT /me/avatar', access: SIGNED_IN, encoding: 'image' },
  { route: 'DELETE /me/avatar', access: SIGNED_IN },
  { route: 'GET /me/export', access: SIGNED_IN },
  { route: 'PUT /me/push-token', access: SIGNED_IN, body: () => ({ token: randomUUID() }) },
];
