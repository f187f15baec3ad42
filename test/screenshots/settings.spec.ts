import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  addAvatar,
  openSettingsAs,
  submitDeletionCode,
  submitDeletionEmail,
} from '../browser/support/accountSteps.ts';
import { test } from '../browser/support/fixtures.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { createUser } from '../support/createUser.ts';
import { readSignInCode } from '../support/readSignInCode.ts';
import { saveScreenshot } from './saveScreenshot.ts';
import { saveWithText } from './saveWithText.ts';

const MASCOT_PATH = path.join(import.meta.dirname, '../../backend/src/pages/templates/mascot.webp');

function failUserRequests(page: Page) {
  return page.route('**/me', (route) => route.abort());
}

test('settings', async ({ page, context, server }) => {
  const user = await createUser(server, { displayName: 'Ana Ribeiro', hasAiConsent: false });
  await openSettingsAs(page, server, user);
  await saveWithText(page, 'Preferences', 'settings');

  await pressButton(page, /^Units/);
  await saveWithText(page, 'Feet and miles', 'settings-units');
  await pressButton(page, 'Close');
  await pressButton(page, /^Language/);
  await saveWithText(page, 'Português', 'settings-language');
  await pressButton(page, 'Close');
  await page.getByRole('switch', { name: 'AI features' }).click();
  await saveWithText(page, 'What is shared', 'settings-ai-consent');
  await pressButton(page, 'Allow AI features');

  await page.route('**/me/export', () => undefined);
  await pressButton(page, /^Export my data/);
  await page.getByText('Preparing your file').waitFor();
  await saveScreenshot(page, 'settings-exporting');
  await pressButton(page, 'Data credits and licences');
  await saveWithText(page, 'GeoNames', 'settings-credits');
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await page.getByText('Needs a connection').first().waitFor();
  await saveWithText(page, 'Delete account', 'settings-offline');
});

test('edit profile', async ({ page, context, server }) => {
  await openSettingsAs(page, server, await createUser(server, { homeCity: 'Porto' }));
  await pressButton(page, 'Edit profile');
  await saveWithText(page, 'Add a photo', 'settings-profile');

  await page.getByLabel('Your name').fill('');
  await pressButton(page, 'Save');
  await saveWithText(page, 'Enter a name', 'settings-profile-invalid');
  await page.getByLabel('Your name').fill('Maria Eduarda Vasconcelos Albuquerque');
  await failUserRequests(page);
  await pressButton(page, 'Save');
  await saveWithText(page, "We can't reach Wayfinch", 'settings-profile-error');
  await page.unrouteAll();

  await addAvatar(
    page,
    await sharp(MASCOT_PATH).flatten({ background: '#FDE2B8' }).jpeg().toBuffer(),
  );
  await pressButton(page, 'Change photo');
  await page.getByText('Photo saved').waitFor({ state: 'hidden' });
  await saveWithText(page, 'Remove photo', 'settings-profile-photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save');
  await saveWithText(page, 'Preferences', 'settings-profile-saved');

  await context.setOffline(true);
  await pressButton(page, 'Edit profile');
  await saveWithText(page, 'Connect to change your profile', 'settings-profile-offline');
});

test('delete account', async ({ page, server }) => {
  await openSettingsAs(page, server, await createUser(server));
  await pressButton(page, 'Delete account');
  await saveWithText(page, 'Before you go', 'settings-deletion');

  await pressButton(page, 'Delete my account');
  await saveWithText(page, 'Keep my account', 'settings-deletion-confirmation');
  await failUserRequests(page);
  await pressButton(page, 'Delete forever');
  await saveWithText(page, "We can't reach Wayfinch", 'settings-deletion-error');
  await page.unrouteAll();
  await pressButton(page, 'Delete forever');
  await page.getByText('Your account was deleted.').waitFor();
  await saveScreenshot(page, 'settings-deletion-done');
});

test('pages of the API', async ({ page, server }) => {
  const { email } = await createUser(server);
  await page.goto(`${server.url}/privacy`);
  await saveWithText(page, 'What we store', 'page-privacy');
  await page.getByRole('link', { name: 'Terms of use' }).click();
  await saveWithText(page, 'These terms apply', 'page-terms');
  await saveWithText(page, 'Privacy policy', 'page-terms-end');

  await page.getByRole('link', { name: 'Delete your account' }).click();
  await saveWithText(page, 'Send code', 'page-deletion');
  await submitDeletionEmail(page, email);
  await submitDeletionCode(page, '12345');
  await saveWithText(page, 'Wrong or expired code', 'page-deletion-code');
  await submitDeletionCode(page, readSignInCode(server.inbox, email));
  await saveWithText(page, 'Your account is deleted', 'page-deletion-done');
});
