import { randomUUID } from 'node:crypto';
import { OWNER, SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

export const ASSISTANT_ROWS: RouteRow[] = [
  { route: 'GET /assistant/quota', access: SIGNED_IN },
  { route: 'GET /assistant/preferences', access: SIGNED_IN },
  { route: 'GET /threads', access: SIGNED_IN, query: inputs.createPageQuery },
  { route: 'POST /threads', access: SIGNED_IN, body: inputs.createNewId },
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
