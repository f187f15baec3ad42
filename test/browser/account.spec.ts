import { createUser } from '../support/createUser.ts';
import { createSharedPlan, postEdit } from '../support/planRequests.ts';
import { readSignInCode } from '../support/readSignInCode.ts';
import { openSettingsAs, submitDeletionCode, submitDeletionEmail } from './support/accountSteps.ts';
import { openPlanAs } from './support/collaborationSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { pressButton } from './support/pressButton.ts';

test('deleting the account leaves nothing of the user on the phone', async ({ page, server }) => {
  const { owner } = await createSharedPlan(server);
  await openSettingsAs(page, server, owner);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(owner.id);
});

test('deleting the account on the web page signs an open app out', async ({
  page,
  browser,
  server,
}) => {
  const user = await createUser(server);
  await openSettingsAs(page, server, user);
  const webPage = await browser.newPage({ javaScriptEnabled: false });
  await webPage.goto(`${server.url}/delete-account`);
  await submitDeletionEmail(webPage, user.email);
  await webPage.getByText('Check your email').waitFor();

  await submitDeletionCode(webPage, readSignInCode(server.inbox, user.email));

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await webPage.close();
});

test("a collaborator's open plan loses only the deleted user's note", async ({ page, server }) => {
  const { owner, editor, plan, stop } = await createSharedPlan(server);
  const note = 'Door code 4711';
  await postEdit(owner, plan.id, { type: 'updateStop', stopId: stop.id, changes: { note } });
  await openPlanAs(page, server, editor, plan);
  await page.getByText(note).waitFor();

  await owner.api.delete('/me').expect(204);

  await expect(page.getByText(note)).toBeHidden();
  await expect(page.getByText('Belém Tower').last()).toBeVisible();
});
