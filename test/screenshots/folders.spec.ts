import type { Page } from '@playwright/test';
import { addNote, openInviteLink, openPlanAs } from '../browser/support/collaborationSteps.ts';
import { test } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import { openPlansTab } from '../browser/support/planSteps.ts';
import { createUser } from '../support/createUser.ts';
import { joinFolderRoom } from '../support/joinFolderRoom.ts';
import {
  createCatalogStops,
  createSharedPlan,
  postEdit,
  postFolder,
  postJoin,
  postPlan,
} from '../support/planRequests.ts';
import { saveScreenshot } from './saveScreenshot.ts';
import { saveWithText } from './saveWithText.ts';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('folder', async ({ page, server }) => {
  const { owner, editor, folder } = await createSharedPlan(server);
  await postJoin(
    await createUser(server, { displayName: 'Maria Eduarda Vasconcelos Albuquerque' }),
    folder,
  );
  await postFolder(owner, 'Someday, when we all have three free weeks in a row');
  const stops = createCatalogStops('porto', ['clerigos-tower', 'livraria-lello']);
  await postPlan(editor, { title: 'Porto weekend', folderId: folder.id, stops });
  await joinFolderRoom(server, editor, folder);
  await openApp(page, server, { user: owner });
  await openPlansTab(page);
  await saveWithText(page, folder.name, 'folder-cards');

  await pressButton(page, 'Porto weekend');
  await pressButton(page, 'Move to folder');
  await saveWithText(page, 'No folder', 'folder-move-plan');
  await pressButton(page, 'Close');

  await pressButton(page, folder.name);
  await saveWithText(page, 'Add a plan', 'folder-detail');
  await pressButton(page, 'Invite people');
  await saveWithText(page, 'Copy link', 'folder-invite');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for the profile of Kai');
  await pressButton(page, 'Remove Kai');
  await saveWithText(page, 'Remove Kai?', 'folder-remove-member');

  await owner.api.delete(`/folders/${folder.id}`);
  await saveWithText(page, 'Back to plans', 'folder-missing');
});

test('new folder', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server) });
  await openPlansTab(page);
  await pressButton(page, 'New folder or join one');
  await saveWithText(page, 'Join with an invite', 'folder-menu');
  await pressButton(page, 'New folder');
  await pressButton(page, 'Create folder');
  await saveWithText(page, 'Enter a name', 'folder-create');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Summer in Portugal');
  await pressButton(page, 'Create folder');
  await saveWithText(page, 'No plans here yet', 'folder-empty');
});

test('invitation', async ({ page, server }) => {
  const { folder } = await createSharedPlan(server);
  await page.goto(folder.inviteUrl);
  await saveScreenshot(page, 'invite-page');

  await openApp(page, server, { user: await createUser(server, { displayName: 'Mia' }) });
  await openInviteLink(page, folder);
  await saveWithText(page, 'Join folder', 'invite-preview');
  await openInviteLink(page, { inviteCode: 'expired' });
  await saveWithText(page, 'no longer works', 'invite-expired');
});

test('shared plan', async ({ page, context, server }) => {
  const { owner, editor, folder, plan, stop } = await createSharedPlan(server);
  await openPlanAs(page, server, owner, plan);
  const editorSocket = await joinFolderRoom(server, editor, folder);
  editorSocket.emit('plan:view', { folderId: folder.id, planId: plan.id });
  const stops = createCatalogStops('lisbon', ['jeronimos-monastery'], { dayNumber: 1 });
  await postEdit(editor, plan.id, { type: 'addStops', stops });
  await saveWithText(page, 'Added by Kai', 'shared-plan-live');

  await context.setOffline(true);
  await addNote(page, 'Belém Tower', 'Buy the combined ticket with the monastery');
  await saveWithText(page, '1 change is waiting', 'shared-plan-waiting');

  await postEdit(editor, plan.id, { type: 'removeStops', stopIds: [stop.id] });
  await context.setOffline(false);
  await pressButton(page, 'Review');
  await saveWithText(page, 'Copy text', 'shared-plan-rejected');
});

test('shared plan without a socket', async ({ page, server }) => {
  const { owner, editor, plan, stop } = await createSharedPlan(server);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openPlanAs(page, server, owner, plan);
  await saveWithText(page, 'Reconnecting', 'shared-plan-reconnecting');

  await page.route(`${server.url}/plans/**`, (route) => route.abort());
  await editor.api.patch(`/stops/${stop.id}`).send({ version: 1, note: 'Go at sunset' });
  await addNote(page, 'Belém Tower', 'Go at opening time');
  await saveWithText(page, 'Kai also edited', 'shared-plan-conflict');
});
