import type { Locator } from '@playwright/test';
import { openApp } from './openApp.ts';

export async function openPassport(...args: Parameters<typeof openApp>): Promise<void> {
  const [page] = args;
  await openApp(...args);
  await page.getByRole('tab', { name: 'Passport' }).click();
}

/** Scrolls a virtualized list in steps of `stepPx` until it has rendered `target`. */
export async function scrollUntilRendered(target: Locator, stepPx: number): Promise<void> {
  const { mouse } = target.page();
  await mouse.move(180, 400);
  while (!(await target.isVisible())) await mouse.wheel(0, stepPx);
}
