import type { Locator, Page } from '@playwright/test';
import { replySchema, type Reply } from '@wayfinch/common';

export const LISBON_REQUEST = '2 days in Lisbon, museums';
export const SEND_MESSAGE_URL = /\/threads\/[^/]+\/messages$/;

export async function openAssistant(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Ask assistant' }).click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends `text` and waits until its reply is on the screen. */
export async function askAssistant(page: Page, text: string): Promise<Reply> {
  const response = page.waitForResponse(SEND_MESSAGE_URL);
  await sendMessage(page, text);
  const reply = replySchema.parse(await (await response).json());
  await page.getByText(reply.text).last().waitFor();
  return reply;
}

export function getMessageList(page: Page): Locator {
  return page.getByTestId('message-list');
}

/** The list renders only the rows near its viewport, so it scrolls in steps until `row` exists. */
export async function scrollToRow(page: Page, row: Locator): Promise<void> {
  while ((await row.count()) === 0) {
    await getMessageList(page).evaluate(async (list) => {
      list.scrollBy(0, 200);
      await new Promise(requestAnimationFrame);
    });
  }
  await row.first().scrollIntoViewIfNeeded();
}

export async function selectPlaces(page: Page, places: { name: string }[]): Promise<void> {
  for (const { name } of places) {
    const checkbox = page.getByRole('checkbox', { name, exact: true });
    await scrollToRow(page, checkbox);
    await checkbox.check();
  }
}
