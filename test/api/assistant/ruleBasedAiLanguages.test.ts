import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import { getTranslator } from '@wayfinch/backend/src/locales/getTranslator.ts';
import { listDestinationOutlines } from '@wayfinch/backend/src/models/destination.model.ts';
import type { Language } from '@wayfinch/common';
import { SENTENCES } from '@wayfinch/dev-api/src/fakeAi/sentences/index.ts';
import { createI18n } from '@wayfinch/mobile/src/config/i18n.ts';
import { afterAll, describe, expect, it } from 'vitest';
import { FOLLOW_UPS, TRIP_REQUESTS } from '../../locales/equivalentMessages.ts';
import { API_TEXTS, APP_TEXTS, listEntries, listKeys } from '../../locales/localeTexts.ts';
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
      placeNames: ['Cervejaria Ramiro', 'São Jorge Castle'],
      mealPlaceNames: { lunch: 'Cervejaria Ramiro', dinner: null },
    },
    { dayNumber: 2, placeNames: ['Belém Tower'], mealPlaceNames: { lunch: null, dinner: null } },
  ],
};
// `allDestinations` is only a label: its chip sends the names of the destinations.
const CHIP_KEYS = listKeys(API_TEXTS.en).filter((key) =>
  /^assistant\.chips\.(?!allDestinations)/.test(key),
);

const server = await createTestDevServer();
const { aiClient, database } = server.dependencies;
const { signal } = new AbortController();
afterAll(server.stop);

function parseMessages(
  language: Language,
  messages: string[],
  currentItinerary: ParseTripRequestInput['currentItinerary'] = null,
) {
  const context = { today: MONDAY, history: [], pendingTrip: null, offeredAnswers: [], plan: null };
  return Promise.all(
    messages.map(async (message) => {
      const input = { ...context, message, currentItinerary };
      const request = await aiClient.parseTripRequest(input, { language, signal });
      // `question` repeats the message.
      return { ...request, question: undefined };
    }),
  );
}

function listStarterPrompts(language: Language): string[] {
  return listEntries(APP_TEXTS[language])
    .filter(([key]) => key.startsWith('assistant.welcome.prompts.'))
    .map(([, text]) => text);
}

async function createChatInLanguage(language: Language) {
  const user = await createUser(server);
  user.api.set('Accept-Language', language);
  return createChat(user);
}

describe.each(['es', 'pt'] as const)('in %s', (language) => {
  const translate = getTranslator(language);

  it('reads the starter prompts like the English ones', async () => {
    expect(await parseMessages(language, listStarterPrompts(language), LISBON_ITINERARY)).toEqual(
      await parseMessages('en', listStarterPrompts('en'), LISBON_ITINERARY),
    );
  });

  it.each(CHIP_KEYS)('reads %s like the English chip', async (key) => {
    const values = { dayNumber: 2, count: 7, name: 'Mexico City' };
    const itinerary = key.startsWith('assistant.chips.plan') ? null : LISBON_ITINERARY;

    expect(await parseMessages(language, [translate(key, values)], itinerary)).toEqual(
      await parseMessages('en', [getTranslator('en')(key, values)], itinerary),
    );
  });

  it('reads its own examples of a change like the English ones', async () => {
    const { changeExamples } = SENTENCES[language];

    expect(await parseMessages(language, changeExamples, LISBON_ITINERARY)).toEqual(
      await parseMessages('en', SENTENCES.en.changeExamples, LISBON_ITINERARY),
    );
  });

  it('reads "Plan a trip here" for every destination', async () => {
    const destinations = await listDestinationOutlines(database);
    const { t } = createI18n(language);
    const drafts = destinations.map(({ name }) => t('explore:tripDraft', { name }));

    expect(await parseMessages(language, drafts)).toMatchObject(
      destinations.map(({ name }) => ({ trip: { dayCount: 3, destinations: [{ name }] } })),
    );
  });

  it.each(TRIP_REQUESTS)('reads the request $en', async (texts) => {
    expect(await parseMessages(language, [texts[language]])).toEqual(
      await parseMessages('en', [texts.en]),
    );
  });

  it.each(FOLLOW_UPS)('reads the follow-up $en', async (texts) => {
    expect(await parseMessages(language, [texts[language]], LISBON_ITINERARY)).toEqual(
      await parseMessages('en', [texts.en], LISBON_ITINERARY),
    );
  });

  it('reads an English message as English', async () => {
    expect(await parseMessages(language, ['Rome, no museums'])).toMatchObject([
      { trip: { excludedInterests: ['museums'] } },
    ]);
  });

  it.each([
    ['gettingAround', 'metro'],
    ['whatToEat', 'pastel de nata'],
    ['whereToStay', 'Baixa:'],
    ['whenToGo', 'April to June'],
  ])('answers the chip %s about the destination chosen next', async (key, expectedText) => {
    const chat = await createChatInLanguage(language);
    const { chips } = await chat.getReply(translate(`assistant.chips.questions.${key}`));

    expect((await chat.getReply(chips[0]?.text)).text).toContain(expectedText);
  });
});

it.each<[Language, string, string]>([
  ['es', '3 días en Italia', '3 días en Florencia y Roma'],
  ['pt', '3 dias na Itália', '3 dias em Florença e em Roma'],
  ['es', 'un mes en Oporto', '3 días en Oporto'],
  ['pt', 'um mês no Porto', '3 dias no Porto'],
  ['es', 'Roma de 03:00 a 03:05', 'Un día en Roma'],
  ['pt', 'Roma das 03:00 às 03:05', 'Um dia em Roma'],
])('in %s, the last chip after "%s" leads to "%s"', async (language, message, expectedTitle) => {
  const chat = await createChatInLanguage(language);
  const { chips } = await chat.getReply(message);

  expect((await chat.getReply(chips.at(-1)?.text)).itinerary?.title).toBe(expectedTitle);
});

it.each<[Language, string, string]>([
  ['es', 'quita el museo', 'Quité'],
  ['pt', 'tire o museu', 'Tirei'],
])('in %s, "%s" applies to the chosen stop', async (language, message, expectedVerb) => {
  const chat = await createChatInLanguage(language);
  await chat.getReply(getTranslator(language)('assistant.chips.starters.cityBreak'));
  const stopName = (await chat.getReply(message)).chips[0]?.text;

  expect((await chat.getReply(stopName)).text).toContain(`${expectedVerb} ${stopName}.`);
});

it('reads a Spanish message while the app is in English', async () => {
  expect(await parseMessages('en', ['3 días en Roma con niños'])).toMatchObject([
    { trip: { dayCount: 3, hasChildren: true } },
  ]);
});
