import { randomUUID } from 'node:crypto';
import type { RankedPlace } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import {
  EMPTY_TRIP_REQUEST,
  type ParsedRequest,
  type RequestedOperation,
  type TripRequest,
} from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { createPrivatePlace, type NewMessage, type Reply } from '@wayfinch/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { CANNED_TRIP, createRankedPlace } from '../../support/cannedAiClient.ts';
import { createChat, type TestChat } from '../../support/createChat.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const CHIADO = { lat: 38.710712, lng: -9.142234 };
const BOSTON_PLACES = [
  createRankedPlace('Faneuil Hall', { category: 'monument', lat: 42.36, lng: -71.0562 }),
  createRankedPlace('Union Oyster House', { category: 'food', lat: 42.3613, lng: -71.0569 }),
];

const server = await setUpTestServer();
const { aiClient, database } = server.dependencies;
let chat: TestChat;

beforeEach(async () => {
  chat = await createChat(await createUser(server));
});

function getReplyTo(request: ParsedRequest, fields?: Partial<NewMessage>): Promise<Reply> {
  vi.spyOn(aiClient, 'parseTripRequest').mockResolvedValueOnce(request);
  return chat.getReply('A message', fields);
}

function planTrip(destinationNames: string[], changes: Partial<TripRequest> = {}): Promise<Reply> {
  const destinations = destinationNames.map((name) => ({ name, dayCount: null }));
  return getReplyTo({ kind: 'itinerary', trip: { ...CANNED_TRIP, destinations, ...changes } });
}

function planNearby(fields?: Partial<NewMessage>): Promise<Reply> {
  return getReplyTo(
    { kind: 'itinerary', trip: { ...EMPTY_TRIP_REQUEST, isNearUser: true, durationMinutes: 180 } },
    fields,
  );
}

function reviseTrip(...operations: RequestedOperation[]): Promise<Reply> {
  return getReplyTo({ kind: 'revision', operations });
}

function askAbout(destinationNames: string[]): Promise<Reply> {
  return getReplyTo({
    kind: 'question',
    question: 'Where do I start?',
    destinationNames,
    isNearUser: false,
  });
}

function mockRanking(places: RankedPlace[]): void {
  vi.spyOn(aiClient, 'suggestPlaces').mockResolvedValue({ places });
}

function listNames({ suggestions }: Reply, dayNumber?: number): string[] {
  return suggestions
    .filter((suggestion) => suggestion.dayNumber === (dayNumber ?? suggestion.dayNumber))
    .map(({ name }) => name);
}

function listChipTexts({ chips }: Reply): string[] {
  return chips.map(({ text }) => text);
}

function savePlan(user: TestUser, planId: string, { suggestions }: Reply) {
  const stops = suggestions.map(({ placeId, dayNumber }) => ({
    id: randomUUID(),
    placeId,
    dayNumber,
  }));
  return user.api.post('/plans').send({ id: planId, title: 'Trip', stops });
}

describe('an itinerary reply', () => {
  it('has steps on each requested day', async () => {
    const { suggestions } = await planTrip(['Lisbon']);

    expect(new Set(suggestions.map(({ dayNumber }) => dayNumber))).toEqual(new Set([1, 2]));
  });

  it('shares the days between cities', async () => {
    const { suggestions } = await planTrip(['Lisboa', 'Porto'], { dayCount: 3 });

    expect(
      new Set(suggestions.map(({ dayNumber, place }) => `${dayNumber} ${place.destinationId}`)),
    ).toEqual(new Set(['1 lisbon', '2 lisbon', '3 porto']));
  });

  it('states the length that was built when the places run out', async () => {
    const { notices, itinerary } = await planTrip(['Banff'], { dayCount: 14 });

    expect(notices.join()).toContain(`planned ${itinerary?.days.length} days there instead of 14`);
  });

  it('opens with a theme for each day', async () => {
    const { text } = await planTrip(['Lisbon'], { interests: ['museums'] });

    expect(text).toMatch(/^Two days in Lisbon: museums around .+ first, then .+ around Belém\./);
  });

  it('spends a day in a required district', async () => {
    const reply = await planTrip(['Paris'], {
      dayCount: 1,
      interests: [],
      requiredPlaceNames: ['Montmartre'],
    });

    expect(reply.itinerary?.days[0]?.title).toContain('Montmartre');
  });

  it('offers no more food when no food stop is left', async () => {
    const reply = await planTrip(['Kyoto'], {
      requiredPlaceNames: ['Kagizen Yoshifusa', 'Nishiki Market'],
      dayCount: 5,
    });

    expect(listChipTexts(reply)).not.toContain('More food');
  });

  it.each<[string, string[], Partial<TripRequest>, string]>([
    ['an interest with no stop', ['Madrid'], { interests: ['beaches'] }, 'no stop for beaches'],
    ['a destination that was left out', ['Lisbon', 'Qwxzvy'], {}, "couldn't plan Qwxzvy"],
    ['a start date in the past', ['Lisbon'], { startDate: '2026-05-01' }, 'has passed'],
  ])('has a notice for %s', async (_description, names, changes, expectedText) => {
    expect((await planTrip(names, changes)).notices.join()).toContain(expectedText);
  });

  it('includes a must-see place given by its local name', async () => {
    expect(
      listNames(await planTrip(['Lisbon'], { requiredPlaceNames: ['Oceanário de Lisboa'] })),
    ).toContain('Lisbon Oceanarium');
  });

  it.each(['Mosteiro dos Jerónimos', 'Belém'])('leaves out what %s excludes', async (name) => {
    expect(listNames(await planTrip(['Lisbon'], { excludedPlaceNames: [name] }))).not.toContain(
      'Jerónimos Monastery',
    );
  });

  it("shows the model's reason", async () => {
    mockRanking([createRankedPlace('Jerónimos Monastery')]);

    const { suggestions } = await planTrip(['Lisbon']);

    expect(suggestions.find(({ name }) => name === 'Jerónimos Monastery')?.reason).toBe(
      'A canned reason',
    );
  });

  it("asks the model for the request's language", async () => {
    const suggestPlaces = vi.spyOn(aiClient, 'suggestPlaces');

    await chat.user.api
      .post(`${chat.path}/messages`)
      .set('Accept-Language', 'pt-BR')
      .send({ id: randomUUID(), text: 'Lisboa' });

    expect(suggestPlaces.mock.lastCall?.[1].language).toBe('pt');
  });
});

describe('a clarification', () => {
  it.each<[string, string[], Partial<TripRequest>, string]>([
    ['a missing destination', [], { interests: [] }, 'Lisbon'],
    ['an unknown destination', ['Qwxzvy'], {}, 'Lisbon'],
    ['an ambiguous destination', ['Springfield'], {}, 'Springfield, IL'],
    ['a name that only resembles a city', ['Chicagoo'], {}, 'Chicago, IL'],
    ['a country', ['Japan'], {}, 'Tokyo'],
    ['a city with no places', ['Boston'], {}, 'New York'],
    ['15 days', ['Lisbon'], { dayCount: 15 }, 'Plan 14 days'],
  ])('offers a chip for %s', async (_description, names, changes, expectedChipText) => {
    expect(listChipTexts(await planTrip(names, changes))).toContain(expectedChipText);
  });

  it('passes the incomplete request to the next model call', async () => {
    await planTrip([], { dayCount: 5 });
    const parseTripRequest = vi.spyOn(aiClient, 'parseTripRequest');

    await chat.getReply('Rome');

    expect(parseTripRequest.mock.lastCall?.[0].pendingTrip).toMatchObject({ dayCount: 5 });
  });
});

describe('"near me"', () => {
  it('asks for a missing location', async () => {
    expect((await planNearby()).kind).toBe('locationRequest');
  });

  it('starts within the hour of the local time', async () => {
    const { itinerary } = await planNearby({ location: CHIADO });

    expect(itinerary?.days[0]?.startTime).toMatch(/^10:/);
  });

  it('moves to the next day late at night', async () => {
    server.clock.setTime('2027-05-10T22:00:00Z');

    expect((await planNearby({ location: CHIADO })).itinerary?.startDate).toBe('2027-05-11');
  });

  it('does not store the location', async () => {
    await planNearby({ location: CHIADO });

    const turns = await database
      .selectFrom('threadTurns')
      .selectAll()
      .where('threadId', '=', chat.threadId)
      .execute();

    expect(JSON.stringify(turns)).not.toContain(String(CHIADO.lat));
  });
});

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

    expect((await savePlan(chat.user, randomUUID(), await planTrip(['Boston']))).ok).toBe(true);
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

describe('a revision', () => {
  it('keeps the days that it does not mention', async () => {
    const original = await planTrip(['Lisbon']);

    const revision = await reviseTrip({ type: 'lightenDay', dayNumber: 2 });

    expect(listNames(revision, 1)).toEqual(listNames(original, 1));
  });

  it('removes several days by the numbers that the traveler saw', async () => {
    const original = await planTrip(['Lisbon'], { dayCount: 3 });

    const revision = await reviseTrip(
      { type: 'removeDay', dayNumber: 1 },
      { type: 'removeDay', dayNumber: 2 },
    );

    expect(listNames(revision)).toEqual(listNames(original, 3));
  });

  it('says that it swapped two days', async () => {
    await planTrip(['Lisbon']);

    const { text } = await reviseTrip({ type: 'swapDays', dayNumber: 1, otherDayNumber: 2 });

    expect(text).toBe('I swapped days 1 and 2.');
  });

  it('removes every stop of a district', async () => {
    await planTrip(['Lisbon']);

    const { suggestions } = await reviseTrip({ type: 'removePlace', placeName: 'Alfama' });

    expect(suggestions.map(({ place }) => place.district)).not.toContain('Alfama');
  });

  it('restores the previous itinerary on undo', async () => {
    const original = await planTrip(['Lisbon']);
    await reviseTrip({ type: 'removeDay', dayNumber: 1 });

    expect(listNames(await reviseTrip({ type: 'undo' }))).toEqual(listNames(original));
  });

  it('explains that a new itinerary has nothing to undo', async () => {
    await planTrip(['Lisbon']);

    expect((await reviseTrip({ type: 'undo' })).text).toContain('no earlier version');
  });

  it('says what changed', async () => {
    await planTrip(['Lisbon']);

    const { text } = await reviseTrip({ type: 'removePlace', placeName: 'Jerónimos Monastery' });

    expect(text).toContain('I took out Jerónimos Monastery.');
  });

  it('builds on the last itinerary across a question', async () => {
    const original = await planTrip(['Lisbon']);
    await askAbout([]);

    const { itinerary } = await reviseTrip({ type: 'addDay', destinationName: null });

    expect(itinerary).toMatchObject({ title: '3 days in Lisbon', previousMessageId: original.id });
  });

  it('lists a place that an earlier revision removed among the previous stops', async () => {
    const original = await planTrip(['Lisbon']);
    await reviseTrip({ type: 'removePlace', placeName: 'Jerónimos Monastery' });

    const { itinerary } = await reviseTrip({ type: 'addDay', destinationName: 'Sintra' });

    expect(itinerary?.previousStops).toEqual(
      original.suggestions.map(({ placeId, dayNumber }) => ({ placeId, dayNumber })),
    );
  });

  it.each<[RequestedOperation, string]>([
    [{ type: 'lightenDay', dayNumber: 9 }, 'This trip has only 2 days.'],
    [{ type: 'addDay', destinationName: 'Qwxzvy' }, "I couldn't find “Qwxzvy” for this trip."],
    [
      { type: 'replacePlace', placeName: 'Jerónimos Monastery', newPlaceName: 'Qwxzvy' },
      "I couldn't find “Qwxzvy” for this trip.",
    ],
  ])('explains why %j changes nothing', async (operation, expectedText) => {
    await planTrip(['Lisbon']);

    expect((await reviseTrip(operation)).text).toBe(
      `${expectedText} I left the itinerary as it was.`,
    );
  });

  it('starts from the plan of the thread', async () => {
    const planId = randomUUID();
    const original = await planTrip(['Rome']);
    await savePlan(chat.user, planId, original);
    chat = await createChat(chat.user, planId);

    const revision = await reviseTrip({ type: 'addDay', destinationName: null });

    expect(listNames(revision, 2)).toEqual(listNames(original, 2));
  });

  it("does not read another user's plan", async () => {
    const planId = randomUUID();
    await savePlan(chat.user, planId, await planTrip(['Rome']));
    chat = await createChat(await createUser(server), planId);

    expect((await reviseTrip({ type: 'addDay', destinationName: null })).text).toContain(
      'no itinerary to change',
    );
  });
});

describe('an answer', () => {
  it('lists the places that it mentions', async () => {
    expect((await askAbout(['Lisbon'])).mentionedPlaces).toMatchObject([
      { place: { name: 'Belém Tower' } },
    ]);
  });

  it("is grounded in the facts of the thread's destination", async () => {
    await planTrip(['Kyoto']);
    const answerQuestion = vi.spyOn(aiClient, 'answerQuestion');

    await askAbout([]);

    expect(answerQuestion.mock.lastCall?.[0].destinations[0]?.guide?.facts.money).toContain('yen');
  });

  it("does not use the thread's facts for an unknown destination", async () => {
    await planTrip(['Kyoto']);
    const answerQuestion = vi.spyOn(aiClient, 'answerQuestion');

    await askAbout(['Qwxzvy']);

    expect(answerQuestion.mock.lastCall?.[0].destinations).toEqual([]);
  });
});
