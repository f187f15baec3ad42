import type { Page } from '@playwright/test';
import type { TestApi } from '../support/createTestServer.ts';
import { createUser } from '../support/createUser.ts';
import { HOST_PROFILE, reportAsNewUsers } from '../support/moderationRequests.ts';
import { postRecommendation } from '../support/postRequests.ts';
import { expect, test } from './support/fixtures.ts';
import { getReviewCard, openSettingsRow } from './support/moderationSteps.ts';
import { openApp } from './support/openApp.ts';
import { pressButton } from './support/pressButton.ts';

test('an approved host application puts the badge on posts', async ({ page, browser, server }) => {
  const applicant = await createUser(server, { displayName: 'Beatriz' });
  await postRecommendation(applicant);
  await openApp(page, server, { user: applicant });
  await openSettingsRow(page, /Become a local host/);
  await pressButton(page, 'Apply as host');
  await page.getByLabel('Your city').fill(HOST_PROFILE.city);
  await page.getByLabel('About you').fill(HOST_PROFILE.bio);
  await pressButton(page, 'Send application');
  await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();
  await expect(page.getByText('Pending').last()).toBeVisible();

  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage, server, { user: await createUser(server, { isModerator: true }) });
  await openSettingsRow(moderatorPage, /Moderation/);
  await moderatorPage.getByRole('tab', { name: 'Applications' }).click();
  await getReviewCard(moderatorPage, 'Beatriz').getByRole('button', { name: 'Approve' }).click();
  await expect(moderatorPage.getByText('Beatriz is now a local host')).toBeVisible();
  await moderatorPage.close();

  await page.reload();
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(page.getByRole('link', { name: 'Beatriz' })).toContainText('Local host');
});

test.describe('the menu of a post', () => {
  async function openPostMenu(page: Page, server: TestApi, displayName: string) {
    const post = await postRecommendation(await createUser(server, { displayName }));
    const reader = await createUser(server);
    await openApp(page, server, { user: reader });
    await page.getByRole('tab', { name: 'Community' }).click();
    await pressButton(page, `Options for the post by ${displayName}`);
    return { post, reader };
  }

  test('hides the post with the third report', async ({ page, server }) => {
    const { post, reader } = await openPostMenu(page, server, 'Spammer');
    await reportAsNewUsers(server, { targetType: 'post', targetId: post.id }, 2);

    await pressButton(page, 'Report this post');
    await pressButton(page, 'Spam or a scam');
    await page.getByText("Thanks. We'll review your report.").waitFor();

    expect((await reader.api.get(`/posts/${post.id}`)).status).toBe(404);
  });

  test('removes a blocked author from the feed', async ({ page, server }) => {
    await openPostMenu(page, server, 'Bruno');

    await pressButton(page, 'Block Bruno');
    await pressButton(page, 'Block');

    await expect(page.getByRole('link', { name: 'Bruno' })).toHaveCount(0);
  });
});
