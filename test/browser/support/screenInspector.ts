import type { Page } from '@playwright/test';

export type ScreenHandler = (screenName: string) => Promise<void>;

/** Inspects the screen `screenName` once it shows `text`. */
export type ScreenInspector = (screenName: string, text: string) => Promise<void>;

export function createScreenInspector(page: Page, onScreen: ScreenHandler): ScreenInspector {
  return async (screenName, text) => {
    await page.getByText(text).filter({ visible: true }).last().waitFor();
    await onScreen(screenName);
  };
}
