import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  askAssistant,
  getMessageList,
  LISBON_REQUEST,
  openAssistant,
  selectPlaces,
} from './support/assistantSteps.ts';
import { createUser, type TestUser } from '../support/createUser.ts';
import { expect, test } from './support/fixtures.ts';
import { openApp } from './support/openApp.ts';
import { openPlansTab, readStopNames } from './support/planSteps.ts';

/** Tall enough for a list to render every row. */
const TALL_VIEWPORT = { width: 390, height: 4000 };

async function readStartTimes(page: Page): Promise<string[]> {
  const texts = await page
    .getByText(/^\d\d:\d\d · /)
    .filter({ visible: true })
    .allInnerTexts();
  return texts.map((text) => text.slice(0, 5));
}

let user: TestUser;

test.beforeEach(async ({ page, server }) => {
  user = await createUser(server);
  await openApp(page, server, { user });
  await openAssistant(page);
});

test('three selected places are the stops of a new plan after a restart', async ({ page }) => {
  const { suggestions } = await askAssistant(page, LISBON_REQUEST);
  const selectedPlaces = suggestions.slice(0, 3);
  await selectPlaces(page, selectedPlaces);

  // The second click lands where Undo and "View plan" appear.
  await page.getByRole('button', { name: 'Save selected (3)' }).dblclick();
  await page.getByText('3 places saved').waitFor();
  await page.reload();
  await openPlansTab(page);
  await page.getByText('2 days in Lisbon').click();

  await expect.poll(() => readStopNames(page)).toEqual(selectedPlaces.map(({ name }) => name));
});

test('after "Save all" the times of the plan equal those of the chat', async ({ page }) => {
  await page.setViewportSize(TALL_VIEWPORT);
  const { suggestions } = await askAssistant(page, LISBON_REQUEST);
  await expect(page.getByRole('checkbox')).toHaveCount(suggestions.length);
  const chatTimes = await readStartTimes(page);

  await page.getByRole('button', { name: 'Save all' }).click();
  await page.getByRole('button', { name: 'View plan' }).click();

  for (const dayNumber of [1, 2]) {
    await page
      .getByRole('tab', { name: `Day ${dayNumber}` })
      .last()
      .click();
    const expectedTimes = chatTimes.filter(
      (_time, index) => suggestions[index]?.dayNumber === dayNumber,
    );
    await expect.poll(() => readStartTimes(page)).toEqual(expectedTimes);
  }
});

test('a new reply is shown from its start', async ({ page }) => {
  await askAssistant(page, LISBON_REQUEST);

  const revision = await askAssistant(page, 'Add a day');

  await expect(page.getByText(revision.text)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(LISBON_REQUEST)).not.toBeInViewport();
});

test('returning from a place leaves the chat as it was', async ({ page }) => {
  const { suggestions } = await askAssistant(page, LISBON_REQUEST);
  const name = suggestions[4]?.name ?? '';
  await selectPlaces(page, [{ name }]);
  const row = getMessageList(page).getByText(name, { exact: true });
  await row.click({ trial: true });
  const scrollTop = await getMessageList(page).evaluate((list) => list.scrollTop);

  await row.click();
  await getMessageList(page).waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('checkbox', { name })).toBeChecked();
  await expect(getMessageList(page)).toHaveJSProperty('scrollTop', scrollTop);
  await expect(row).toBeInViewport();
});

test('older messages load without moving the visible ones', async ({ page }) => {
  const threadId = randomUUID();
  await user.api.post('/threads').send({ id: threadId });
  for (let messageNumber = 1; messageNumber <= 14; messageNumber++) {
    const text = `Is Lisbon safe? (${messageNumber})`;
    await user.api.post(`/threads/${threadId}/messages`).send({ id: randomUUID(), text });
  }
  await page.getByRole('button', { name: 'Chat history' }).click();
  await page.getByText('Is Lisbon safe?').click();
  await expect(page.getByText('(14)')).toBeInViewport();
  await page.getByText('(14)').hover();

  await Promise.all([page.waitForResponse(/\/messages\?cursor=/), page.mouse.wheel(0, -10_000)]);

  await expect(getMessageList(page).getByRole('progressbar')).toHaveCount(0);
  // The first page holds messages 5 to 14.
  await expect(page.getByText('(5)')).toBeInViewport();
});
