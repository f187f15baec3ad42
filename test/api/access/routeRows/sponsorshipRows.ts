import { SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import type { RouteRow } from '../routeRow.ts';

export const SPONSORSHIP_ROWS: RouteRow[] = [
  { route: 'GET /ads', access: SIGNED_IN, query: () => ({ destinationId: 'lisbon' }) },
  { route: 'PUT /hidden-ads/:id', access: SIGNED_IN, setUp: fixtures.addAd },
  {
    route: 'POST /sponsorship-events',
    access: SIGNED_IN,
    setUp: fixtures.addAd,
    body: ({ id }) => ({ itemType: 'ad', itemId: id, eventType: 'click' }),
  },
];
