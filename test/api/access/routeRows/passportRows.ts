import { SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

export const PASSPORT_ROWS: RouteRow[] = [
  { route: 'POST /visits', access: SIGNED_IN, body: inputs.createVisitBody },
  { route: 'GET /visits', access: SIGNED_IN, query: inputs.createPageQuery },
  { route: 'GET /passport', access: SIGNED_IN },
  { route: 'GET /leaderboard', access: SIGNED_IN, query: inputs.createLeaderboardQuery },
  { route: 'GET /follows', access: SIGNED_IN },
  { route: 'PUT /follows/:id', access: SIGNED_IN, setUp: fixtures.addUser },
  { route: 'DELETE /follows/:id', access: SIGNED_IN, setUp: fixtures.addUser },
];
