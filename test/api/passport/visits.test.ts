import {
  createPageSchema,
  visitResultSchema,
  visitSchema,
  type VisitResult,
} from '@wayfinch/common';
import { createVisitRequest } from '@wayfinch/dev-api/src/demoData/recordDemoTrip.ts';
import { subDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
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
    const request = createVisitRequest(castle, NOW);
    const firstResponse = await user.api.post('/visits').send(request).expect(200);
    await recordVisit(user, cathedral);

    const replayResponse = await user.api.post('/visits').send(request);

    expect(replayResponse.body).toEqual(firstResponse.body);
  });

  it('awards once when sent in parallel', async () => {
    const request = createVisitRequest(castle, NOW);

    await Promise.all(
      Array.from({ length: 20 }, () => user.api.post('/visits').send(request).expect(200)),
    );

    expect((await getPassport(user)).xp).toBe(250);
  });

  it('awards once when sent in parallel with different ids', async () => {
    const visits = await Promise.all(Array.from({ length: 20 }, () => recordVisit(user, castle)));

    expect(visits.filter((visit) => visit.xpAwarded > 0)).toHaveLength(1);
  });

  it("does not return another user's visit with the same id", async () => {
    const { id } = await recordVisit(await createUser(server), cathedral);

    const response = await user.api
      .post('/visits')
      .send({ ...createVisitRequest(castle, NOW), id });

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

    expect((await getPassport(user)).xp).toBe(12 * 50 + 200);
  });

  it('award a badge once', async () => {
    const newBadges = (await recordParallelVisits()).flatMap((visit) => visit.newBadges);

    expect(newBadges.filter((badge) => badge.code === 'explorer')).toHaveLength(1);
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
