import { createEmailAddress } from '../support/createUser.ts';
import { createSharedPlan } from '../support/planRequests.ts';
import { readSignInCode } from '../support/readSignInCode.ts';
import { openInviteLink, openPlanAs } from './support/collaborationSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { openApp } from './support/openApp.ts';
import { enterSignInCode, requestSignInCode, submitDisplayName } from './support/signInSteps.ts';

test('a stop added on one device appears on the other without polling', async ({
  page,
  browser,
  server,
}) => {
  const { owner, editor, plan } = await createSharedPlan(server);
  const editorContext = await browser.newContext();
  const editorPage = await editorContext.newPage();
  await Promise.all([
    openPlanAs(page, server, owner, plan),
    openPlanAs(editorPage, server, editor, plan),
  ]);
  await page.getByRole('img', { name: 'Here now: Kai' }).waitFor();
  await editorPage.route(`${server.url}/plans/**`, (route) => route.abort());

  await page.getByRole('button', { name: 'Add a stop' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('fado museum');
  await page.getByRole('dialog').getByText('Fado Museum', { exact: true }).click();

  await expect(editorPage.getByRole('button', { name: /Fado Museum.*Added by Ana/ })).toBeVisible();
  await editorContext.close();
});

test('an invite link survives creating an account', async ({ page, server }) => {
  const { folder, plan } = await createSharedPlan(server);
  const email = createEmailAddress();
  await openApp(page, server);
  await openInviteLink(page, folder);
  await requestSignInCode(page, email);
  await enterSignInCode(page, readSignInCode(server.inbox, email));
  await submitDisplayName(page, 'Mia');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Join folder' }).click();

  await expect(page.getByRole('button', { name: new RegExp(`^${plan.title}`) })).toBeVisible();
});
