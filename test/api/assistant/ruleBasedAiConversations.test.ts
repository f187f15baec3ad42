import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { createChat } from '../../support/createChat.ts';
import { createTestDevServer } from '../../support/createTestDevServer.ts';
import { createUser } from '../../support/createUser.ts';

const server = await createTestDevServer();
afterAll(server.stop);

async function getLastReply(texts: string[]) {
  const chat = await createChat(await createUser(server));
  for (const text of texts.slice(0, -1)) await chat.getReply(text);
  return chat.getReply(texts.at(-1), { location: { lat: 38.7107, lng: -9.1422 } });
}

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
    [['2 days in Lisbon', 'Which day is Belém Tower on?'], 'Belém Tower is on day 2.'],
    [['2 days in Rome', 'do I need to book anything?'], "It's best to book Vatican Museums"],
    [['2 days in Lisbon', 'where do we have lunch on day 2?'], 'Portugália Belém is on day 2.'],
    [['3 days in Athens then 1 in Istanbul', 'do Istanbul first'], 'Athens from day 2'],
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
