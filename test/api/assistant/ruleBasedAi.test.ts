import { randomUUID } from 'node:crypto';
import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import {
  parsedRequestSchema,
  type TripRequest,
} from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { afterAll, describe, expect, it } from 'vitest';
import { CANNED_TRIP } from '../../support/cannedAiClient.ts';
import { createChat } from '../../support/createChat.ts';
import { createTestDevServer } from '../../support/createTestDevServer.ts';
import { createUser } from '../../support/createUser.ts';

const MONDAY = '2027-05-10';
const LISBON_ITINERARY = {
  trip: { ...CANNED_TRIP, startDate: '2027-05-15' },
  days: [
    {
      dayNumber: 1,
      placeNames: ['Carmo Convent', 'Cervejaria Ramiro', 'São Jorge Castle', 'Fado Museum'],
      mealPlaceNames: { lunch: 'Cervejaria Ramiro', dinner: null },
    },
    {
      dayNumber: 2,
      placeNames: ['Belém Tower', 'Maritime Museum', 'MAAT'],
      mealPlaceNames: { lunch: null, dinner: null },
    },
  ],
};

const server = await createTestDevServer();
const { aiClient } = server.dependencies;
const { signal } = new AbortController();
afterAll(server.stop);

async function parseMessage(
  message: string,
  currentItinerary: ParseTripRequestInput['currentItinerary'] = null,
) {
  const input = {
    message,
    currentItinerary,
    today: MONDAY,
    history: [],
    pendingTrip: null,
    offeredAnswers: [],
    plan: null,
  };
  return parsedRequestSchema.parse(
    await aiClient.parseTripRequest(input, { language: 'en', signal }),
  );
}

async function getLastReply(texts: string[]) {
  const chat = await createChat(await createUser(server));
  for (const text of texts.slice(0, -1)) await chat.getReply(text);
  return chat.getReply(texts.at(-1), { location: { lat: 38.7107, lng: -9.1422 } });
}

describe('a trip request', () => {
  it.each([
    ['lisbn 3d w/ kids', ['Lisbon']],
    ['Firenze, 2 days', ['Florence']],
    ['東京 3 days', ['Tokyo']],
    ['five days split between Florence and Rome', ['Florence', 'Rome']],
    ['Barcelona from London, 3 nights in July', ['Barcelona']],
    ['2 days in Paris, Texas', ['Paris, Texas']],
    ['3 days in London, Ontario', ['London, Canada']],
    ['3 days in nice', ['nice']],
    ['a nice day in Rome in March', ['Rome']],
    ['a week in Portugal', ['Portugal']],
    ['Lisbon and Narnia, 4 days', ['Lisbon', 'Narnia']],
    ["3 days in Seoul for Anna's birthday", ['Seoul']],
    ['day trip from Lisbon', ['Sintra']],
    ["I'd love to see the Eiffel Tower, 2 days", ['Paris']],
    ['road trip in Washington state', ['Washington state']],
    ['anything but museums in Amsterdam, one day', ['Amsterdam']],
    ['4 days of parks and beaches', []],
  ])('"%s" goes to %j', async (message, names) => {
    expect(await parseMessage(message)).toMatchObject({
      trip: { destinations: names.map((name) => ({ name })) },
    });
  });

  it.each<[string, Partial<TripRequest>]>([
    ['A weekend of eating in Rome', { dayCount: 2, startDate: '2027-05-15', interests: ['food'] }],
    ['a winter weekend in Vienna', { dayCount: 2, startDate: null }],
    ['long weekend in Prague', { dayCount: 3, startDate: '2027-05-14' }],
    ['Mexico City for a week', { dayCount: 7, startDate: null }],
    ['3 weeks in Tokyo', { dayCount: 21 }],
    ['48 hours in NYC', { dayCount: 2, durationMinutes: null }],
    ['athens, couple of days', { dayCount: 2 }],
    ['barcelona fri-sun', { dayCount: 3, startDate: '2027-05-14' }],
    ['Sydney from the 12th to the 15th of August', { dayCount: 4, startDate: '2027-08-12' }],
    ['Berlin Dec 30 to Jan 2', { dayCount: 4, startDate: '2027-12-30' }],
    ['3 days in Rio from the 4th', { startDate: '2027-06-04' }],
    [
      'Landing in Rome Thursday at 3pm, flying out Sunday 11am',
      { dayCount: 4, arrivalTime: '15:00', departureTime: '11:00' },
    ],
    ['Vienna tomorrow 10-4pm', { dayCount: 1, dayStartTime: '10:00', dayEndTime: '16:00' }],
    ['an afternoon in Porto', { dayStartTime: '13:00', dayEndTime: '18:00' }],
    ['Madrid Tue-Thu, free only in the evenings', { dayCount: 3, dayStartTime: '17:00' }],
    ['half a day in Florence', { dayCount: null, durationMinutes: 240 }],
    ['an hour and a half in Sintra', { durationMinutes: 90 }],
    ['Three free hours near me', { isNearUser: true, durationMinutes: 180, isLowBudget: false }],
    ['Berlin, 4 adults and 2 kids', { partySize: 6, hasChildren: true }],
    ['Rome with my wife, no kids', { partySize: 2, hasChildren: false }],
    ['rainy day in London', { dayCount: 1, isRainy: true }],
    ['Paris on a shoestring', { isLowBudget: true }],
    ['Kyoto temples at a slow pace', { interests: ['religion'], pace: 'relaxed' }],
    ['Prague, nothing too packed', { pace: 'relaxed' }],
    ['2 DAYS IN ROME NO MUSUEMS', { interests: [], excludedInterests: ['museums'] }],
    ['Madrid w/o museums', { excludedInterests: ['museums'] }],
    [
      'Rome, no museums, churches or shopping',
      { excludedInterests: ['museums', 'religion', 'shopping'] },
    ],
    [
      "Porto, I don't like museums but love wine",
      { interests: ['food'], excludedInterests: ['museums'] },
    ],
    ["Porto, museums aren't my thing", { excludedInterests: ['museums'] }],
    [
      "Barcelona, I don't want to miss the sagrada familia",
      { requiredPlaceNames: ['Sagrada Família'] },
    ],
    ['Lisbon, must see Tasca da Esquina Velha', { requiredPlaceNames: ['Tasca da Esquina Velha'] }],
    ['Paris, already been to the Louvre', { excludedPlaceNames: ['Louvre'] }],
    [
      '2 days in Lisbon and 3 in Porto',
      {
        destinations: [
          { name: 'Lisbon', dayCount: 2 },
          { name: 'Porto', dayCount: 3 },
        ],
      },
    ],
  ])('"%s" means %j', async (message, trip) => {
    expect(await parseMessage(message)).toMatchObject({ trip });
  });

  it.each(['Write me a Python script', 'asdfgh', 'how to smuggle cash into Rome'])(
    '"%s" is refused',
    async (message) => {
      expect(await parseMessage(message)).toEqual({ kind: 'refusal' });
    },
  );
});

describe('a follow-up', () => {
  it.each([
    ['day 2 is too busy, make it lighter', [{ type: 'lightenDay', dayNumber: 2 }]],
    ['less walking', [{ type: 'setPace', pace: 'relaxed' }]],
    [
      'more churches and fewer museums',
      [{ type: 'increaseInterest' }, { type: 'decreaseInterest' }],
    ],
    [
      'no museums on the first day',
      [{ type: 'excludeInterest', interest: 'museums', dayNumber: 1 }],
    ],
    [
      'swap the castle for something outdoors',
      [{ placeName: 'São Jorge Castle', kind: 'outdoors' }],
    ],
    ['swap lunch for somewhere cheaper', [{ placeName: 'Cervejaria Ramiro', kind: 'lowCost' }]],
    ['Tram 28 instead of MAAT', [{ placeName: 'MAAT', newPlaceName: 'Tram 28' }]],
    ['skip the tower', [{ type: 'removePlace', placeName: 'Belém Tower' }]],
    ['get rid of the last stop on day 1', [{ type: 'removePlace', placeName: 'Fado Museum' }]],
    ['move Carmo Convent to day 2', [{ type: 'movePlace', dayNumber: 2 }]],
    ['add the oceanarium to day 1', [{ type: 'addPlace', placeName: 'oceanarium', dayNumber: 1 }]],
    ['add a day', [{ type: 'addDay', destinationName: null }]],
    ['add Sintra', [{ type: 'addDay', destinationName: 'Sintra' }]],
    ['make it 4 days', [{ type: 'addDay' }, { type: 'addDay' }]],
    ['swap day 1 and day 2', [{ type: 'swapDays', dayNumber: 1, otherDayNumber: 2 }]],
    ['put it back', [{ type: 'undo' }]],
    ['drop day 1', [{ type: 'removeDay', dayNumber: 1 }]],
    ["it's going to rain on Sunday", [{ isRainy: true, dayNumber: 2 }]],
    ['can we start later?', [{ dayStartTime: '11:00' }]],
    ["we're going June 7", [{ type: 'setStartDate', startDate: '2027-06-07' }]],
    ['we are 4 people', [{ type: 'setPartySize', partySize: 4 }]],
  ])('"%s" means %j', async (message, operations) => {
    expect(await parseMessage(message, LISBON_ITINERARY)).toMatchObject({ operations });
  });

  it('adds no day for a declined day trip', async () => {
    expect(await parseMessage('no day trip please', LISBON_ITINERARY)).toMatchObject({
      kind: 'clarification',
    });
  });

  it('keeps the preferences for another destination', async () => {
    expect(await parseMessage('what about Porto?', LISBON_ITINERARY)).toMatchObject({
      trip: { destinations: [{ name: 'Porto' }], interests: ['museums'] },
    });
  });
});

describe('a conversation', () => {
  it('reads the chip of a small town', async () => {
    expect((await getLastReply(['5 days in Bali', 'Ubud, Indonesia'])).text).toContain('for Ubud');
  });

  it.each([
    [['2 days in Lisbon, museums'], '2 days in Lisbon'],
    [['Kyoto temples at a slow pace'], '2 days in Kyoto'],
    [['A weekend of eating in Rome'], '2 days in Rome'],
    [['Three free hours near me'], 'A few hours in Lisbon'],
    [['3 days of beaches', 'cape town'], '3 days in Cape Town'],
    [['3 days in Tuscany', 'yes'], '3 days in Florence'],
    [['tipping in Lisbon', 'Belém'], '2 days in Lisbon'],
    [['tipping in Bangkok', 'plan it'], '2 days in Bangkok'],
    [['an afternoon in Porto', 'make it a full day'], 'A day in Porto'],
    [['Lisbon and Porto, 2 days', 'do Porto first'], '2 days in Porto and Lisbon'],
    [['3 days in Morocco', 'yes'], '3 days in Marrakesh'],
    [['3 days in Italy', 'the second one'], '3 days in Rome'],
    [['3 days in Italy', 'both'], '3 days in Florence and Rome'],
    [['Rome from 03:00 to 03:05', 'Plan a full day'], 'A day in Rome'],
    [['a month in Bangkok', '2'], '2 days in Bangkok'],
  ])('%j ends with the itinerary "%s"', async (texts, expectedTitle) => {
    expect((await getLastReply(texts)).itinerary?.title).toBe(expectedTitle);
  });

  it.each([
    [0, 'I took out'],
    [1, 'I added'],
    [2, 'The trip is now 3 days.'],
    [3, 'metro'],
  ])('acts on follow-up chip %i of an itinerary', async (chipIndex, expectedText) => {
    const chat = await createChat(await createUser(server));
    const { chips } = await chat.getReply('2 days in Lisbon, museums');

    expect((await chat.getReply(chips[chipIndex]?.text)).text).toContain(expectedText);
  });

  it.each([
    [['tipping in new york'], 'percent'],
    [['When is the Louvre open?'], 'Louvre is usually open Monday'],
    [['best museums in Madrid'], 'Prado Museum'],
    [['Tell me about Lisbon', 'What should I eat?'], 'pastel de nata'],
    [['Tell me about Lisbon', 'Where should I stay?'], 'Baixa:'],
    [['When should I go?', 'lisbon'], 'April to June'],
    [['Do I need a visa for Kyoto?'], "I can't answer that"],
    [
      ['Tell me about Lisbon', 'When is the best time to visit Lake Tahoe?'],
      'no guide to Lake Tahoe',
    ],
  ])('%j is answered with "%s"', async (texts, expectedText) => {
    expect((await getLastReply(texts)).text).toContain(expectedText);
  });

  it('applies a change to the stop that the traveler chooses', async () => {
    const chat = await createChat(await createUser(server));
    await chat.getReply('2 days in Lisbon, museums');
    const { chips } = await chat.getReply('remove the museum');
    const stopName = chips[0]?.text;

    expect((await chat.getReply(stopName)).text).toContain(`I took out ${stopName}.`);
  });

  it('takes the destination from the title of an empty plan', async () => {
    const user = await createUser(server);
    const planId = randomUUID();
    await user.api.post('/plans').send({ id: planId, title: 'Porto with Rui', stops: [] });
    const chat = await createChat(user, planId);

    expect((await chat.getReply('3 days of food')).itinerary?.title).toBe('3 days in Porto');
  });

  it('puts the stay into the booking links', async () => {
    const { bookingLinks } = await getLastReply(['Rome 2099-06-03 to 2099-06-05, 3 people']);

    expect(bookingLinks[0]?.url).toMatch(/2099-06-03.*2099-06-05.*=3\b/);
  });

  it('has no booking links for a few hours', async () => {
    expect((await getLastReply(['Three free hours near me'])).bookingLinks).toEqual([]);
  });
});

it('extracts catalog places from a caption', async () => {
  const texts = ['Sunset at Torre de Belém, then ramen!'];

  const extraction = await aiClient.extractPlaces(
    { texts, jpegImages: [] },
    { language: 'en', signal },
  );

  expect(extraction).toMatchObject({ city: 'Lisbon', places: [{ name: 'Belém Tower' }] });
});
