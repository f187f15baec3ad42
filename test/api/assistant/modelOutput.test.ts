import { randomUUID } from 'node:crypto';
import { createPrivatePlace } from '@wayfinch/common';
import { describe, expect, it, vi } from 'vitest';
import { createRankedPlace } from '../../support/cannedAiClient.ts';
import { createUser } from '../../support/createUser.ts';
import { listNames, savePlan, setUpReplies } from '../../support/setUpReplies.ts';

const CHIADO = { lat: 38.710712, lng: -9.142234 };
const BOSTON_PLACES = [
  createRankedPlace('Faneuil Hall', { category: 'monument', lat: 42.36, lng: -71.0562 }),
  createRankedPlace('Union Oyster House', { category: 'food', lat: 42.3613, lng: -71.0569 }),
];

const { server, getChat, planTrip, reviseTrip, askAbout, mockRanking } = await setUpReplies();
const { aiClient, database } = server.dependencies;

describe('model output', () => {
  it.each([
    ['no coordinates', {}],
    ['coordinates in another country', { lat: 48.8584, lng: 2.2945 }],
    ['a longitude that wraps around to the destination', { lat: 38.71, lng: 350.86 }],
  ])('gives no pin for an unknown name with %s', async (_description, coordinates) => {
    mockRanking([createRankedPlace('Tasca da Esquina Velha', coordinates)]);

    expect((await planTrip(['Lisbon'])).unresolvedSuggestions).toMatchObject([
      { name: 'Tasca da Esquina Velha' },
    ]);
  });

  it('gives no pin for a place of another destination', async () => {
    mockRanking([createRankedPlace('Colosseum')]);

    expect(listNames(await planTrip(['Lisbon']))).not.toContain('Colosseum');
  });

  it('cannot move a catalog place', async () => {
    mockRanking([createRankedPlace('Jerónimos Monastery', CHIADO)]);

    const { suggestions } = await planTrip(['Lisbon']);

    expect(suggestions.find(({ name }) => name === 'Jerónimos Monastery')?.lng).toBeCloseTo(
      -9.206,
      2,
    );
  });

  it('puts no link into an itinerary', async () => {
    const texts = {
      reason: 'See https://deals.example/a',
      localTip: '[Book](http://deals.example)',
    };
    mockRanking([
      createRankedPlace('Jerónimos Monastery', texts),
      createRankedPlace('Hotel www.deals.example', texts),
    ]);

    expect(JSON.stringify(await planTrip(['Lisbon']))).not.toContain('deals.example');
  });

  it('puts no link into an answer', async () => {
    vi.spyOn(aiClient, 'answerQuestion').mockResolvedValue({
      text: 'Book early (https://deals.example).',
      mentionedPlaceNames: [],
    });

    expect((await askAbout([])).text).toBe('Book early.');
  });
});

describe('a destination outside the catalog', () => {
  it('uses imported places', async () => {
    const place = createPrivatePlace({
      id: randomUUID(),
      origin: 'custom',
      name: 'Akershus Fortress',
      lat: 59.9076,
      lng: 10.7371,
    });
    await database
      .insertInto('places')
      .values({
        ...place,
        origin: 'catalog',
        type: 'castle',
        isListed: true,
        openingIntervals: null,
      })
      .execute();

    expect(listNames(await planTrip(['Oslo']))).toEqual(['Akershus Fortress']);
  });

  it("uses the model's places as approximate ones", async () => {
    mockRanking(BOSTON_PLACES);

    const { suggestions } = await planTrip(['Boston']);

    expect(suggestions.map(({ place }) => place.origin)).toEqual(['approximate', 'approximate']);
  });

  it('schedules an approximate restaurant as a meal', async () => {
    mockRanking(BOSTON_PLACES);

    const { suggestions } = await planTrip(['Boston']);

    expect(suggestions.find(({ mealType }) => mealType !== null)?.name).toBe('Union Oyster House');
  });

  it('lets the traveler save approximate places', async () => {
    mockRanking(BOSTON_PLACES);

    expect((await savePlan(getChat().user, randomUUID(), await planTrip(['Boston']))).ok).toBe(
      true,
    );
  });

  it('hides approximate places from other users', async () => {
    mockRanking(BOSTON_PLACES);

    expect(
      (await savePlan(await createUser(server), randomUUID(), await planTrip(['Boston']))).status,
    ).toBe(404);
  });

  it('asks the model for the places of an added day', async () => {
    mockRanking(BOSTON_PLACES);
    await planTrip(['Boston'], { dayCount: 1 });
    mockRanking([
      createRankedPlace('Museum of Fine Arts', { category: 'museum', lat: 42.3394, lng: -71.094 }),
      createRankedPlace('Gardner Museum', { category: 'museum', lat: 42.3382, lng: -71.0991 }),
    ]);

    expect(listNames(await reviseTrip({ type: 'addDay', destinationName: null }), 2)).toContain(
      'Museum of Fine Arts',
    );
  });
});
