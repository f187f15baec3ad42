import type { Page, Route } from '@playwright/test';
import { saveScreenshot } from './saveScreenshot.ts';

/** Saves the loading and error states of the request to `url` that `startRequest` causes. */
export async function saveRequestStates(
  page: Page,
  { name, url }: { name: string; url: RegExp },
  startRequest: () => Promise<void>,
): Promise<void> {
  const heldRoutes: Route[] = [];
  await page.route(url, (route) => heldRoutes.push(route));
  await startRequest();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await saveScreenshot(page, `${name}-loading`);

  await page.route(url, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveScreenshot(page, `${name}-error`);
  await page.unroute(url);
}
