import { randomUUID } from 'node:crypto';
import { createNewRecommendation } from '../../../support/postRequests.ts';
import { OWNER, SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

export const COMMUNITY_ROWS: RouteRow[] = [
  {
    route: 'GET /posts',
    access: SIGNED_IN,
    query: () => ({ ...inputs.createPageQuery(), city: 'Lisbon', type: 'route', hostsOnly: true }),
  },
  { route: 'POST /posts', access: SIGNED_IN, body: () => createNewRecommendation() },
  {
    route: 'PUT /post-photos/:id',
    access: SIGNED_IN,
    setUp: inputs.createNewId,
    encoding: 'image',
  },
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
