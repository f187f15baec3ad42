import { SIGNED_IN } from '../accessRules.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

const getCatalogPlace = () => ({ id: inputs.CATALOG_PLACE_ID });
const getDestination = () => ({ id: 'sintra' });

export const PLACE_ROWS: RouteRow[] = [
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
