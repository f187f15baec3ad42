import { addCalendarDays, computeDistanceM, paceSchema } from '@wayfinch/common';
import { setUpItineraries } from '@wayfinch/test/support/setUpItineraries.ts';
import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildItinerary } from './buildItinerary.ts';
import { listSights } from './day/visits.ts';
import type { Candidate, ItineraryPreferences } from './itinerary.types.ts';
import { listPlaceIds } from './notices.ts';

const MONDAY = '2027-05-17';
const MONASTERY_ID = 'lisbon/jeronimos-monastery';
const { destinations, buildTrip, listSteps, listPlaces } = await setUpItineraries([
  'lisbon',
  'sintra',
]);

type PreferenceCase = [Partial<ItineraryPreferences>, (place: Candidate) => boolean];

function buildLisbonDay(mapCandidates: (candidates: Candidate[]) => Candidate[]) {
  return buildItinerary({
    stays: [{ destinationId: 'lisbon', dayCount: 1 }],
    destinations: destinations.map((destination) => ({
      ...destination,
      candidates: mapCandidates(destination.candidates),
    })),
    preferences: {},
  });
}

describe('a day', () => {
  it.each(range(7).map((dayOffset) => addCalendarDays(MONDAY, dayOffset)))(
    'has no conflict in a trip from %s',
    (startDate) => {
      const steps = listSteps(buildTrip('lisbon', 4, { startDate }).days);

      expect(uniq(steps.map(({ conflict }) => conflict))).toEqual([null]);
    },
  );

  it('keeps the sights of Belém to one day', () => {
    const { days } = buildTrip('lisbon', 2);

    expect(days.map(({ districts }) => districts)).toContainEqual(['Belém']);
  });

  it('has both meals', () => {
    const mealTypes = listSteps(buildTrip('lisbon', 1).days).flatMap(
      ({ stop }) => stop.mealType ?? [],
    );

    expect(mealTypes).toEqual(['lunch', 'dinner']);
  });

  it('leaves an hour for lunch where there is no eatery', () => {
    const { days } = buildLisbonDay((places) =>
      places.filter(({ category }) => category !== 'food'),
    );

    const middaySteps = listSteps(days).filter(({ startMinute }) => startMinute <= 15 * 60);
    expect(middaySteps.map(({ waitMinutes }) => waitMinutes)).toContain(60);
  });

  it('holds more sights at a faster pace', () => {
    const days = paceSchema.options.flatMap((pace) => buildTrip('lisbon', 1, { pace }).days);

    expect(days.map(({ stops }) => listSights(stops).length)).toEqual([4, 6, 8]);
  });

  it('takes transit for legs over 2 km', () => {
    const legs = listSteps(buildTrip('lisbon', 3).days).flatMap(({ leg }) => leg ?? []);

    const longLegs = legs.filter(({ distanceM }) => distanceM > 2000);
    expect(uniq(longLegs.map(({ travelMode }) => travelMode))).toEqual(['transit']);
  });

  it('fills with imported places that have no rating, hours or district', () => {
    const unknownFields = {
      rating: null,
      openingIntervals: null,
      district: null,
      interests: [],
      isTopSight: false,
    };
    const { days } = buildLisbonDay((places) =>
      places.map((place) => ({ ...place, ...unknownFields })),
    );

    expect(days.flatMap(({ stops }) => listSights(stops))).toHaveLength(6);
  });
});

describe('preferences', () => {
  it.each<PreferenceCase>([
    [{ interests: ['museums'] }, ({ category }) => category === 'museum'],
    [{ rankedPlaceIds: ['lisbon/fado-museum'] }, ({ id }) => id === 'lisbon/fado-museum'],
    [{ requiredPlaceIds: ['lisbon/estufa-fria'] }, ({ id }) => id === 'lisbon/estufa-fria'],
    [{ requiredPlaceIds: ['sintra/pena-palace'] }, ({ id }) => id === 'sintra/pena-palace'],
    [{ isRainy: true }, ({ isIndoor }) => isIndoor === true],
  ])('%j adds matching places', (preferences, isMatch) => {
    const matches = listPlaces(buildTrip('lisbon', 2, preferences).days).filter(isMatch);

    expect(matches.length).toBeGreaterThan(
      listPlaces(buildTrip('lisbon', 2).days).filter(isMatch).length,
    );
  });

  it.each<PreferenceCase>([
    [{ excludedInterests: ['museums'] }, ({ category }) => category === 'museum'],
    [{ excludedPlaceIds: [MONASTERY_ID] }, ({ id }) => id === MONASTERY_ID],
    [{ hasChildren: true }, ({ isChildFriendly }) => !isChildFriendly],
    [{ isLowBudget: true }, ({ category, priceLevel }) => category === 'food' && priceLevel === 3],
  ])('%j leaves out matching places', (preferences, isMatch) => {
    expect(listPlaces(buildTrip('lisbon', 5, preferences).days).filter(isMatch)).toEqual([]);
  });

  it('keeps top sights beside a stated interest', () => {
    const places = listPlaces(buildTrip('lisbon', 2, { interests: ['museums'] }).days);

    expect(places.filter(({ isTopSight }) => isTopSight).length).toBeGreaterThanOrEqual(5);
  });

  it('opens a museum trip with a museum', () => {
    const [firstPlace] = listPlaces(buildTrip('lisbon', 2, { interests: ['museums'] }).days);

    expect(firstPlace?.category).toBe('museum');
  });

  it('starts 90 minutes after the arrival', () => {
    expect(buildTrip('lisbon', 2, { arrivalTime: '14:00' }).days[0]?.startTime).toMatch(
      /^(15:[3-5]|16:)/,
    );
  });

  it('ends 150 minutes before the departure', () => {
    const steps = listSteps(buildTrip('lisbon', 2, { departureTime: '16:00' }).days);

    expect(steps.at(-1)?.endMinute).toBeLessThanOrEqual(13.5 * 60);
  });

  it('keeps three hours near the origin', () => {
    const origin = { lat: 38.697, lng: -9.205 };
    const { days } = buildTrip('lisbon', 1, { origin, dayStartTime: '14:00', dayEndTime: '17:00' });

    expect(uniq(listPlaces(days).map((place) => computeDistanceM(origin, place) < 1500))).toEqual([
      true,
    ]);
  });
});

describe('a trip', () => {
  it('is the same for the same input', () => {
    expect(buildTrip('lisbon', 3)).toEqual(buildTrip('lisbon', 3));
  });

  it('repeats no place', () => {
    const placeIds = listPlaceIds(buildTrip('lisbon', 7).days);

    expect(placeIds).toEqual(uniq(placeIds));
  });

  it.each([
    [3, []],
    [4, ['sintra']],
  ])('of %i days has the day trips %j', (dayCount, expectedIds) => {
    const dayTrips = buildTrip('lisbon', dayCount).days.filter(({ isDayTrip }) => isDayTrip);

    expect(dayTrips.map(({ destinationId }) => destinationId)).toEqual(expectedIds);
  });

  it('visits its destinations in order', () => {
    const stays = [
      { destinationId: 'sintra', dayCount: 1 },
      { destinationId: 'lisbon', dayCount: 2 },
    ];

    const { days } = buildItinerary({ stays, destinations, preferences: {} });

    expect(days.map(({ destinationId }) => destinationId)).toEqual(['sintra', 'lisbon', 'lisbon']);
  });

  it('makes a single day in a nearby destination a day trip', () => {
    const stays = [
      { destinationId: 'lisbon', dayCount: 2 },
      { destinationId: 'sintra', dayCount: 1 },
    ];

    const { days } = buildItinerary({ stays, destinations, preferences: {} });

    expect(days.map(({ isDayTrip }) => isDayTrip)).toEqual([false, false, true]);
  });

  it.each([
    [true, 7],
    [false, 6],
  ])(
    'with isFlexible %s has %i of the 7 days of which Sintra cannot fill its share',
    (isFlexible, expectedDayCount) => {
      const stays = [
        { destinationId: 'sintra', dayCount: 4, isFlexible },
        { destinationId: 'lisbon', dayCount: 3, isFlexible },
      ];

      expect(buildItinerary({ stays, destinations, preferences: {} }).days).toHaveLength(
        expectedDayCount,
      );
    },
  );

  it('reports fewer days when the places run out', () => {
    const { days, notices } = buildTrip('sintra', 10);

    expect(notices).toContainEqual({
      type: 'fewerDays',
      destinationId: 'sintra',
      requestedDayCount: 10,
      dayCount: days.length,
    });
  });

  it('has no days without candidates', () => {
    expect(buildLisbonDay(() => []).days).toEqual([]);
  });

  it('keeps the empty day of a late arrival', () => {
    expect(buildTrip('lisbon', 2, { arrivalTime: '23:00' }).notices).toContainEqual({
      type: 'emptyDay',
      dayNumber: 1,
    });
  });

  it.each([
    ['closed', MONASTERY_ID, { startDate: MONDAY }],
    ['noTime', MONASTERY_ID, { dayStartTime: '17:00' }],
    ['tooFar', 'rome/colosseum', {}],
  ])('reports the cause %s for a required place', (cause, placeId, preferences) => {
    const { notices } = buildTrip('lisbon', 1, { ...preferences, requiredPlaceIds: [placeId] });

    expect(notices).toContainEqual({ type: 'placeNotScheduled', placeId, cause });
  });
});
