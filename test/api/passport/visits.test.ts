import { randomUUID } from 'node:crypto';
import { insertPrivatePlaces } from '@wayfinch/backend/src/models/place.model.ts';
import {
  createPageSchema,
  passportSchema,
  visitResultSchema,
  visitSchema,
  type BadgeCode,
  type LocationSample,
  type Passport,
  type VisitRequest,
  type VisitResult,
} from '@wayfinch/common';
import { createVisitRequest } from '@wayfinch/dev-api/src/demoData/recordDemoTrip.ts';
import { addSeconds, subDays, subSeconds } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import {
  getPlaceByName,
  listDestinationPlaces,
  recordDailyVisits,
  recordVisit,
  sendVisit,
} from './visitTestHelpers.ts';

const NOW = new Date(TEST_START_TIME);
const METERS_PER_LAT_DEGREE = 111_195;

const server = await setUpTestServer();
const lisbonPlaces = await listDestinationPlaces(server, 'lisbon');
const castle = await getPlaceByName(server, 'São Jorge Castle');
const cathedral = await getPlaceByName(server, 'Lisbon Cathedral');
const belemTower = await getPlaceByName(server, 'Belém Tower');
const eiffelTower = await getPlaceByName(server, 'Eiffel Tower');
const operaHouse = await getPlaceByName(server, 'Sydney Opera House');

let user: TestUser;
beforeEach(async () => {
  user = await createUser(server);
});

async function getPassport({ api }: TestUser = user): Promise<Passport> {
  return passportSchema.parse((await api.get('/passport')).body);
}

function createCastleRequest(lastSampleFields: Partial<LocationSample> = {}): VisitRequest {
  const request = createVisitRequest(castle, NOW);
  const samples = request.samples.map((sample, index) =>
    index === 0 ? sample : { ...sample, ...lastSampleFields },
  );
  return { ...request, samples };
}

function getLatNorthOfCastle(distanceM: number): number {
  return castle.lat + distanceM / METERS_PER_LAT_DEGREE;
}

describe('XP', () => {
  it.each([
    ['the first visit', [], castle, 50, 200],
    ['a new place in a visited country', [cathedral], castle, 50, 0],
    ['the first place in another country', [castle], eiffelTower, 50, 200],
    ['a repeat visit', [castle], castle, 0, 0],
  ])('is awarded for %s', async (_title, earlierPlaces, place, firstVisitXp, newCountryXp) => {
    await recordDailyVisits(user, earlierPlaces);

    const visit = await recordVisit(user, place);

    expect(visit).toMatchObject({
      firstVisitXp,
      newCountryXp,
      xpAwarded: firstVisitXp + newCountryXp,
    });
  });

  it('reports a new level at each threshold', async () => {
    const visits = await recordDailyVisits(user, lisbonPlaces.slice(0, 14));

    const levelChanges = visits.flatMap(({ newLevel }, index) =>
      newLevel ? [{ stampCount: index + 1, newLevel }] : [],
    );

    expect(levelChanges).toEqual([
      { stampCount: 1, newLevel: 2 },
      { stampCount: 4, newLevel: 3 },
      { stampCount: 14, newLevel: 4 },
    ]);
  });

  it('appears in the current user', async () => {
    await recordVisit(user, castle);

    expect((await user.api.get('/me')).body).toMatchObject({ xp: 250, level: 2 });
  });
});

describe('a repeated request', () => {
  it('returns the stored result', async () => {
    const request = createCastleRequest();
    const firstResponse = await user.api.post('/visits').send(request).expect(200);
    await recordVisit(user, cathedral);

    const replayResponse = await user.api.post('/visits').send(request);

    expect(replayResponse.body).toEqual(firstResponse.body);
  });

  it('awards once when sent in parallel', async () => {
    const request = createCastleRequest();

    await Promise.all(
      Array.from({ length: 20 }, () => user.api.post('/visits').send(request).expect(200)),
    );

    expect((await getPassport()).xp).toBe(250);
  });

  it('awards once when sent in parallel with different ids', async () => {
    const visits = await Promise.all(Array.from({ length: 20 }, () => recordVisit(user, castle)));

    expect(visits.filter((visit) => visit.xpAwarded > 0)).toHaveLength(1);
  });

  it("does not return another user's visit with the same id", async () => {
    const { id } = await recordVisit(await createUser(server), cathedral);

    const response = await user.api.post('/visits').send({ ...createCastleRequest(), id });

    expect(visitResultSchema.parse(response.body).placeId).toBe(castle.id);
  });
});

describe('parallel visits to different places', () => {
  function recordParallelVisits(): Promise<VisitResult[]> {
    const places = lisbonPlaces.slice(0, 12);
    return Promise.all(places.map((place, index) => recordVisit(user, place, subDays(NOW, index))));
  }

  it('award the new country once', async () => {
    await recordParallelVisits();

    expect((await getPassport()).xp).toBe(12 * 50 + 200);
  });

  it('award a badge once', async () => {
    const newBadges = (await recordParallelVisits()).flatMap((visit) => visit.newBadges);

    expect(newBadges.filter((badge) => badge.code === 'explorer')).toHaveLength(1);
  });
});

describe('the samples of a visit', () => {
  it.each([
    ['20 s', {}, undefined],
    ['19 s', { recordedAt: subSeconds(NOW, 1).toISOString() }, 'VISIT_NOT_CONFIRMED'],
    ['50 m accuracy', { accuracyM: 50 }, undefined],
    ['51 m accuracy', { accuracyM: 51 }, 'VISIT_NOT_CONFIRMED'],
    ['119 m away', { lat: getLatNorthOfCastle(119) }, undefined],
    ['121 m away', { lat: getLatNorthOfCastle(121) }, 'VISIT_NOT_CONFIRMED'],
    ['mocked', { isMocked: true }, 'VISIT_NOT_CONFIRMED'],
    ['in year 1', { recordedAt: '0001-01-01T00:00:00Z' }, 'VISIT_TIME_INVALID'],
    ['undated', { recordedAt: 'now' }, 'INVALID_REQUEST'],
  ])('are checked: %s', async (_title, sampleFields, expectedErrorCode) => {
    const response = await user.api.post('/visits').send(createCastleRequest(sampleFields));

    expect(getErrorCode(response)).toBe(expectedErrorCode);
  });

  it('are checked against the radius that was set when they were recorded', async () => {
    const request = {
      ...createCastleRequest({ lat: getLatNorthOfCastle(250) }),
      alertRadiusM: 300,
    };

    expect((await user.api.post('/visits').send(request)).status).toBe(200);
  });

  it('are refused with a future timestamp', async () => {
    const response = await sendVisit(user, castle, addSeconds(NOW, 121)).expect(422);

    expect(getErrorCode(response)).toBe('VISIT_TIME_INVALID');
  });

  it('take the time of the server when the device clock is slightly ahead', async () => {
    const visit = await recordVisit(user, castle, addSeconds(NOW, 120));

    expect(visit.visitedAt).toBe(TEST_START_TIME);
  });
});

describe('travel from the previous visit', () => {
  it.each([
    ['a neighboring place at the same time', cathedral, 0, undefined],
    ['8 km in 30 seconds', belemTower, 30, 'IMPOSSIBLE_TRAVEL'],
    ['8 km in 10 minutes', belemTower, 600, undefined],
    ['Paris in 1 hour', eiffelTower, 3600, 'IMPOSSIBLE_TRAVEL'],
    ['Paris in 3 hours', eiffelTower, 3 * 3600, undefined],
    ['Sydney in 12 hours', operaHouse, 12 * 3600, 'IMPOSSIBLE_TRAVEL'],
    ['Sydney in 23 hours', operaHouse, 23 * 3600, undefined],
  ])('is checked: %s', async (_title, place, elapsedS, expectedErrorCode) => {
    await recordVisit(user, castle, subSeconds(NOW, elapsedS));

    expect(getErrorCode(await sendVisit(user, place))).toBe(expectedErrorCode);
  });

  it.each([
    [600, 'IMPOSSIBLE_TRAVEL'],
    [6 * 3600, undefined],
  ])('is checked for a late visit %i s before a stored one', async (ageS, expectedErrorCode) => {
    await recordVisit(user, eiffelTower);

    const response = await sendVisit(user, castle, subSeconds(NOW, ageS));

    expect(getErrorCode(response)).toBe(expectedErrorCode);
  });

  it('is checked between parallel requests', async () => {
    await Promise.all([castle, eiffelTower, operaHouse].map((place) => sendVisit(user, place)));

    expect((await getPassport()).stamps).toHaveLength(1);
  });
});

describe('the place of a visit', () => {
  it('is not found when it does not exist', async () => {
    expect((await sendVisit(user, { ...castle, id: randomUUID() })).status).toBe(404);
  });

  it.each(['custom', 'approximate'] as const)('is not found when it is %s', async (origin) => {
    const privatePlace = { ...castle, id: randomUUID(), origin, destinationId: null };
    await insertPrivatePlaces(server.dependencies.database, [privatePlace]);

    expect((await sendVisit(user, privatePlace)).status).toBe(404);
  });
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

    expect((await getPassport()).badges).toContainEqual({ city: null, ...expectedBadge });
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

  it('lists one stamp per place, newest first', async () => {
    await recordDailyVisits(user, [castle, eiffelTower, castle]);

    expect((await getPassport()).stamps).toMatchObject([
      { name: 'Eiffel Tower', countryCode: 'FR' },
      { name: 'São Jorge Castle', countryCode: 'PT' },
    ]);
  });
});

describe('GET /visits', () => {
  it('pages through the visits, newest first', async () => {
    const pageSchema = createPageSchema(visitSchema);
    await recordDailyVisits(user, [castle, eiffelTower, cathedral]);

    const firstPage = pageSchema.parse((await user.api.get('/visits?limit=2')).body);
    const lastPage = pageSchema.parse(
      (await user.api.get(`/visits?cursor=${firstPage.nextCursor}`)).body,
    );

    const placeIds = [...firstPage.items, ...lastPage.items].map((visit) => visit.placeId);
    expect(placeIds).toEqual([cathedral.id, eiffelTower.id, castle.id]);
  });
});
