import { randomUUID } from 'node:crypto';
import type { RequestedOperation } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { listNames, savePlan, setUpReplies } from '../../support/setUpReplies.ts';

const { server, getChat, startChat, planTrip, reviseTrip, askAbout } = await setUpReplies();
const { database } = server.dependencies;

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
    [
      { type: 'addDay', destinationName: 'Osaka' },
      "I don't know enough other places there to fill another day.",
    ],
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
    await savePlan(getChat().user, planId, original);
    await startChat(getChat().user, planId);

    const revision = await reviseTrip({ type: 'addDay', destinationName: null });

    expect(listNames(revision, 2)).toEqual(listNames(original, 2));
  });

  it("does not read another user's plan", async () => {
    const planId = randomUUID();
    await savePlan(getChat().user, planId, await planTrip(['Rome']));
    await startChat(await createUser(server), planId);

    expect((await reviseTrip({ type: 'addDay', destinationName: null })).text).toContain(
      'no itinerary to change',
    );
  });

  it('removes the days of a destination', async () => {
    await planTrip(['Lisbon', 'Porto'], { dayCount: 4 });

    const { itinerary } = await reviseTrip({ type: 'removePlace', placeName: 'Porto' });

    expect(itinerary?.title).toBe('2 days in Lisbon');
  });

  it('names the day that a place moved to', async () => {
    await planTrip(['Lisbon']);

    const { text } = await reviseTrip({
      type: 'movePlace',
      placeName: 'São Jorge Castle',
      dayNumber: 2,
    });

    expect(text).toContain('I moved São Jorge Castle to day 2.');
  });

  it('names each day when two places trade days', async () => {
    await planTrip(['Lisbon']);

    const { text } = await reviseTrip(
      { type: 'movePlace', placeName: 'São Jorge Castle', dayNumber: 2 },
      { type: 'movePlace', placeName: 'Jerónimos Monastery', dayNumber: 1 },
    );

    expect(text).toContain(
      'I moved Jerónimos Monastery to day 1. I moved São Jorge Castle to day 2.',
    );
  });

  it('changes an itinerary that version 1.0.0 stored', async () => {
    await planTrip(['Lisbon']);
    await database
      .updateTable('threadTurns')
      .set({
        state: sql`state #- '{trip,request,needs}' #- '{trip,request,districtNames}'
          #- '{trip,itinerary,preferences,focusAreas}'`,
      })
      .where('threadId', '=', getChat().threadId)
      .execute();

    const { itinerary } = await reviseTrip({ type: 'addDay', destinationName: null });

    expect(itinerary?.title).toBe('3 days in Lisbon');
  });
});
