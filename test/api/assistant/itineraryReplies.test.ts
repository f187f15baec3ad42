import { randomUUID } from 'node:crypto';
import {
  EMPTY_TRIP_REQUEST,
  type TripRequest,
} from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import type { NewMessage, Reply } from '@wayfinch/common';
import { describe, expect, it, vi } from 'vitest';
import { createRankedPlace } from '../../support/cannedAiClient.ts';
import { listChipTexts, listNames, setUpReplies } from '../../support/setUpReplies.ts';

const CHIADO = { lat: 38.710712, lng: -9.142234 };

const { server, getChat, getReplyTo, planTrip, askAbout, mockRanking } = await setUpReplies();
const { aiClient, database } = server.dependencies;

function planNearby(fields?: Partial<NewMessage>): Promise<Reply> {
  return getReplyTo(
    { kind: 'itinerary', trip: { ...EMPTY_TRIP_REQUEST, isNearUser: true, durationMinutes: 180 } },
    fields,
  );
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

    await getChat()
      .user.api.post(`${getChat().path}/messages`)
      .set('Accept-Language', 'pt-BR')
      .send({ id: randomUUID(), text: 'Lisboa' });

    expect(suggestPlaces.mock.lastCall?.[1].language).toBe('pt');
  });

  it('has no top sight for a traveler who avoids them', async () => {
    expect(listNames(await planTrip(['Rome'], { avoidsTopSights: true }))).not.toContain(
      'Colosseum',
    );
  });

  it('keeps the day and time of a ticket', async () => {
    const timedVisits = [{ placeName: 'Vatican Museums', dayNumber: 2, startTime: '14:00' }];

    const { suggestions } = await planTrip(['Rome'], { timedVisits });

    expect(suggestions.find(({ name }) => name === 'Vatican Museums')).toMatchObject({
      dayNumber: 2,
      fixedStartTime: '14:00',
    });
  });

  it('gives the days that one city cannot fill to the others', async () => {
    const { itinerary } = await planTrip(['Lisbon', 'Porto', 'Madrid'], {
      dayCount: 14,
      interests: [],
    });

    expect(itinerary?.days).toHaveLength(14);
  });

  it('lists the empty days of a late arrival and an early departure in one notice', async () => {
    const changes = { dayCount: 3, arrivalTime: '23:30', departureTime: '09:00' };

    expect((await planTrip(['Rome'], changes)).notices.join()).toContain(
      'Days 1 and 3 have no stops',
    );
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

    await getChat().getReply('Rome');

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
      .where('threadId', '=', getChat().threadId)
      .execute();

    expect(JSON.stringify(turns)).not.toContain(String(CHIADO.lat));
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

  it('uses the guide of the city around a borough', async () => {
    await planTrip(['Brooklyn']);
    const answerQuestion = vi.spyOn(aiClient, 'answerQuestion');

    await askAbout([]);

    expect(answerQuestion.mock.lastCall?.[0].destinations).toMatchObject([{ name: 'New York' }]);
  });
});
