import type { Page } from '@playwright/test';
import type { TestApi } from '../../support/createTestServer.ts';
import { createEmailAddress } from '../../support/createUser.ts';
import { readSignInCode } from '../../support/readSignInCode.ts';
import { openApp } from './openApp.ts';
import { pressButton } from './pressButton.ts';
import { createScreenInspector, type ScreenHandler } from './screenInspector.ts';
import { enterSignInCode, submitDisplayName } from './signInSteps.ts';

/** Creates an account, and calls `onScreen` on each screen of the way. */
export async function visitOnboardingScreens(
  page: Page,
  server: TestApi,
  onScreen: ScreenHandler,
): Promise<void> {
  const inspectScreen = createScreenInspector(page, onScreen);
  const email = createEmailAddress();
  await openApp(page, server);

  await inspectScreen('welcome', 'Say the trip.');
  await pressButton(page, 'Skip');
  await inspectScreen('email', 'Send code');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  await inspectScreen('code', 'Check your email');
  await enterSignInCode(page, readSignInCode(server.inbox, email));
  await inspectScreen('name', "What's your name?");
  await submitDisplayName(page, 'Mina');
  await inspectScreen('location', 'Use my location');
  await pressButton(page, 'Use my location');
  await inspectScreen('background-location', 'Turn on arrival guides');
}
