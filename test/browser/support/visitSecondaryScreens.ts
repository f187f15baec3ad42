import type { Page } from '@playwright/test';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser } from '../../support/createUser.ts';
import { reportAsNewUsers } from '../../support/moderationRequests.ts';
import { createSharedPlan } from '../../support/planRequests.ts';
import { postRecommendation, uploadPhoto } from '../../support/postRequests.ts';
import { askAssistant, LISBON_REQUEST, openAssistant } from './assistantSteps.ts';
import { openInviteLink } from './collaborationSteps.ts';
import { openCommunityTab } from './communitySteps.ts';
import { openSearchResult } from './exploreSteps.ts';
import { openApp } from './openApp.ts';
import { pressButton } from './pressButton.ts';
import {
  createScreenInspector,
  type ScreenHandler,
  type ScreenInspector,
} from './screenInspector.ts';

const TIP_TEXT = 'Go up at sunset.';

async function visitAssistant(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await openAssistant(page);
  await inspectScreen('assistant', 'Where to next?');
  await pressButton(page, /Plan from my interests/);
  await inspectScreen('interests', 'Plan my trip');
  await pressButton(page, 'Back');
  await askAssistant(page, LISBON_REQUEST);
  await pressButton(page, 'Expand map');
  await inspectScreen('itinerary-map', 'All days');
  await pressButton(page, 'Close');
  await pressButton(page, 'Chat history');
  await inspectScreen('chat-history', 'Current chat');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
}

async function visitPlaces(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await pressButton(page, 'Import video');
  await inspectScreen('import-form', 'Find places');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('Belém Tower');
  await inspectScreen('search', 'Belém Tower');
  await openSearchResult(page, 'Belém Tower');
  await pressButton(page, 'Open in map');
  await inspectScreen('place-map', 'Explore nearby');
  await pressButton(page, 'Back');
  await pressButton(page, /Lisbon guide/);
  await inspectScreen('destination', 'Good to know');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function visitPost(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await openCommunityTab(page);
  await page.getByText(TIP_TEXT).first().click();
  await inspectScreen('post', 'Comments');
  await pressButton(page, 'Photo 1 of 1');
  await inspectScreen('post-photo', 'Photo 1 of 1');
  await pressButton(page, 'Close');
  await page.getByRole('link', { name: 'Kai' }).last().click();
  await inspectScreen('profile', 'Following');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

const SETTINGS_SCREENS = [
  { screenName: 'edit-profile', rowName: /Edit profile/, text: 'Home city' },
  { screenName: 'blocked-users', rowName: /Blocked users/, text: 'No one is blocked' },
  { screenName: 'moderation', rowName: /Moderation/, text: TIP_TEXT },
  { screenName: 'credits', rowName: /Data credits/, text: 'GeoNames' },
  { screenName: 'delete-account', rowName: /Delete account/, text: 'Before you go' },
];

async function visitAccount(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await page.getByRole('tab', { name: 'Passport' }).click();
  await pressButton(page, 'See all');
  await inspectScreen('badges', 'Milestones');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  for (const { screenName, rowName, text } of SETTINGS_SCREENS) {
    await pressButton(page, rowName);
    await inspectScreen(screenName, text);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /Become a local host/);
  await inspectScreen('host-introduction', 'Apply as host');
  await pressButton(page, 'Apply as host');
  await inspectScreen('host-form', 'Send application');
}

/** Opens each signed-in screen that `visitMainScreens` does not, and calls `onScreen` on it. */
export async function visitSecondaryScreens(
  page: Page,
  server: TestApi,
  onScreen: ScreenHandler,
): Promise<void> {
  const inspectScreen = createScreenInspector(page, onScreen);
  const { editor, folder } = await createSharedPlan(server);
  const post = await postRecommendation(editor, {
    text: TIP_TEXT,
    photoIds: [await uploadPhoto(editor)],
  });
  await reportAsNewUsers(server, { targetType: 'post', targetId: post.id }, 1);
  await openApp(page, server, { user: await createUser(server, { isModerator: true }) });

  for (const visitArea of [visitAssistant, visitPlaces, visitPost, visitAccount]) {
    await visitArea(page, inspectScreen);
  }
  await openInviteLink(page, folder);
  await inspectScreen('invitation', 'Join folder');
  await pressButton(page, 'Join folder');
  await inspectScreen('folder', 'Invite people');
}
