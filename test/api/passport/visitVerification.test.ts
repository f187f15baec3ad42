import { randomUUID } from 'node:crypto';
import { insertPrivatePlaces } from '@wayfinch/backend/src/models/place.model.ts';
import type { LocationSample, VisitRequest } from '@wayfinch/common';
import { createVisitRequest } from '@wayfinch/dev-api/src/demoData/recordDemoTrip.ts';
import { addSeconds, subSeconds } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { getPassport, getPlaceByName, recordVisit, sendVisit } from './visitTestHelpers.ts';

const NOW = new Date(TEST_START_TIME);
const METERS_PER_LAT_DEGREE = 111_195;

const server = await setUpTestServer();
const castle = await getPlaceByName(server, 'São Jorge Castle');
const cathedral = await getPlaceByName(server, 'Lisbon Cathedral');
const belemTower = await getPlaceByName(server, 'Belém Tower');
const eiffelTower = await getPlaceByName(server, 'Eiffel Tower');
const operaHouse = await getPlaceByName(server, 'Sydney Opera House');

let user: TestUser;
beforeEach(async () => {
  user = await createUser(server);
});

function createCastleRequest(lastSampleFields: Partial<LocationSample>): VisitRequest {
  const request = createVisitRequest(castle, NOW);
  const samples = request.samples.map((sample, index) =>
    index === 0 ? sample : { ...sample, ...lastSampleFields },
  );
  return { ...request, samples };
}

function getLatNorthOfCastle(distanceM: number): number {
  return castle.lat + distanceM / METERS_PER_LAT_DEGREE;
}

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

    expect((await getPassport(user)).stamps).toHaveLength(1);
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
