import { createApp } from '@wayfinch/backend/src/app.ts';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { REFERENCE_ROWS } from './referenceTable.ts';
import {
  createValidInput,
  getRowTitle,
  isReadOnly,
  sendRequest,
  type RouteInput,
  type RouteRow,
} from './routeRow.ts';
import { ROUTE_ROWS } from './routeTable.ts';
import { createScenario, ROLES } from './scenario.ts';
import { setUpLogCheck } from './setUpLogCheck.ts';

const server = await setUpTestServer({ logger: setUpLogCheck().logger });
const sharedScenario = await createScenario(server);

const layerSchema = z.object({
  route: z.object({ path: z.string(), methods: z.record(z.string(), z.boolean()) }).optional(),
  handle: z.instanceof(Function),
});

/** Returns no route for a middleware function that is not a router. */
function listRoutes(router: object): string[] {
  if (!('stack' in router)) return [];
  return z
    .array(layerSchema)
    .parse(router.stack)
    .flatMap(({ route, handle }) => {
      if (!route) return listRoutes(handle);
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    });
}

async function sendAsEachRole(row: RouteRow) {
  const scenario = isReadOnly(row) ? sharedScenario : await createScenario(server);
  const statusByRole: Record<string, 'allowed' | number> = {};
  let input: RouteInput | undefined;
  for (const role of ROLES) {
    input ??= await createValidInput(scenario, row);
    // The header shows that a rate limit counted the request.
    const response = await sendRequest(scenario[role], row, input).expect('RateLimit-Limit', /\d/);
    statusByRole[role] = response.ok ? 'allowed' : response.status;
    if (response.ok && !isReadOnly(row)) input = undefined;
  }
  return statusByRole;
}

describe('route access', () => {
  it('has a row for every route of the app', () => {
    const appRoutes = listRoutes(createApp(server.dependencies).router);

    expect(ROUTE_ROWS.map((row) => row.route).sort()).toEqual(appRoutes.sort());
  });

  const rows = [...ROUTE_ROWS, ...REFERENCE_ROWS];
  it.each(rows.map((row) => [getRowTitle(row), row] as const))('%s', async (_title, row) => {
    expect(await sendAsEachRole(row)).toEqual(row.access);
  });
});
