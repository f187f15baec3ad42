import path from 'node:path';
import { test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

async function waitForAssets(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const images = Array.from(document.images).filter((image) => !image.hidden);
    for (const image of images) image.loading = 'eager';
    return (
      document.fonts.status === 'loaded' &&
      !document.querySelector('[data-map-loading=true]') &&
      images.every((image) => image.complete)
    );
  });
}

/** Writes `screenshots/<size>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await waitForAssets(page);
  const sizeName = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, sizeName, `${name}.png`),
    animations: 'disabled',
  });
}
