import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { applyEditContents, createEmptyPlan } from '../plans/applyPlanMutation.ts';
import {
  getStopIds,
  toCustomPlace,
  type NewPlan,
  type NewStop,
  type Plan,
  type PlanEdit,
} from '../plans/index.ts';
import { WEEKDAYS } from '../time/calendar.ts';
import { computeDurationMatrix } from './durationMatrix.ts';
import { createRouteResult, findNewConflicts, optimizePlanDay } from './optimizePlanDay.ts';
import { computePlanDay } from './planDay.ts';

const NOW = new Date('2027-05-10T09:00:00Z');
const MUTATION_FIELDS = { planId: 'plan', authorId: 'owner', createdAt: NOW.toISOString() };

/** Places A to E lie on the equator from west to east, 18 minutes apart. All close at 13:00. */
const places = [...'ABCDE'].map((id, index) => ({
  ...toCustomPlace({
    id,
    name: id,
    lat: 0,
    lng: index / 100,
    category: 'monument',
    type: 'pin',
    durationMinutes: 60,
  }),
  openingIntervals: [
    {
      weekdays: WEEKDAYS,
      openMinute: 0,
      closeMinute: 13 * 60,
      validFrom: '01-01',
      validTo: '12-31',
    },
  ],
}));

function createStops(ids: string, fields: Partial<NewStop> = {}): NewStop[] {
  return [...ids].map((id) => ({ id, placeId: id, ...fields }));
}

function applyEdit(plan: Plan, edit: PlanEdit): Plan {
  return applyEditContents(plan, { ...MUTATION_FIELDS, edit, places, removedStops: [] });
}

function createPlan(fields: Partial<NewPlan>): Plan {
  return applyEdit(createEmptyPlan(MUTATION_FIELDS), {
    type: 'createPlan',
    plan: { title: 'Trip', ...fields },
  });
}

async function optimizeDay(plan: Plan, dayNumber: number | null = 1) {
  const day = computePlanDay(plan, dayNumber);
  const optimizedDay = await optimizePlanDay(plan, day, ({ points, travelMode }) =>
    Promise.resolve(computeDurationMatrix(points, travelMode)),
  );
  return optimizedDay ?? day;
}

describe('optimizePlanDay', () => {
  it.each<[string, Partial<NewPlan>, string]>([
    ['keeps both ends', { stops: createStops('BDACE') }, 'BACDE'],
    [
      'keeps the first stop when the day starts at the accommodation',
      { stops: createStops('CDBE'), accommodationId: 'A' },
      'CBDE',
    ],
    [
      'ends a round trip near the accommodation',
      { stops: createStops('EBCD'), accommodationId: 'A', isRoundTrip: true },
      'EDCB',
    ],
    [
      'reaches each stop in its own travel mode',
      { stops: [...createStops('AC'), ...createStops('DE', { legTravelMode: 'drive' })] },
      'ADCE',
    ],
  ])('%s', async (_description, fields, expectedOrder) => {
    const { stops } = await optimizeDay(createPlan(fields));

    expect(getStopIds(stops).join('')).toBe(expectedOrder);
  });

  it('ignores the accommodation for Ideas', async () => {
    const plan = createPlan({
      stops: createStops('ECDB', { dayNumber: null }),
      accommodationId: 'A',
    });

    const { stops } = await optimizeDay(plan, null);

    expect(getStopIds(stops).join('')).toBe('EDCB');
  });
});

describe('findNewConflicts', () => {
  it('reports only the stop that the new order puts after closing time', async () => {
    const plan = createPlan({ stops: createStops('ACBD') });

    const conflicts = findNewConflicts(computePlanDay(plan, 1), await optimizeDay(plan));

    expect(conflicts).toMatchObject([
      { stop: { id: 'C' }, conflict: { type: 'closesDuringVisit' } },
    ]);
  });
});

describe('an accepted route', () => {
  async function createOptimizedPlan(): Promise<Plan> {
    const plan = createPlan({ stops: createStops('ACBD') });
    const routeResult = createRouteResult(await optimizeDay(plan), NOW);
    return applyEdit(plan, { type: 'acceptRoute', routeResult });
  }

  it('stores the polyline in the new order', async () => {
    const { routeResults } = await createOptimizedPlan();

    const longitudes = routeResults
      .flatMap((result) => polyline.decode(result.polyline))
      .map(([, lng]) => lng);

    expect(longitudes).toEqual([0, 0.01, 0.02, 0.03]);
  });

  it.each<PlanEdit>([
    { type: 'moveStop', stopId: 'D', dayNumber: 1, afterStopId: null },
    { type: 'removeStops', stopIds: ['B'] },
    { type: 'addStops', stops: createStops('E', { dayNumber: 1 }) },
    { type: 'updatePlan', changes: { travelMode: 'drive' } },
  ])('is invalidated by $type', async (edit) => {
    expect(applyEdit(await createOptimizedPlan(), edit).routeResults).toEqual([]);
  });
});
