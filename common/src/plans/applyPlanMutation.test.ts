import { describe, expect, it } from 'vitest';
import { createPrivatePlace } from '../places/createPrivatePlace.ts';
import { applyEditContents, applyPlanMutation, createEmptyPlan } from './applyPlanMutation.ts';
import { createInverseEdit } from './createInverseEdit.ts';
import { createNextVersion } from './createNextVersion.ts';
import type { Plan, RouteResult } from './plan.schema.ts';
import { applyPlanDelta, computePlanDelta } from './planDelta.ts';
import type { ContentEdit, NewStop, PlanEdit, SingleEdit } from './planEdit.schema.ts';

const place = createPrivatePlace({ id: 'pin', origin: 'custom', name: 'Pin', lat: 38, lng: -9 });
const origin = { planId: 'plan', authorId: 'ana', createdAt: '2027-05-10T09:00:00.000Z' };

const routeResult: RouteResult = {
  dayNumber: 1,
  orderedStopIds: ['A', 'B', 'C'],
  distanceM: 900,
  durationS: 700,
  polyline: '',
  computedAt: origin.createdAt,
};

function createMutation(edit: PlanEdit) {
  return { ...origin, edit, places: [place], removedStops: [] };
}

function createAddition(id: string, fields: Partial<NewStop> = {}): SingleEdit {
  return { type: 'addStops', stops: [{ id, placeId: place.id, dayNumber: 1, ...fields }] };
}

const plan = applyEditContents(
  createEmptyPlan(origin),
  createMutation({
    type: 'batch',
    edits: [
      { type: 'updatePlan', changes: { title: 'Lisbon', startDate: '2027-12-03' } },
      ...['A', 'B', 'C'].map((id) => createAddition(id, { note: `Note ${id}` })),
      createAddition('X', { dayNumber: 4 }),
      createAddition('Y', { dayNumber: 5 }),
      createAddition('Z', { dayNumber: null }),
      { type: 'acceptRoute', routeResult },
    ],
  }),
);

const applyEdit = (edit: ContentEdit) => applyEditContents(plan, createMutation(edit));

/** Writes each stop as its id and day number. Ideas have no number. */
function formatStops({ stops }: Plan): string {
  return stops.map(({ id, dayNumber }) => `${id}${dayNumber ?? ''}`).join(' ');
}

const EDIT_CASES: [name: string, edit: ContentEdit, expectedStops: string][] = [
  ['appending', createAddition('D'), 'A1 B1 C1 D1 X4 Y5 Z'],
  ['inserting first', createAddition('D', { afterStopId: null }), 'D1 A1 B1 C1 X4 Y5 Z'],
  ['inserting after a stop', createAddition('D', { afterStopId: 'A' }), 'A1 D1 B1 C1 X4 Y5 Z'],
  ['a missing anchor', createAddition('D', { afterStopId: 'Q' }), 'A1 B1 C1 D1 X4 Y5 Z'],
  ['an anchor on another day', createAddition('D', { afterStopId: 'X' }), 'A1 B1 C1 D1 X4 Y5 Z'],
  ['adding past the last day', createAddition('D', { dayNumber: 7 }), 'A1 B1 C1 X4 Y5 D7 Z'],
  ['moving to a day', { type: 'moveStop', stopId: 'B', dayNumber: 2 }, 'A1 C1 B2 X4 Y5 Z'],
  ['moving in a day', { type: 'moveStop', stopId: 'A', dayNumber: 1 }, 'B1 C1 A1 X4 Y5 Z'],
  ['moving a missing stop', { type: 'moveStop', stopId: 'Q', dayNumber: 1 }, 'A1 B1 C1 X4 Y5 Z'],
  ['removing', { type: 'removeStops', stopIds: ['A', 'B', 'Y'] }, 'C1 X4 Z'],
  [
    'a partial reorder',
    { type: 'reorderDay', dayNumber: 1, stopIds: ['C', 'X', 'A', 'C'] },
    'C1 B1 A1 X4 Y5 Z',
  ],
  ['shortening to 3 days', { type: 'updatePlan', changes: { dayCount: 3 } }, 'A1 B1 C1 X Y Z'],
  [
    'an earlier endDate',
    { type: 'updatePlan', changes: { startDate: '2027-12-03', endDate: '2027-12-06' } },
    'A1 B1 C1 X4 Y Z',
  ],
  [
    'plan settings',
    { type: 'updatePlan', changes: { accommodationId: 'pin', dayStartTimes: { 2: '08:00' } } },
    'A1 B1 C1 X4 Y5 Z',
  ],
  ['a note', { type: 'updateStop', stopId: 'B', changes: { note: null } }, 'A1 B1 C1 X4 Y5 Z'],
  [
    'accepting a route',
    { type: 'acceptRoute', routeResult: { ...routeResult, orderedStopIds: ['A', 'C', 'B'] } },
    'A1 C1 B1 X4 Y5 Z',
  ],
  [
    'a batch',
    { type: 'batch', edits: [createAddition('D'), { type: 'removeStops', stopIds: ['B'] }] },
    'A1 C1 D1 X4 Y5 Z',
  ],
];

describe.each(EDIT_CASES)('%s', (_name, edit, expectedStops) => {
  const editedPlan = applyEdit(edit);

  it('gives the expected stops', () => {
    expect(formatStops(editedPlan)).toBe(expectedStops);
  });

  it('is idempotent', () => {
    expect(applyPlanMutation(editedPlan, createMutation(edit))).toEqual(editedPlan);
  });

  it('is undone by its inverse', () => {
    const inverseMutation = { ...origin, ...createInverseEdit(plan, editedPlan) };

    expect(applyPlanMutation(editedPlan, inverseMutation)).toEqual(plan);
  });

  it('is reproduced by its delta', () => {
    const nextPlan = createNextVersion(plan, createMutation(edit));

    expect(applyPlanDelta(plan, computePlanDelta(plan, nextPlan))).toEqual(nextPlan);
  });

  it('keeps the identity of an unchanged stop', () => {
    expect(editedPlan.stops.at(-1)).toBe(plan.stops.at(-1));
  });
});

it('extends endDate to the day of an added stop', () => {
  expect(applyEdit(createAddition('D', { dayNumber: 7 })).endDate).toBe('2027-12-09');
});

it('keeps a later addition when a removal is undone', () => {
  const editedPlan = applyEdit({ type: 'removeStops', stopIds: ['B'] });
  const laterPlan = applyEditContents(editedPlan, createMutation(createAddition('D')));

  const result = applyEditContents(laterPlan, {
    ...origin,
    ...createInverseEdit(plan, editedPlan),
  });

  expect(formatStops(result)).toBe('A1 B1 C1 D1 X4 Y5 Z');
});

it('undoes a creation by deleting the plan', () => {
  expect(applyPlanMutation(plan, { ...origin, ...createInverseEdit(null, plan) })).toBeNull();
});

describe('a stored route', () => {
  it.each<ContentEdit>([
    createAddition('D'),
    { type: 'moveStop', stopId: 'A', dayNumber: 1 },
    { type: 'removeStops', stopIds: ['A'] },
    { type: 'updateStop', stopId: 'B', changes: { legTravelMode: 'drive' } },
    { type: 'updatePlan', changes: { travelMode: 'drive' } },
    { type: 'updatePlan', changes: { isRoundTrip: true } },
    { type: 'updatePlan', changes: { accommodationId: place.id } },
    { type: 'acceptRoute', routeResult: { ...routeResult, orderedStopIds: ['B', 'A'] } },
  ])('is dropped by %j', (edit) => {
    expect(applyEdit(edit).routeResults).toEqual([]);
  });

  it.each<ContentEdit>([
    createAddition('D', { dayNumber: 2 }),
    { type: 'updateStop', stopId: 'B', changes: { note: 'Tickets' } },
  ])('is kept by %j', (edit) => {
    expect(applyEdit(edit).routeResults).toEqual([routeResult]);
  });
});
