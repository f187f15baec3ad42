import { randomUUID } from 'node:crypto';
import { createNewStop } from '../../../support/planRequests.ts';
import { FOLDER_OWNER, MEMBERS, SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

export const PLAN_ROWS: RouteRow[] = [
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

export const FOLDER_ROWS: RouteRow[] = [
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
