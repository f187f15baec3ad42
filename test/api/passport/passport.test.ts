import type { BadgeCode, VisitResult } from '@wayfinch/common';
import { subDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { createSharedPlan } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import {
  getPassport,
  getPlaceByName,
  listDestinationPlaces,
  recordDailyVisits,
  recordVisit,
} from './visitTestHelpers.ts';

const NOW = new Date(TEST_START_TIME);

const server = await setUpTestServer();
const lisbonPlaces = await listDestinationPlaces(server, 'lisbon');
const castle = await getPlaceByName(server, 'São Jorge Castle');
const cathedral = await getPlaceByName(server, 'Lisbon Cathedral');
const eiffelTower = await getPlaceByName(server, 'Eiffel Tower');

let user: TestUser;
beforeEach(async () => {
  user = await createUser(server);
});

describe('badges', async () => {
  const placesByDestination = await Promise.all(
    ['lisbon', 'porto', 'paris', 'rome', 'tokyo', 'sydney', 'seoul'].map((destinationId) =>
      listDestinationPlaces(server, destinationId),
    ),
  );
  const onePlacePerCity = placesByDestination.flatMap((places) => places.slice(0, 1));
  const museums = lisbonPlaces.filter((place) => place.category === 'museum');

  function listEarningVisitNumbers(visits: VisitResult[], code: BadgeCode): number[] {
    return visits.flatMap((visit, index) =>
      visit.newBadges.some((badge) => badge.code === code) ? [index + 1] : [],
    );
  }

  it.each([
    ['firstStamp', 1, lisbonPlaces.slice(0, 2)],
    ['explorer', 10, lisbonPlaces.slice(0, 11)],
    ['globetrotter', 6, onePlacePerCity],
    ['museums', 6, [castle, ...museums].slice(0, 7)],
    ['city', 15, lisbonPlaces.slice(0, 16)],
  ] as const)('%s is earned by visit %i', async (code, expectedVisitNumber, places) => {
    const visits = await recordDailyVisits(user, places);

    expect(listEarningVisitNumbers(visits, code)).toEqual([expectedVisitNumber]);
  });

  it.each([
    {
      code: 'firstStamp',
      currentCount: 1,
      targetCount: 1,
      earnedAt: subDays(NOW, 4).toISOString(),
    },
    { code: 'explorer', currentCount: 3, targetCount: 10, earnedAt: null },
    { code: 'globetrotter', currentCount: 2, targetCount: 5, earnedAt: null },
    { code: 'city', city: 'Lisbon', currentCount: 2, targetCount: 15, earnedAt: null },
  ])('$code shows its progress in the passport', async (expectedBadge) => {
    await recordDailyVisits(user, [castle, cathedral, castle, eiffelTower]);

    expect((await getPassport(user)).badges).toContainEqual({ city: null, ...expectedBadge });
  });
});

describe('GET /passport', () => {
  it('is empty for a new account', async () => {
    await recordVisit(user, castle);

    expect(await getPassport(await createUser(server))).toMatchObject({
      xp: 0,
      level: 1,
      stamps: [],
    });
  });

  it('has no stamp from the visit of another member to a shared stop', async () => {
    const { owner, editor } = await createSharedPlan(server);

    await recordVisit(editor, await getPlaceByName(server, 'Belém Tower'));

    expect((await getPassport(owner)).stamps).toEqual([]);
  });

  it('lists one stamp per place, newest first', async () => {
    await recordDailyVisits(user, [castle, eiffelTower, castle]);

    expect((await getPassport(user)).stamps).toMatchObject([
      { name: 'Eiffel Tower', countryCode: 'FR' },
      { name: 'São Jorge Castle', countryCode: 'PT' },
    ]);
  });
});
