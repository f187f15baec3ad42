import { randomUUID } from 'node:crypto';
import { HOST_PROFILE } from '../../support/moderationRequests.ts';
import { createNewStop } from '../../support/planRequests.ts';
import { createNewRecommendation } from '../../support/postRequests.ts';
import { FOLDER_OWNER, MEMBERS, MODERATORS, OWNER, PUBLIC, SIGNED_IN } from './accessRules.ts';
import * as fixtures from './fixtures.ts';
import * as inputs from './requestInputs.ts';
import type { RouteRow } from './routeRow.ts';

const getCatalogPlace = () => ({ id: inputs.CATALOG_PLACE_ID });
const getDestination = () => ({ id: 'sintra' });
const createNewId = () => ({ id: randomUUID() });

const PUBLIC_ROWS: RouteRow[] = [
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

const ACCOUNT_ROWS: RouteRow[] = [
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

const PLAN_ROWS: RouteRow[] = [
  { route: 'GET /plans', access: SIGNED_IN, query: inputs.createPageQuery },
  { route: 'POST /plans', access: SIGNED_IN, body: inputs.createPlanBody },
  { route: 'GET /plans/:id', access: MEMBERS, setUp: fixtures.addPlan },
  {
    route: 'PATCH /plans/:id',
    access: MEMBERS,
    setUp: fixtures.addPlan,
    body: inputs.createPlanChangesBody,
  },
  {
    route: 'POST /plans/:id/edits',
    access: MEMBERS,
    setUp: fixtures.addPlan,
    body: inputs.createEditBody,
  },
  { route: 'DELETE /plans/:id', access: FOLDER_OWNER, setUp: fixtures.addPlan },
  {
    route: 'POST /stops',
    access: MEMBERS,
    setUp: fixtures.addPlan,
    body: ({ id }) => ({ planId: id, version: 1, stops: [createNewStop()] }),
  },
  {
    route: 'PATCH /stops/:id',
    access: MEMBERS,
    setUp: fixtures.addStop,
    body: () => ({ version: 1, note: 'Book', dayNumber: 2, durationMinutes: 45, visited: true }),
  },
  {
    route: 'POST /travel-matrix',
    access: SIGNED_IN,
    body: () => ({ points: [inputs.POSITION, inputs.POSITION], travelMode: 'walk' }),
  },
  { route: 'GET /tile-source', access: SIGNED_IN },
];

const FOLDER_ROWS: RouteRow[] = [
  { route: 'GET /folders', access: SIGNED_IN },
  { route: 'POST /folders', access: SIGNED_IN, body: () => ({ id: randomUUID(), name: 'Asia' }) },
  {
    route: 'GET /folders/preview',
    access: SIGNED_IN,
    setUp: fixtures.getFolderFixture,
    query: ({ inviteCode }) => ({ inviteCode }),
  },
  {
    route: 'POST /folders/join',
    access: SIGNED_IN,
    setUp: fixtures.getFolderFixture,
    body: ({ inviteCode }) => ({ inviteCode }),
  },
  { route: 'GET /folders/:id', access: MEMBERS, setUp: fixtures.getFolderFixture },
  {
    route: 'PATCH /folders/:id',
    access: FOLDER_OWNER,
    setUp: fixtures.getFolderFixture,
    body: () => ({ name: 'Asia' }),
  },
  {
    route: 'POST /folders/:id/invite-codes',
    access: FOLDER_OWNER,
    setUp: fixtures.getFolderFixture,
  },
  { route: 'DELETE /folders/:id', access: FOLDER_OWNER, setUp: fixtures.getFolderFixture },
  { route: 'DELETE /folders/:id/members/:userId', access: FOLDER_OWNER, setUp: fixtures.addMember },
];

const PLACE_ROWS: RouteRow[] = [
  {
    route: 'GET /places',
    access: SIGNED_IN,
    query: () => ({ query: 'belem', ...inputs.POSITION }),
  },
  {
    route: 'GET /places/nearby',
    access: SIGNED_IN,
    query: () => ({ ...inputs.POSITION, radiusM: 500, category: 'food', minRating: 4, limit: 5 }),
  },
  {
    route: 'GET /places/viewport',
    access: SIGNED_IN,
    query: () => ({ south: -0.5, west: -0.5, north: 0.5, east: 0.5, limit: 5 }),
  },
  {
    route: 'GET /places/details',
    access: SIGNED_IN,
    query: () => ({ ids: inputs.CATALOG_PLACE_ID }),
  },
  { route: 'GET /places/:id', access: SIGNED_IN, setUp: getCatalogPlace },
  { route: 'POST /places/:id/descriptions', access: SIGNED_IN, setUp: getCatalogPlace },
  {
    route: 'GET /destinations',
    access: SIGNED_IN,
    query: () => ({ ...inputs.POSITION, limit: 5 }),
  },
  { route: 'GET /destinations/:id', access: SIGNED_IN, setUp: getDestination },
  { route: 'POST /destinations/:id/histories', access: SIGNED_IN, setUp: getDestination },
];

const ASSISTANT_ROWS: RouteRow[] = [
  { route: 'GET /assistant/quota', access: SIGNED_IN },
  { route: 'GET /assistant/preferences', access: SIGNED_IN },
  { route: 'GET /threads', access: SIGNED_IN, query: inputs.createPageQuery },
  { route: 'POST /threads', access: SIGNED_IN, body: createNewId },
  { route: 'GET /threads/:id', access: OWNER, setUp: fixtures.addThread },
  {
    route: 'PATCH /threads/:id',
    access: OWNER,
    setUp: fixtures.addThread,
    body: () => ({ title: 'Spring', planId: randomUUID() }),
  },
  { route: 'DELETE /threads/:id', access: OWNER, setUp: fixtures.addThread },
  {
    route: 'GET /threads/:id/messages',
    access: OWNER,
    setUp: fixtures.addThread,
    query: inputs.createPageQuery,
  },
  {
    route: 'POST /threads/:id/messages',
    access: OWNER,
    setUp: fixtures.addThread,
    body: inputs.createMessageBody,
  },
  {
    route: 'POST /threads/:id/messages/:messageId/cancellation',
    access: OWNER,
    setUp: fixtures.addMessage,
  },
  {
    route: 'POST /threads/:id/interests-messages',
    access: OWNER,
    setUp: fixtures.addThread,
    body: inputs.createInterestsBody,
  },
];

const IMPORT_ROWS: RouteRow[] = [
  { route: 'GET /imports', access: SIGNED_IN, query: inputs.createPageQuery },
  { route: 'POST /imports', access: SIGNED_IN, body: inputs.createImportBody },
  { route: 'PUT /imports/:id/image', access: OWNER, setUp: fixtures.addImport, encoding: 'image' },
  { route: 'GET /imports/:id', access: OWNER, setUp: fixtures.addImport },
  { route: 'DELETE /imports/:id', access: OWNER, setUp: fixtures.addImport },
  {
    route: 'PUT /imports/:id/candidates/:candidateId',
    access: OWNER,
    setUp: fixtures.addImport,
    body: () => ({ name: 'Belém Tower' }),
  },
  {
    route: 'PATCH /imports/:id/candidates/:candidateId',
    access: OWNER,
    setUp: fixtures.addImport,
    body: () => ({ isRemoved: true }),
  },
];

const COMMUNITY_ROWS: RouteRow[] = [
  {
    route: 'GET /posts',
    access: SIGNED_IN,
    query: () => ({ ...inputs.createPageQuery(), city: 'Lisbon', type: 'route', hostsOnly: true }),
  },
  { route: 'POST /posts', access: SIGNED_IN, body: () => createNewRecommendation() },
  { route: 'PUT /post-photos/:id', access: SIGNED_IN, setUp: createNewId, encoding: 'image' },
  { route: 'GET /posts/:id', access: SIGNED_IN, setUp: fixtures.addPost },
  { route: 'DELETE /posts/:id', access: OWNER, setUp: fixtures.addPost },
  {
    route: 'POST /posts/:id/copies',
    access: SIGNED_IN,
    setUp: fixtures.addRoutePost,
    body: () => ({ newPlanId: randomUUID() }),
  },
  { route: 'PUT /posts/:postId/:reaction', access: SIGNED_IN, setUp: fixtures.addPost },
  { route: 'DELETE /posts/:postId/:reaction', access: SIGNED_IN, setUp: fixtures.addPost },
  {
    route: 'GET /posts/:id/comments',
    access: SIGNED_IN,
    setUp: fixtures.addPost,
    query: inputs.createPageQuery,
  },
  {
    route: 'POST /posts/:id/comments',
    access: SIGNED_IN,
    setUp: fixtures.addPost,
    body: () => ({ id: randomUUID(), text: 'Thanks' }),
  },
  { route: 'DELETE /comments/:id', access: OWNER, setUp: fixtures.addComment },
  { route: 'GET /profiles/:id', access: SIGNED_IN, setUp: fixtures.addUser },
];

const PASSPORT_ROWS: RouteRow[] = [
  { route: 'POST /visits', access: SIGNED_IN, body: inputs.createVisitBody },
  { route: 'GET /visits', access: SIGNED_IN, query: inputs.createPageQuery },
  { route: 'GET /passport', access: SIGNED_IN },
  { route: 'GET /leaderboard', access: SIGNED_IN, query: inputs.createLeaderboardQuery },
  { route: 'GET /follows', access: SIGNED_IN },
  { route: 'PUT /follows/:id', access: SIGNED_IN, setUp: fixtures.addUser },
  { route: 'DELETE /follows/:id', access: SIGNED_IN, setUp: fixtures.addUser },
];

const SPONSORSHIP_ROWS: RouteRow[] = [
  { route: 'GET /ads', access: SIGNED_IN, query: () => ({ destinationId: 'lisbon' }) },
  { route: 'PUT /hidden-ads/:id', access: SIGNED_IN, setUp: fixtures.addAd },
  {
    route: 'POST /sponsorship-events',
    access: SIGNED_IN,
    setUp: fixtures.addAd,
    body: ({ id }) => ({ itemType: 'ad', itemId: id, eventType: 'click' }),
  },
];

const MODERATION_ROWS: RouteRow[] = [
  { route: 'GET /blocks', access: SIGNED_IN, query: inputs.createPageQuery },
  { route: 'PUT /blocks/:id', access: SIGNED_IN, setUp: fixtures.addUser },
  { route: 'DELETE /blocks/:id', access: SIGNED_IN, setUp: fixtures.addUser },
  {
    route: 'POST /reports',
    access: { ...SIGNED_IN, owner: 403 },
    setUp: fixtures.addPost,
    body: ({ id }) => ({ targetType: 'post', targetId: id, reason: 'spam' }),
  },
  { route: 'GET /me/host-application', access: OWNER, setUp: fixtures.addHostApplication },
  { route: 'PUT /me/host-application', access: SIGNED_IN, body: () => HOST_PROFILE },
  { route: 'DELETE /me/host-application', access: SIGNED_IN },
  { route: 'GET /moderation/counts', access: MODERATORS },
  { route: 'GET /moderation/cases', access: MODERATORS, query: inputs.createPageQuery },
  {
    route: 'GET /moderation/cases/:id/images/:imageId',
    access: MODERATORS,
    setUp: fixtures.addCase,
  },
  {
    route: 'POST /moderation/cases/:id/decision',
    access: MODERATORS,
    setUp: fixtures.addCase,
    body: () => ({ action: 'remove' }),
  },
  { route: 'GET /moderation/host-applications', access: MODERATORS, query: inputs.createPageQuery },
  {
    route: 'POST /moderation/host-applications/:id/decision',
    access: MODERATORS,
    setUp: fixtures.addHostApplication,
    body: () => ({ status: 'rejected', rejectionReason: 'notLocal' }),
  },
];

/** One row per route. A new route needs a row here. */
export const ROUTE_ROWS = [
  ...PUBLIC_ROWS,
  ...ACCOUNT_ROWS,
  ...PLAN_ROWS,
  ...FOLDER_ROWS,
  ...PLACE_ROWS,
  ...ASSISTANT_ROWS,
  ...IMPORT_ROWS,
  ...COMMUNITY_ROWS,
  ...PASSPORT_ROWS,
  ...SPONSORSHIP_ROWS,
  ...MODERATION_ROWS,
];
