import { randomUUID } from 'node:crypto';
import { ROWS_PER_AD } from '@wayfinch/common';
import type { InMemoryServer } from '../../inMemoryServer/createInMemoryServer.ts';
import { AD, APPLICATION, SPAM_CASE } from '../../inMemoryServer/moderationFixtures.ts';
import { createServer } from './serverSetup';
import { pressLabel, pressText, typeText } from './userActions';
import { createTabRoute, openSettings, renderApp } from './renderApp';

export function createModeratorServer(): InMemoryServer {
  const server = createServer({ isModerator: true });
  server.moderation.cases = [SPAM_CASE];
  server.moderation.applications = [APPLICATION];
  return server;
}

export async function openSettingsRow(title: string, server = createServer()) {
  const app = await openSettings(server);
  await pressText(title);
  return app;
}

export async function openHostForm(bio: string) {
  const app = await openSettingsRow('Become a local host', createServer({ homeCity: 'Lisbon' }));
  await pressLabel('Apply as host');
  await typeText('About you', bio);
  return app;
}

export async function openAdMenu() {
  const server = createServer();
  server.moderation.ads = [AD];
  // One plan is the featured card, which does not count as a row.
  for (let index = 0; index <= ROWS_PER_AD; index++) {
    server.plans.createPlan(randomUUID(), { title: `Plan ${index}`, stops: [] });
  }
  const app = await renderApp({ server, routes: [createTabRoute('Plans')] });
  await pressLabel('Ad options');
  return app;
}
