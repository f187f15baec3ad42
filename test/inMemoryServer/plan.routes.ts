import {
  addStopsRequestSchema,
  ApiError,
  assertEditApplies,
  computePlanDelta,
  createEmptyPlan,
  createNextVersion,
  createPlanRequestSchema,
  editRequestSchema,
  parseRequest,
  summarizePlan,
  toCustomPlace,
  toStopEditRequest,
  updatePlanRequestSchema,
  updateStopRequestSchema,
  type CustomPlace,
  type EditRequest,
  type NewPlan,
  type Place,
  type Plan,
  type PlanDelta,
  type PlanEdit,
  type Stop,
} from '@wayfinch/common';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import type { InMemoryAccount } from './user.routes.ts';

/** `places` is the catalog. A test arranges stored plans with `createPlan` and `editPlan`. */
export function createInMemoryPlans(account: InMemoryAccount, places: Place[]) {
  const plansById = new Map<string, Plan>();
  const privatePlaces: Place[] = [];
  /** The last state of every stop, removed ones included. */
  const stopRowsById = new Map<string, { planId: string; stop: Stop }>();

  function getPlan(planId: string | undefined): Plan {
    const plan = planId && plansById.get(planId);
    if (!plan) throw new ApiError('NOT_FOUND', `Plan ${planId} does not exist`);
    return plan;
  }

  function storeNextVersion(plan: Plan, edit: PlanEdit, customPlaces: CustomPlace[]): Plan {
    privatePlaces.push(...customPlaces.map(toCustomPlace));
    const nextPlan = createNextVersion(plan, {
      planId: plan.id,
      authorId: account.user.id,
      createdAt: TEST_START_TIME,
      edit,
      places: [...places, ...privatePlaces],
      removedStops: [...stopRowsById.values()].map((row) => row.stop),
    });
    plansById.set(plan.id, nextPlan);
    for (const stop of nextPlan.stops) stopRowsById.set(stop.id, { planId: plan.id, stop });
    return nextPlan;
  }

  function createPlan(id: string, plan: NewPlan, customPlaces: CustomPlace[] = []): Plan {
    const origin = { planId: id, authorId: account.user.id, createdAt: TEST_START_TIME };
    return (
      plansById.get(id) ??
      storeNextVersion(createEmptyPlan(origin), { type: 'createPlan', plan }, customPlaces)
    );
  }

  function editPlan(planId: string | undefined, request: EditRequest): PlanDelta {
    const plan = getPlan(planId);
    assertEditApplies(plan, request);
    return computePlanDelta(plan, storeNextVersion(plan, request.edit, request.customPlaces));
  }

  return { plansById, privatePlaces, stopRowsById, getPlan, createPlan, editPlan };
}

export function createPlanRoutes(plans: ReturnType<typeof createInMemoryPlans>): InMemoryRoutes {
  const responsesByKey = new Map<unknown, unknown>();

  function replayByKey(handler: InMemoryRoutes[string]): InMemoryRoutes[string] {
    return (request) => {
      const key = request.headers.get('Idempotency-Key');
      if (!key) return handler(request);
      if (!responsesByKey.has(key)) responsesByKey.set(key, handler(request));
      return responsesByKey.get(key);
    };
  }

  return {
    'GET /plans': () => ({
      items: [...plans.plansById.values()].reverse().map(summarizePlan),
      nextCursor: null,
    }),
    'GET /plans/:id': ({ id }) => plans.getPlan(id),
    'POST /plans': replayByKey(({ body }) => {
      const { planId, plan, customPlaces } = parseRequest(createPlanRequestSchema, body);
      return plans.createPlan(planId, plan, customPlaces);
    }),
    'PATCH /plans/:id': replayByKey(({ id, body }) =>
      plans.editPlan(id, parseRequest(updatePlanRequestSchema, body)),
    ),
    'POST /plans/:id/edits': replayByKey(({ id, body }) =>
      plans.editPlan(id, parseRequest(editRequestSchema, body)),
    ),
    'DELETE /plans/:id': replayByKey(({ id }) => {
      plans.plansById.delete(plans.getPlan(id).id);
    }),
    'POST /stops': replayByKey(({ body }) => {
      const { planId, ...request } = parseRequest(addStopsRequestSchema, body);
      return plans.editPlan(planId, request);
    }),
    'PATCH /stops/:id': replayByKey(({ id, body }) => {
      const request = toStopEditRequest(id, parseRequest(updateStopRequestSchema, body));
      return plans.editPlan(plans.stopRowsById.get(id)?.planId, request);
    }),
  };
}
