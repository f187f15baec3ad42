import { randomUUID } from 'node:crypto';
import type { NewPlan, NewStop, Place } from '@wayfinch/common';
import type { InMemoryServer } from '../../inMemoryServer/createInMemoryServer.ts';
import { LISBON_CATHEDRAL, SAO_JORGE_CASTLE } from '../../inMemoryServer/placeFixtures.ts';
import { createServer } from './serverSetup';

export const PLAN_ID = randomUUID();
export const PLAN_ROUTE = { name: 'PlanDetail', params: { planId: PLAN_ID } };

export function createStop(place: Place, dayNumber = 1): NewStop {
  return { id: randomUUID(), placeId: place.id, dayNumber };
}

/** By default the plan is undated, with one day: the castle, then the cathedral. */
export function createServerWithPlan(
  fields: Partial<NewPlan> = {},
  privatePlaces: Place[] = [],
): InMemoryServer {
  const server = createServer();
  const stops = [createStop(SAO_JORGE_CASTLE), createStop(LISBON_CATHEDRAL)];
  server.plans.privatePlaces.push(...privatePlaces);
  server.plans.createPlan(PLAN_ID, { title: 'City break', stops, ...fields });
  return server;
}

export function listVisitedNames(server: InMemoryServer): string[] {
  const { stops } = server.plans.getPlan(PLAN_ID);
  return stops.filter((stop) => stop.visited).map((stop) => stop.place.name);
}
