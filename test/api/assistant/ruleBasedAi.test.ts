import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import {
  parsedRequestSchema,
  type TripRequest,
} from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { afterAll, describe, expect, it } from 'vitest';
import { CANNED_TRIP } from '../../support/cannedAiClient.ts';
import { createTestDevServer } from '../../support/createTestDevServer.ts';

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
    ['a weekend in Copacabana', ['Rio de Janeiro']],
    ['solo in Seoul 3 nights', ['Seoul']],
    ['Florence one day, Uffizi and David', ['Florence']],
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
    ['a 7 hour layover in Singapore', { durationMinutes: 180 }],
    ['Florence for two nights, we get in late', { arrivalTime: '19:00' }],
    ["New York, I've done all the touristy stuff", { avoidsTopSights: true }],
    [
      'Two days in Porto then the train to Lisbon for three',
      {
        destinations: [
          { name: 'Porto', dayCount: 2 },
          { name: 'Lisbon', dayCount: 3 },
        ],
      },
    ],
    [
      'a day in Paris, tickets for the Louvre at 2pm',
      { timedVisits: [{ placeName: 'Louvre', dayNumber: null, startTime: '14:00' }] },
    ],
    ['barcelna 3 dayz', { dayCount: 3 }],
    ['2 days in Trastevere', { districtNames: ['Trastevere'] }],
    ['2 days in Rome, and I want to see Trastevere', { districtNames: [] }],
    ['Rome, my dad uses a wheelchair', { needs: ['wheelchair'] }],
    ["Tokyo, we're vegetarian and gluten free", { needs: ['vegetarian', 'glutenFree'] }],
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
    ["I'm vegan", [{ type: 'addNeeds', needs: ['vegan'] }]],
    ['make day 2 a half day', [{ dayEndTime: '14:00', dayNumber: 2 }]],
    [
      'swap Carmo Convent and MAAT',
      [
        { placeName: 'Carmo Convent', dayNumber: 2 },
        { placeName: 'MAAT', dayNumber: 1 },
      ],
    ],
    ['drop Lisbon', [{ type: 'removePlace', placeName: 'Lisbon' }]],
    ['free afternoon on day 2', [{ dayEndTime: '14:00', dayNumber: 2 }]],
    [
      'we already have tickets for MAAT on day 1 at 10am',
      [{ type: 'setVisitTime', placeName: 'MAAT', dayNumber: 1, startTime: '10:00' }],
    ],
    ['move lunch on day 1 to 2pm', [{ placeName: 'Cervejaria Ramiro', startTime: '14:00' }]],
    ['we are 4 people', [{ type: 'setPartySize', partySize: 4 }]],
  ])('"%s" means %j', async (message, operations) => {
    expect(await parseMessage(message, LISBON_ITINERARY)).toMatchObject({ operations });
  });

  it.each(['no day trip please', "we're staying near Termini"])(
    '"%s" changes nothing',
    async (message) => {
      expect(await parseMessage(message, LISBON_ITINERARY)).toMatchObject({
        kind: 'clarification',
      });
    },
  );

  it('keeps the preferences for another destination', async () => {
    expect(await parseMessage('what about Porto?', LISBON_ITINERARY)).toMatchObject({
      trip: { destinations: [{ name: 'Porto' }], interests: ['museums'] },
    });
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
