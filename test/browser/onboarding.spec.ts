import { createEmailAddress } from '../support/createUser.ts';
import { readSignInCode } from '../support/readSignInCode.ts';
import { expect, test } from './support/fixtures.ts';
import { openApp } from './support/openApp.ts';
import { enterSignInCode, requestSignInCode, submitDisplayName } from './support/signInSteps.ts';

test('the four slides lead to sign-in', async ({ page, server }) => {
  await openApp(page, server);

  for (const slideNumber of [2, 3, 4]) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByLabel(`Slide ${slideNumber} of 4`).waitFor();
  }
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('a new account stays signed in after a restart', async ({ page, server }) => {
  const email = createEmailAddress();
  await openApp(page, server);
  await requestSignInCode(page, ` ${email.toUpperCase()} `);
  await enterSignInCode(page, readSignInCode(server.inbox, email));
  await submitDisplayName(page, 'Mina');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('tab', { name: 'Explore' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});
