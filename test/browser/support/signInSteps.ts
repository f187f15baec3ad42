import type { Page } from '@playwright/test';

/** Goes from the first slide to the code screen. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
}

export async function enterSignInCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

export async function submitDisplayName(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}
