import path from 'node:path';
import { test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

/** Writes `screenshots/<size>/<name>.png` once fonts and images have loaded. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      !document.querySelector('[data-map-loading=true]') &&
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
  );
  const sizeName = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, sizeName, `${name}.png`),
    animations: 'disabled',
  });
}
