import { setUpItineraries } from '@wayfinch/test/support/setUpItineraries.ts';
import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createItinerary } from './createItinerary.ts';
import { listSights } from './day/visits.ts';
import type { Itinerary, RevisionFailureCause, RevisionOperation } from './itinerary.types.ts';
import { listPlaceIds } from './notices.ts';
import { reviseItinerary } from './reviseItinerary.ts';

const MONASTERY_ID = 'lisbon/jeronimos-monastery';
const SUNDAY = '2027-05-16';
const MONDAY = '2027-05-17';
const { destinations, buildTrip, listSteps, listPlaces } = await setUpItineraries([
  'lisbon',
  'sintra',
]);

/** Day 1 is the old town on a Monday, and day 2 is Belém. */
const original = buildTrip('lisbon', 2, { startDate: MONDAY, interests: ['museums'] });

function applyOperation(operation: RevisionOperation, itinerary = original): Itinerary {
  return reviseItinerary({ itinerary, operations: [operation], destinations });
}

function countSights({ days }: Itinerary): number[] {
  return days.map(({ stops }) => listSights(stops).length);
}

function countCategory({ days }: Itinerary, category: string): number {
  return listPlaces(days).filter((place) => place.category === category).length;
}

describe.each<RevisionOperation>([
  { type: 'lightenDay', dayNumber: 2 },
  { type: 'fillDay', dayNumber: 2 },
  { type: 'increaseInterest', interest: 'nature', dayNumber: 2 },
  { type: 'decreaseInterest', interest: 'museums', dayNumber: 2 },
  { type: 'excludeInterest', interest: 'museums', dayNumber: 2 },
  { type: 'swapPlace', placeId: MONASTERY_ID, kind: 'outdoors' },
  { type: 'addPlace', placeId: 'lisbon/ajuda-palace', dayNumber: null },
  { type: 'removePlace', placeId: MONASTERY_ID },
  { type: 'excludePlaces', placeIds: [MONASTERY_ID] },
  { type: 'setVisitTime', placeId: MONASTERY_ID, dayNumber: null, startTime: '15:00' },
  { type: 'addDay', destinationId: null },
  { type: 'removeDay', dayNumber: 2 },
  { type: 'setConditions', conditions: { departureTime: '16:00' }, dayNumber: null },
])('$type', (operation) => {
  const { days } = applyOperation(operation);

  it('leaves the unmentioned day as it was', () => {
    expect(days[0]).toEqual(original.days[0]);
  });

  it('causes no conflict', () => {
    expect(uniq(listSteps(days).map(({ conflict }) => conflict))).toEqual([null]);
  });

  it('repeats no place', () => {
    expect(listPlaceIds(days)).toEqual(uniq(listPlaceIds(days)));
  });
});

it.each<[RevisionOperation, number[]]>([
  [{ type: 'lightenDay', dayNumber: 1 }, [4, 6]],
  [{ type: 'fillDay', dayNumber: 1 }, [8, 6]],
  [{ type: 'setPace', pace: 'relaxed' }, [4, 4]],
  [{ type: 'removePlace', placeId: MONASTERY_ID }, [6, 5]],
])('%j leaves the sight counts %j', (operation, expectedCounts) => {
  expect(countSights(applyOperation(operation))).toEqual(expectedCounts);
});

it.each<[RevisionFailureCause, RevisionOperation]>([
  ['dayNotFound', { type: 'lightenDay', dayNumber: 3 }],
  ['placeNotFound', { type: 'removePlace', placeId: 'lisbon/estufa-fria' }],
  ['noMatchingPlace', { type: 'swapPlace', placeId: MONASTERY_ID, kind: 'beaches' }],
  ['alreadyScheduled', { type: 'addPlace', placeId: MONASTERY_ID, dayNumber: null }],
  ['nothingToChange', { type: 'setPace', pace: 'normal' }],
])('changes only the notices for the cause %s', (cause, operation) => {
  expect(applyOperation(operation)).toEqual({
    ...original,
    notices: [{ type: 'revisionNotApplied', operation, cause }],
  });
});

it('adds food stops for more food', () => {
  const revised = applyOperation({ type: 'increaseInterest', interest: 'food', dayNumber: null });

  expect(countCategory(revised, 'food')).toBeGreaterThan(countCategory(original, 'food'));
});

it('keeps the museums of a museum trip for more food', () => {
  const revised = applyOperation({ type: 'increaseInterest', interest: 'food', dayNumber: null });

  expect(countCategory(revised, 'museum')).toBe(countCategory(original, 'museum'));
});

it('adds no sight for a later start', () => {
  const reduced = applyOperation({ type: 'removePlace', placeId: MONASTERY_ID });
  const conditions = { dayStartTime: '10:30' };

  const revised = applyOperation({ type: 'setConditions', conditions, dayNumber: 2 }, reduced);

  expect(countSights(revised)).toEqual(countSights(reduced));
});

it('swaps two days', () => {
  const undated = buildTrip('lisbon', 2);

  const { days } = applyOperation({ type: 'swapDays', dayNumber: 1, otherDayNumber: 2 }, undated);

  expect(listPlaceIds(days)).toEqual(listPlaceIds(undated.days.toReversed()));
});

it('refuses to swap a top sight onto its closing day', () => {
  const { days } = applyOperation({ type: 'swapDays', dayNumber: 1, otherDayNumber: 2 });

  expect(days).toEqual(original.days);
});

it('removes museums for fewer museums', () => {
  const revised = applyOperation({
    type: 'decreaseInterest',
    interest: 'museums',
    dayNumber: null,
  });

  expect(countCategory(revised, 'museum')).toBeLessThan(countCategory(original, 'museum'));
});

it('swaps a place for one outdoors', () => {
  const { days } = applyOperation({ type: 'swapPlace', placeId: MONASTERY_ID, kind: 'outdoors' });

  const addedPlaces = listPlaces(days).filter(
    ({ id }) => !listPlaceIds(original.days).includes(id),
  );
  expect(addedPlaces).toMatchObject([{ isIndoor: false }]);
});

it('replaces outdoor sights on a rainy day', () => {
  const { days } = applyOperation({
    type: 'setConditions',
    conditions: { isRainy: true },
    dayNumber: 1,
  });

  expect(uniq(listPlaces(days.slice(0, 1)).map(({ isIndoor }) => isIndoor))).toEqual([true]);
});

it('starts a visit at the time of its ticket', () => {
  const { days } = applyOperation({
    type: 'setVisitTime',
    placeId: MONASTERY_ID,
    dayNumber: null,
    startTime: '10:00',
  });

  const step = listSteps(days).find(({ stop }) => stop.placeId === MONASTERY_ID);
  expect(step?.startMinute).toBe(10 * 60);
});

it('refuses a visit time outside the opening hours', () => {
  const change = { placeId: MONASTERY_ID, startTime: '21:00' };

  expect(applyOperation({ type: 'setVisitTime', dayNumber: null, ...change })).toEqual({
    ...original,
    notices: [{ type: 'visitTimeNotSet', ...change }],
  });
});

it('chooses a new lunch for a day that loses its area', () => {
  const placeIds = destinations
    .flatMap(({ candidates }) => candidates)
    .filter(({ lng, mealTypes }) => lng < -9.18 && mealTypes.length === 0)
    .map(({ id }) => id);

  const { days } = applyOperation({ type: 'excludePlaces', placeIds });

  expect(listPlaces(days).map(({ district }) => district)).not.toContain('Belém');
});

it('reports a day that cannot be refilled', () => {
  const placeIds = destinations.flatMap(({ candidates }) => candidates.map(({ id }) => id));

  expect(applyOperation({ type: 'excludePlaces', placeIds }).notices).toContainEqual({
    type: 'dayNotRefilled',
    dayNumber: 2,
  });
});

it('moves a place to another day', () => {
  const placeId = 'lisbon/sao-jorge-castle';

  const { days } = applyOperation({ type: 'movePlace', placeId, dayNumber: 2 });

  expect(days.map((day) => listPlaceIds([day]).includes(placeId))).toEqual([false, true]);
});

it('refuses to move a place to its closing day', () => {
  expect(applyOperation({ type: 'movePlace', placeId: MONASTERY_ID, dayNumber: 1 })).toEqual({
    ...original,
    notices: [{ type: 'placeNotScheduled', placeId: MONASTERY_ID, cause: 'closed' }],
  });
});

it('does not bring a removed place back on an added day', () => {
  const reduced = applyOperation({ type: 'removePlace', placeId: MONASTERY_ID });

  const { days } = applyOperation({ type: 'addDay', destinationId: null }, reduced);

  expect(listPlaceIds(days)).not.toContain(MONASTERY_ID);
});

it('makes an added fourth day the day trip', () => {
  const { days } = applyOperation({ type: 'addDay', destinationId: null }, buildTrip('lisbon', 3));

  expect(days[3]).toMatchObject({ destinationId: 'sintra', isDayTrip: true });
});

it('exchanges two days when the new dates would put Belém on a Monday', () => {
  const { days } = applyOperation({ type: 'setStartDate', startDate: SUNDAY });

  expect(days[0]).toMatchObject({ date: SUNDAY, districts: ['Belém'] });
});

it('keeps the fixed time of a saved plan when it fills the day', () => {
  const stop = {
    placeId: MONASTERY_ID,
    durationMinutes: 45,
    mealType: null,
    legTravelMode: null,
    fixedStartTime: '15:00',
  };
  const days = [{ destinationId: 'lisbon', startTime: '09:00', stops: [stop] }];

  const revised = applyOperation(
    { type: 'fillDay', dayNumber: 1 },
    createItinerary({ days, destinations, preferences: {} }),
  );

  expect(revised.days[0]?.stops.slice(1)).toContainEqual(stop);
});
