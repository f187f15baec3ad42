import { randomUUID } from 'node:crypto';
import {
  applyEditContents,
  createEmptyPlan,
  getDayStops,
  type Itinerary,
  type Place,
  type Plan,
  type PlanEdit,
} from '@wayfinch/common';
import { createPlace } from '@wayfinch/test/inMemoryServer/placeFixtures.ts';
import {
  createItineraryContent,
  createReply,
} from '@wayfinch/test/inMemoryServer/replyFixtures.ts';
import { TEST_START_TIME } from '@wayfinch/test/support/fakeClock.ts';
import { describe, expect, it } from 'vitest';
import { createNewStop, type StopDraft } from '../../../utils/createSaveEdit';
import type { ItineraryReply } from '../itinerary/scheduleItinerary';
import { createPlanUpdate } from './createPlanUpdate';
import { findBaseline } from './findBaseline';
import { getSuggestedStopId } from './getSuggestedStopId';

const USER_ID = randomUUID();
const A = createPlace({ name: 'A' });
const B = createPlace({ name: 'B' });
const C = createPlace({ name: 'C' });
const D = createPlace({ name: 'D' });
const X = createPlace({ name: 'X' });
const Y = createPlace({ name: 'Y' });
const SAVED_REPLY = createReply(createItineraryContent([[A, B, C], [D]]));

function applyEdit(plan: Plan | null, edit: PlanEdit, places: Place[], authorId = USER_ID): Plan {
  const mutation = { planId: randomUUID(), authorId, createdAt: TEST_START_TIME };
  return applyEditContents(plan ?? createEmptyPlan(mutation), {
    ...mutation,
    edit,
    places,
    removedStops: [],
  });
}

function addStops(plan: Plan, stops: StopDraft[], authorId = USER_ID): Plan {
  const places = stops.map((stop) => stop.place);
  return applyEdit(plan, { type: 'addStops', stops: stops.map(createNewStop) }, places, authorId);
}

function addSuggestedStop(plan: Plan, stop: StopDraft): Plan {
  const stopId = getSuggestedStopId(SAVED_REPLY.threadId, plan.id, stop.place.id);
  return addStops(plan, [{ ...stop, stopId }]);
}

function createPlan(...placesByDay: Place[][]): Plan {
  const changes = { dayStartTimes: { 1: '10:00', 2: '10:00' } };
  const emptyPlan = applyEdit(null, { type: 'updatePlan', changes }, []);
  return createItineraryContent(placesByDay).suggestions.reduce(addSuggestedStop, emptyPlan);
}

function createRevision(placesByDay: Place[][], fields: Partial<Itinerary> = {}): ItineraryReply {
  return createReply({
    ...createItineraryContent(placesByDay, { previousMessageId: SAVED_REPLY.id, ...fields }),
    threadId: SAVED_REPLY.threadId,
  });
}

function getUpdate(plan: Plan, revision: ItineraryReply) {
  const baseline = findBaseline(revision, [SAVED_REPLY], SAVED_REPLY.id);
  return baseline && createPlanUpdate({ plan, baseline, revision, userId: USER_ID });
}

function updatePlan(plan: Plan, revision: ItineraryReply): Plan {
  const { edits = [], addedPlaces = [] } = getUpdate(plan, revision) ?? {};
  return applyEdit(plan, { type: 'batch', edits }, addedPlaces);
}

/** "AB|C" is A and B on day 1, and C on day 2. */
function formatDays(plan: Plan): string {
  return Array.from({ length: plan.dayCount }, (_, index) =>
    getDayStops(plan, index + 1)
      .map((stop) => stop.place.name)
      .join(''),
  ).join('|');
}

function parseDays(days: string): Place[][] {
  const places = [A, B, C, D, X, Y];
  return days
    .split('|')
    .map((names) => [...names].flatMap((name) => places.filter((place) => place.name === name)));
}

describe('a revision of the saved itinerary ABC|D', () => {
  it.each([
    ['swaps a stop at its index', 'ABC|D', 'AXC|D', 'AXC|D'],
    ['moves a stop to another day', 'ABC|D', 'AC|BD', 'AC|BD'],
    ['reorders a day around a new stop', 'ABC|D', 'CXAB|D', 'CXAB|D'],
    ['adds a day', 'ABC|D', 'ABC|D|X', 'ABC|D|X'],
    ['removes a day', 'ABC|D', 'D', 'D'],
    ['keeps a stop that was added by hand', 'AYBC|D', 'AC|D', 'AYC|D'],
    ['keeps the day of a stop that was added by hand', 'ABC|DY', 'ABC', 'ABC|Y'],
    ['keeps a stop on the day that it was moved to by hand', 'AC|DB', 'ABCX|D', 'ACX|DB'],
    ['keeps the manual order of an unchanged day', 'CBA|D', 'ABC|DX', 'CBA|DX'],
    ['adds no place that was left unselected', 'A|D', 'ABCX|D', 'AX|D'],
    ['adds no place that the plan already has', 'ABCX|D', 'ABCX|DY', 'ABCX|DY'],
  ])('%s', (_title, planDays, revisedDays, expectedDays) => {
    const plan = updatePlan(
      createPlan(...parseDays(planDays)),
      createRevision(parseDays(revisedDays)),
    );

    expect(formatDays(plan)).toBe(expectedDays);
  });

  it('keeps a second visit that was added by hand', () => {
    const plan = addStops(createPlan([A, B, C], [D]), [{ place: B, dayNumber: 2 }]);

    expect(formatDays(updatePlan(plan, createRevision([[A, C], [D]])))).toBe('AC|DB');
  });

  it('keeps a dropped place that another member added', () => {
    const plan = addStops(createPlan([A, B], [D]), [{ place: C, dayNumber: 1 }], randomUUID());

    expect(formatDays(updatePlan(plan, createRevision([[A], [D]])))).toBe('AC|D');
  });

  it('removes a dropped stop that the thread saved', () => {
    const plan = createPlan([A, B, C], [D]);

    const updatedPlan = updatePlan(plan, createRevision([[A, B], [D]]));

    expect(updatedPlan.stops.map(({ place }) => place)).toEqual([A, B, D]);
  });

  it('moves a dropped place that was added by hand to Ideas', () => {
    const plan = addStops(createPlan([A, B], [D]), [{ place: C, dayNumber: 1 }]);

    const updatedPlan = updatePlan(plan, createRevision([[A, B], [D]]));

    expect(getDayStops(updatedPlan, null)).toMatchObject([{ placeId: C.id }]);
  });

  it('moves a dropped stop with a note to Ideas', () => {
    const plan = addSuggestedStop(createPlan([A, B], [D]), {
      place: C,
      dayNumber: 1,
      note: 'Booked',
    });

    const updatedPlan = updatePlan(plan, createRevision([[A, B], [D]]));

    expect(getDayStops(updatedPlan, null)).toMatchObject([{ placeId: C.id, note: 'Booked' }]);
  });

  it('keeps a visit length that was changed by hand', () => {
    const plan = addStops(createPlan([A, B, C]), [
      { place: D, dayNumber: 2, durationMinutes: 200 },
    ]);

    const updatedPlan = updatePlan(plan, createRevision([[A], [D]]));

    expect(updatedPlan.stops.at(-1)?.durationMinutes).toBe(200);
  });

  it('applies a revised visit length', () => {
    const revision = createRevision([[A, B, C], [{ ...D, durationMinutes: 120 }]]);

    expect(updatePlan(createPlan([A, B, C], [D]), revision).stops.at(-1)?.durationMinutes).toBe(
      120,
    );
  });

  it('applies revised dates', () => {
    const revision = createRevision([[A, B, C], [D]], { startDate: '2027-06-04' });

    expect(updatePlan(createPlan([A, B, C], [D]), revision).endDate).toBe('2027-06-05');
  });

  it('offers no update when the plan has every change', () => {
    expect(getUpdate(createPlan([A, X], [D]), createRevision([[A, X], [D]]))).toBeNull();
  });
});

it('offers no update for a new trip', () => {
  const newTrip = createRevision([[X]], { previousMessageId: null });

  expect(getUpdate(createPlan([A, B, C], [D]), newTrip)).toBeNull();
});

it('uses the saved reply as the baseline of a later revision', () => {
  const firstRevision = createRevision([[A, X]]);
  const secondRevision = createRevision([[A, X, Y]], { previousMessageId: firstRevision.id });

  const baseline = findBaseline(secondRevision, [SAVED_REPLY, firstRevision], SAVED_REPLY.id);

  expect(baseline?.stops).toBe(SAVED_REPLY.suggestions);
});

it('adds the places of an unsaved earlier revision of the plan', () => {
  const plan = createPlan([A, B]);
  const firstRevision = createRevision([[A, B, X]], {
    previousMessageId: null,
    previousStops: createItineraryContent([[A, B]]).suggestions,
  });
  const revision = createRevision([[A, X]], {
    previousMessageId: firstRevision.id,
    previousStops: firstRevision.suggestions,
  });

  const baseline = findBaseline(revision, [firstRevision], null);

  expect(baseline && createPlanUpdate({ plan, baseline, revision, userId: USER_ID })).toMatchObject(
    { addedPlaces: [X], removedCount: 1 },
  );
});
