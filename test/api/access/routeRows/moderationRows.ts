import { HOST_PROFILE } from '../../../support/moderationRequests.ts';
import { MODERATORS, OWNER, SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

export const MODERATION_ROWS: RouteRow[] = [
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
