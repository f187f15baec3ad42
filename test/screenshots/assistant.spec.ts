import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getUserRoom } from '@wayfinch/backend/src/realtime/socketServer.ts';
import { ApiError, newMessageSchema, replySchema, type ErrorCode } from '@wayfinch/common';
import {
  askAssistant,
  getMessageList,
  LISBON_REQUEST,
  openAssistant,
  scrollToRow,
  selectPlaces,
  SEND_MESSAGE_URL,
  sendMessage,
} from '../browser/support/assistantSteps.ts';
import { test as baseTest } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import { createUser, type TestUser } from '../support/createUser.ts';
import { saveScreenshot } from './saveScreenshot.ts';

const test = baseTest.extend<{ user: TestUser }>({
  user: [
    async ({ page, server }, provideFixture) => {
      const user = await createUser(server);
      await openApp(page, server, { user });
      await openAssistant(page);
      await provideFixture(user);
    },
    { auto: true },
  ],
});

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

/** A trial click waits until the sheet has stopped moving. */
async function saveSheetScreenshot(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click({ trial: true });
  await saveScreenshot(page, name);
}

async function rejectMessages(page: Page, code: ErrorCode): Promise<void> {
  const error = new ApiError(code, 'Simulated for a screenshot');
  await page.route(SEND_MESSAGE_URL, (route) =>
    route.fulfill({ status: error.status, json: error.toResponseBody() }),
  );
}

baseTest('empty chat and consent', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server, { hasAiConsent: false }) });
  await openAssistant(page);
  await page.getByText('30 of 30 requests left today').waitFor();
  await saveScreenshot(page, 'assistant-empty');

  await pressButton(page, LISBON_REQUEST);
  await saveSheetScreenshot(page, 'assistant-consent');
});

baseTest('location denied', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server), location: 'denied' });
  await openAssistant(page);
  await askAssistant(page, 'Three free hours near me');
  await saveScreenshot(page, 'assistant-location-denied');
});

test('itinerary to saved places', async ({ page }) => {
  const { suggestions } = await askAssistant(page, LISBON_REQUEST);
  await selectPlaces(page, [...suggestions.slice(0, 1), ...suggestions.slice(2, 4)]);
  await saveScreenshot(page, 'assistant-steps');
  await getMessageList(page).evaluate((list) => (list.scrollTop = 0));
  await page.getByRole('button', { name: /^Stop 1:/ }).waitFor();
  await saveScreenshot(page, 'assistant-itinerary');

  await pressButton(page, 'Expand map');
  await pressButton(page, /^Stop 1:/);
  await saveScreenshot(page, 'assistant-map');
  await pressButton(page, /^Close$/);

  await pressButton(page, 'Save selected (3)');
  await page.getByText('3 places saved').waitFor();
  await saveScreenshot(page, 'assistant-saved-step');
  await scrollToRow(page, page.getByRole('button', { name: 'Report this reply' }));
  await saveScreenshot(page, 'assistant-saved');

  await pressButton(page, 'Report this reply');
  await saveSheetScreenshot(page, 'assistant-report');
});

test('revision of a saved itinerary', async ({ page }) => {
  await askAssistant(page, LISBON_REQUEST);
  await pressButton(page, 'Save all');
  await askAssistant(page, 'More food');
  await page.getByRole('button', { name: 'Update plan' }).click({ trial: true });
  await saveScreenshot(page, 'assistant-revision');

  await getMessageList(page).evaluate((list) => (list.scrollTop = 0));
  await page.getByRole('button', { name: 'Show 2 days in Lisbon' }).waitFor();
  await saveScreenshot(page, 'assistant-earlier-version');

  await pressButton(page, 'Save to');
  await saveSheetScreenshot(page, 'assistant-target-picker');
});

test('chat started from a plan', async ({ page }) => {
  await askAssistant(page, LISBON_REQUEST);
  await pressButton(page, 'Save all');
  await pressButton(page, 'View plan');
  await pressButton(page, 'Ask assistant');
  await page.getByText('What shall we change?').waitFor();
  await saveScreenshot(page, 'assistant-from-plan');

  await askAssistant(page, 'Make day 1 lighter');
  await saveScreenshot(page, 'assistant-from-plan-revision');
});

test('unresolved and approximate places', async ({ page }) => {
  const name = 'Tasca da Esquina Velha';
  // A refetch of the thread would replace the edited reply with the stored one.
  await page.route(/\/messages\?/, () => undefined);
  await page.route(SEND_MESSAGE_URL, async (route) => {
    const reply = replySchema.parse(await (await route.fetch()).json());
    for (const { place, dayNumber } of reply.suggestions.slice(-1)) {
      place.origin = 'approximate';
      reply.unresolvedSuggestions.push({
        id: randomUUID(),
        name,
        reason: '',
        dayNumber,
        searchCenter: place,
      });
    }
    await route.fulfill({ json: reply });
  });
  await askAssistant(page, LISBON_REQUEST);
  await scrollToRow(page, page.getByRole('heading', { name: 'Where to stay' }));
  await page.getByText(name).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await saveScreenshot(page, 'assistant-unresolved');
});

test('kinds of reply', async ({ page }) => {
  await askAssistant(page, 'Write me a Python script');
  await saveScreenshot(page, 'assistant-refusal');
  await askAssistant(page, 'What should I eat in Lisbon?');
  await saveScreenshot(page, 'assistant-answer');
  await askAssistant(page, 'A week in Japan');
  await saveScreenshot(page, 'assistant-clarification');
  await askAssistant(page, '14 days in Tokyo from 3 June');
  await saveScreenshot(page, 'assistant-long-trip');
});

test('progress', async ({ page, server, user }) => {
  await page.route(SEND_MESSAGE_URL, (route) => {
    const { id } = newMessageSchema.parse(route.request().postDataJSON());
    server.dependencies.socketServer
      .to(getUserRoom(user.id))
      .emit('reply:stage', { threadId: randomUUID(), userMessageId: id, stage: 'ranking' });
  });
  await sendMessage(page, LISBON_REQUEST);
  await page.getByRole('progressbar', { name: 'Choosing the best for you' }).waitFor();
  await saveScreenshot(page, 'assistant-progress');
});

test('failures', async ({ page }) => {
  await rejectMessages(page, 'AI_TIMEOUT');
  await sendMessage(page, LISBON_REQUEST);
  await page.getByText('No reply in time').waitFor();
  await saveScreenshot(page, 'assistant-timeout');

  const quota = { remaining: 0, limit: 30, resetsAt: new Date().toISOString() };
  await page.route('**/assistant/quota', (route) => route.fulfill({ json: quota }));
  await rejectMessages(page, 'ASSISTANT_QUOTA_EXCEEDED');
  await pressButton(page, 'Retry');
  await page.getByText(/^0 of 30/).waitFor();
  await saveScreenshot(page, 'assistant-quota');
});

test('message too long', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Message' }).fill('We love tiles and trams. '.repeat(41));
  await saveScreenshot(page, 'assistant-too-long');
});

test('offline', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Message' }).fill('A weekend in Porto');
  await page.context().setOffline(true);
  await page.getByText('The assistant needs a connection').waitFor();
  await saveScreenshot(page, 'assistant-offline');
});

test('interests form', async ({ page }) => {
  await pressButton(page, 'Plan from my interests');
  await pressButton(page, 'Choose a destination');
  await saveSheetScreenshot(page, 'assistant-interests-destination');

  await page.getByRole('radio', { name: 'Athens' }).click();
  await page.getByRole('checkbox', { name: 'History' }).check();
  await page.getByRole('checkbox', { name: 'Food' }).check();
  await saveScreenshot(page, 'assistant-interests');

  await pressButton(page, 'Plan my trip');
  await page.getByRole('button', { name: 'Save all' }).click({ trial: true });
  await saveScreenshot(page, 'assistant-interests-reply');
});

test('history', async ({ page, user }) => {
  await pressButton(page, 'Chat history');
  await page.getByText('No chats yet').waitFor();
  await saveScreenshot(page, 'assistant-history-empty');

  for (const text of [
    'Kyoto temples at a slow pace',
    'Is the tap water in Marrakesh safe, and how much should I tip?',
  ]) {
    const id = randomUUID();
    await user.api.post('/threads').send({ id });
    await user.api.post(`/threads/${id}/messages`).send({ id: randomUUID(), text });
  }
  await pressButton(page, 'New chat');
  await askAssistant(page, LISBON_REQUEST);
  await pressButton(page, 'Save all');
  await pressButton(page, 'Chat history');
  await page.getByText('Current chat ·').last().waitFor();
  await saveScreenshot(page, 'assistant-history');

  await pressButton(page, 'Options for');
  await pressButton(page, 'Delete');
  await saveSheetScreenshot(page, 'assistant-history-delete');
});
