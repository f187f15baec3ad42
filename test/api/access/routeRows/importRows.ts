import { OWNER, SIGNED_IN } from '../accessRules.ts';
import * as fixtures from '../fixtures.ts';
import * as inputs from '../requestInputs.ts';
import type { RouteRow } from '../routeRow.ts';

export const IMPORT_ROWS: RouteRow[] = [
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
