import type { Page } from '@playwright/test';
import { renderCover } from '@wayfinch/dev-api/src/sampleLinks/renderPostImage.ts';
import { ROWS_PER_AD } from '@wayfinch/common';
import sharp from 'sharp';
import { test } from '../browser/support/fixtures.ts';
import { getReviewCard, openSettingsRow } from '../browser/support/moderationSteps.ts';
import { openApp } from '../browser/support/openApp.ts';
import { openPlansTab } from '../browser/support/planSteps.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { createChat } from '../support/createChat.ts';
import { createUser } from '../support/createUser.ts';
import {
  applyAsHost,
  clearModerationQueues,
  HOST_PROFILE,
  postHostDecision,
  postReport,
  reportAsNewUsers,
} from '../support/moderationRequests.ts';
import { postPlan } from '../support/planRequests.ts';
import { postRecommendation, uploadPhoto } from '../support/postRequests.ts';
import { saveWithButton } from './saveWithButton.ts';
import { saveWithText } from './saveWithText.ts';

const LONG_NAME = 'Maria Eduarda Vasconcelos Albuquerque';

async function reopenSettingsRow(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Back');
  await pressButton(page, name);
}

test('host application', async ({ page, context, server }) => {
  const user = await createUser(server);
  const moderator = await createUser(server, { isModerator: true });
  await openApp(page, server, { user });
  await openSettingsRow(page, /Become a local host/);
  await saveWithButton(page, 'Apply as host', 'host-introduction');

  await pressButton(page, 'Apply as host');
  await pressButton(page, 'Send application');
  await saveWithButton(page, 'Send application', 'host-form-errors');
  await page.getByLabel('Your city').fill(HOST_PROFILE.city);
  await page.getByLabel('About you').fill(HOST_PROFILE.bio);
  await page.getByRole('checkbox', { name: 'Portuguese' }).click();
  await saveWithButton(page, 'Send application', 'host-form');
  await pressButton(page, 'Back');
  await saveWithButton(page, 'Keep editing', 'host-form-discard');
  await pressButton(page, 'Keep editing');
  await context.setOffline(true);
  await pressButton(page, 'More languages');
  await saveWithButton(page, 'Back', 'host-form-offline');
  await context.setOffline(false);
  await pressButton(page, 'Send application');
  await saveWithButton(page, 'Edit application', 'host-pending');

  await postHostDecision(moderator, user, { status: 'rejected', rejectionReason: 'lacksDetail' });
  await reopenSettingsRow(page, /Local host/);
  await saveWithButton(page, 'Apply again', 'host-rejected');

  await applyAsHost(user);
  await postHostDecision(moderator, user, { status: 'approved' });
  await reopenSettingsRow(page, /Local host/);
  await saveWithButton(page, 'Edit host profile', 'host-approved');
  await pressButton(page, 'Stop being a host');
  await saveWithButton(page, 'Stop hosting', 'host-resign');
});

test('moderator screen', async ({ page, server }) => {
  const author = await createUser(server, { displayName: LONG_NAME });
  const photoIds = [await uploadPhoto(author, sharp(await renderCover('Rooftop tours')))];
  const text = 'Climb over the fence after closing time. The view from the roof is worth it.';
  const post = await postRecommendation(author, { text, photoIds });
  await reportAsNewUsers(server, { targetType: 'post', targetId: post.id });
  const reply = await (await createChat(author)).getReply('2 days in Lisbon, museums');
  await postReport(author, { targetType: 'message', targetId: reply.id }, 'inaccurate');
  await postReport(author, { targetType: 'ad', targetId: 'sample-rail' }, 'inaccurate');
  await applyAsHost(author);
  await openApp(page, server, { user: await createUser(server, { isModerator: true }) });
  await openSettingsRow(page, /Moderation/);
  await getReviewCard(page, 'Sponsored ad').waitFor();
  await saveWithButton(page, 'Back', 'moderation-reports');
  await saveWithButton(page, 'Photo 1', 'moderation-reports-photo');
  await pressButton(page, 'Photo 1');
  await saveWithButton(page, 'Close', 'moderation-photo');
  await pressButton(page, 'Close');
  await saveWithButton(page, 'Keep', 'moderation-reports-reply-and-ad');
  await pressButton(page, 'Remove');
  await saveWithButton(page, 'Remove ad', 'moderation-remove');
  await pressButton(page, 'Cancel');

  await page.getByRole('tab', { name: 'Applications' }).click();
  await getReviewCard(page, LONG_NAME).waitFor();
  await saveWithButton(page, 'Back', 'moderation-applications');
  await pressButton(page, 'Reject');
  await saveWithButton(page, 'Close', 'moderation-reject');
  await pressButton(page, 'Close');

  const casesUrl = `${server.url}/moderation/cases`;
  await page.route(casesUrl, (route) => route.abort());
  await page.reload();
  await openSettingsRow(page, /Moderation/);
  await saveWithButton(page, 'Retry', 'moderation-error');
  await page.route(casesUrl, () => undefined);
  await pressButton(page, 'Retry');
  await saveWithButton(page, 'Back', 'moderation-loading');

  await clearModerationQueues(server);
  await page.unroute(casesUrl);
  await reopenSettingsRow(page, /Moderation/);
  await page.getByText('All clear').waitFor();
  await saveWithButton(page, 'Back', 'moderation-empty');
});

test('report and block', async ({ page, server }) => {
  const user = await createUser(server);
  await postRecommendation(await createUser(server, { displayName: LONG_NAME }));
  await openApp(page, server, { user });
  await page.getByRole('tab', { name: 'Community' }).click();
  const menuButton = page.getByRole('button', { name: `Options for the post by ${LONG_NAME}` });
  await menuButton.first().click();
  await saveWithButton(page, 'Close', 'content-menu');
  await pressButton(page, 'Report this post');
  await saveWithButton(page, 'Something else', 'content-report');
  await pressButton(page, 'Close');
  await menuButton.first().click();
  await pressButton(page, `Block ${LONG_NAME}`);
  await saveWithButton(page, 'Block', 'content-block');
  await pressButton(page, 'Block');

  await openSettingsRow(page, /Blocked users/);
  await saveWithButton(page, `Unblock ${LONG_NAME}`, 'blocked-users');
  await pressButton(page, `Unblock ${LONG_NAME}`);
  await page.getByText('No one is blocked').waitFor();
  await saveWithButton(page, 'Back', 'blocked-users-empty');
});

test('ad menu', async ({ page, server }) => {
  const user = await createUser(server);
  for (let index = 0; index <= ROWS_PER_AD; index++) await postPlan(user);
  await openApp(page, server, { user });
  await openPlansTab(page);
  await pressButton(page, 'Ad options');
  await saveWithButton(page, 'Why this ad?', 'ad-menu');
  await pressButton(page, 'Why this ad?');
  await saveWithText(page, 'Not based on who you are', 'ad-explanation');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ad options');
  await pressButton(page, 'Report this ad');
  await saveWithButton(page, 'Something else', 'ad-report');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ad options');
  await pressButton(page, 'Hide this ad');
  await saveWithText(page, "You won't see that ad again.", 'ad-hidden');
});
