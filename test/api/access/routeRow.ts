import type { Test } from 'supertest';
import { z } from 'zod';
import { createJpeg } from '../../support/createJpeg.ts';
import type { Fixture } from './fixtures.ts';
import type { Role, Scenario } from './scenario.ts';

const JPEG = await createJpeg();

const routeSchema = z.tuple([
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(['get', 'post', 'put', 'patch', 'delete'])),
  z.string(),
]);

/** The expected HTTP status per role. "allowed" is any 2xx status. */
export type Access = Record<Role, 'allowed' | 401 | 403 | 404>;

export interface RouteRow {
  /** The method and the path pattern, as Express declares them. */
  route: string;
  /** Distinguishes an additional row of the same route. */
  variant?: string;
  access: Access;
  setUp?: (scenario: Scenario) => Fixture | Promise<Fixture>;
  query?: (fixture: Fixture) => object;
  body?: (fixture: Fixture) => object;
  /** Omitted means JSON. */
  encoding?: 'form' | 'image';
}

export interface RouteInput {
  params: Fixture;
  query: object;
  body?: object | string;
}

export function getRowTitle({ route, variant }: RouteRow): string {
  return variant ? `${route} with ${variant}` : route;
}

/** Such a row changes nothing, so its scenario and its input can be reused. */
export function isReadOnly({ route }: RouteRow): boolean {
  return route.startsWith('GET ');
}

export async function createValidInput(scenario: Scenario, row: RouteRow): Promise<RouteInput> {
  const fixture = (await row.setUp?.(scenario)) ?? {};
  return { params: fixture, query: row.query?.(fixture) ?? {}, body: row.body?.(fixture) };
}

/** Returns the request without a body. */
export function openRequest({ api }: Scenario[Role], row: RouteRow, input: RouteInput): Test {
  const [method, pathPattern] = routeSchema.parse(row.route.split(' '));
  const path = pathPattern
    .replace(/\{.*\}/, '')
    .replace(/:(\w+)/g, (_match, name: string) => z.string().parse(input.params[name]));
  return api[method](path).query(input.query);
}

export function sendRequest(user: Scenario[Role], row: RouteRow, input: RouteInput): Test {
  const request = openRequest(user, row, input);
  if (row.encoding === 'image') return request.attach('image', JPEG, 'image.jpg');
  return input.body === undefined ? request : request.type(row.encoding ?? 'json').send(input.body);
}
