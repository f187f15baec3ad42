import { randomUUID } from 'node:crypto';
import { createCustomPlace, createNewStop } from '../../support/planRequests.ts';
import { createNewRecommendation } from '../../support/postRequests.ts';
import { FOLDER_OWNER, MEMBERS, NOBODY, OWNER } from './accessRules.ts';
import * as fixtures from './fixtures.ts';
import * as inputs from './requestInputs.ts';
import type { RouteRow } from './routeRow.ts';

/** Requests that reach a resource of the owner through a reused id or a reference. */
export const REFERENCE_ROWS: RouteRow[] = [
  {
    route: 'POST /plans',
    variant: 'an existing id',
    access: MEMBERS,
    setUp: fixtures.addPlan,
    body: inputs.createPlanBody,
  },
  {
    route: 'POST /plans',
    variant: 'a folderId',
    access: MEMBERS,
    setUp: fixtures.getFolderFixture,
    body: ({ id }) => ({ id: randomUUID(), title: 'Lisbon', folderId: id }),
  },
  {
    route: 'POST /plans',
    variant: 'a stop at a private place',
    access: MEMBERS,
    setUp: fixtures.addPin,
    body: ({ id }) => ({
      id: randomUUID(),
      title: 'Lisbon',
      stops: [createNewStop({ placeId: id })],
    }),
  },
  {
    route: 'POST /plans',
    variant: 'a pin that reuses the id of a private place',
    access: MEMBERS,
    setUp: fixtures.addPin,
    body: ({ id }) => ({
      id: randomUUID(),
      title: 'Lisbon',
      accommodationId: id,
      customPlaces: [createCustomPlace({ id, name: 'A guess' })],
    }),
  },
  {
    route: 'PATCH /plans/:id',
    variant: 'a changed folderId',
    access: FOLDER_OWNER,
    setUp: fixtures.addPlan,
    body: () => ({ version: 1, folderId: null }),
  },
  {
    route: 'POST /folders',
    variant: 'an existing id',
    access: MEMBERS,
    setUp: fixtures.getFolderFixture,
    body: ({ id }) => ({ id, name: 'Asia' }),
  },
  { route: 'GET /places/:id', variant: 'a private place', access: NOBODY, setUp: fixtures.addPin },
  {
    route: 'POST /places/:id/descriptions',
    variant: 'a private place',
    access: NOBODY,
    setUp: fixtures.addPin,
  },
  {
    route: 'POST /visits',
    variant: 'a private place',
    access: NOBODY,
    setUp: fixtures.addPin,
    body: inputs.createVisitBody,
  },
  {
    route: 'POST /threads',
    variant: 'an existing id',
    access: OWNER,
    setUp: fixtures.addThread,
    body: ({ id }) => ({ id }),
  },
  {
    route: 'POST /imports',
    variant: 'an existing id',
    access: OWNER,
    setUp: fixtures.addImport,
    body: inputs.createImportBody,
  },
  {
    route: 'POST /posts',
    variant: 'an existing id',
    access: OWNER,
    setUp: fixtures.addPost,
    body: ({ id }) => createNewRecommendation({ id }),
  },
  {
    route: 'POST /posts',
    variant: 'a planId',
    access: MEMBERS,
    setUp: fixtures.addPlan,
    body: inputs.createRoutePostBody,
  },
  {
    route: 'POST /posts',
    variant: 'a private place',
    access: NOBODY,
    setUp: fixtures.addPin,
    body: ({ id }) => createNewRecommendation({ placeId: id }),
  },
  {
    route: 'POST /posts',
    variant: 'a photo',
    access: OWNER,
    setUp: fixtures.addPhoto,
    body: ({ id }) => ({ ...createNewRecommendation(), photoIds: [id] }),
  },
  {
    route: 'PUT /post-photos/:id',
    variant: 'an existing id',
    access: OWNER,
    setUp: fixtures.addPhoto,
    encoding: 'image',
  },
  {
    route: 'POST /posts/:id/comments',
    variant: 'an existing id',
    access: OWNER,
    setUp: fixtures.addCommentedPost,
    body: ({ commentId }) => ({ id: commentId, text: 'Thanks' }),
  },
  {
    route: 'POST /reports',
    variant: 'a reply of the assistant',
    access: OWNER,
    setUp: fixtures.addMessage,
    body: ({ replyId }) => ({ targetType: 'message', targetId: replyId, reason: 'unsafe' }),
  },
];
