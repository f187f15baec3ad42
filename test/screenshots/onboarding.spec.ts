import { test } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import {
  enterSignInCode,
  requestSignInCode,
  submitDisplayName,
} from '../browser/support/signInSteps.ts';
import { createUser } from '../support/createUser.ts';
import { readSignInCode } from '../support/readSignInCode.ts';
import { saveScreenshot } from './saveScreenshot.ts';

test('value slides', async ({ page, server }) => {
  await openApp(page, server);

  for (const slideNumber of [1, 2, 3, 4]) {
    await page.getByLabel(`Slide ${slideNumber} of 4`).waitFor();
    await saveScreenshot(page, `onboarding-slide-${slideNumber}`);
    await page.getByRole('button', { name: /Continue|Get started/ }).click();
  }
});

test('email', async ({ page, server }) => {
  await openApp(page, server);
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('mina.park@example.com');
  await saveScreenshot(page, 'onboarding-email');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveScreenshot(page, 'onboarding-email-unreachable');
});

test('code to location prompts', async ({ page, server }) => {
  const email = 'mina.park@example.com';
  await openApp(page, server);
  await requestSignInCode(page, email);
  const code = readSignInCode(server.inbox, email);

  await enterSignInCode(page, code === '481027' ? '481028' : '481027');
  await page.getByText('Wrong or expired code').waitFor();
  await saveScreenshot(page, 'onboarding-code-wrong');

  await enterSignInCode(page, code);
  await page.getByRole('textbox', { name: 'Your name' }).waitFor();
  await saveScreenshot(page, 'onboarding-name');

  await submitDisplayName(page, 'Mina');
  await page.getByRole('button', { name: 'Use my location' }).waitFor();
  await saveScreenshot(page, 'onboarding-location');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Turn on arrival guides' }).waitFor();
  await saveScreenshot(page, 'onboarding-background-location');
});

test('expired session', async ({ page, server }) => {
  const user = await createUser(server);
  await openApp(page, server, { user: { ...user, token: 'expired' } });

  await page.getByText('Sign in again to pick up').waitFor();
  await saveScreenshot(page, 'onboarding-session-expired');
});
