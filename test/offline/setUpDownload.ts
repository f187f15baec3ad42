import type { Plan } from '@wayfinch/common';
import { onTestFinished } from 'vitest';
import type { TestApi } from '../support/createTestServer.ts';
import { createUser, type TestUser } from '../support/createUser.ts';
import { createCatalogStops, postPlan } from '../support/planRequests.ts';
import { createDownloadClient, type DownloadClientOptions } from './createDownloadClient.ts';
import { createFakeTileServer } from './fakeTileServer.ts';

export const TILE_ENVIRONMENT = {
  TILE_URL_TEMPLATE: '/tiles/{z}/{x}/{y}.png',
  TILE_ATTRIBUTION: '© Test tiles',
};

export function postLisbonPlan(user: TestUser): Promise<Plan> {
  return postPlan(user, { stops: createCatalogStops('lisbon', ['carmo-convent', 'belem-tower']) });
}

interface DownloadOptions extends Pick<DownloadClientOptions, 'language' | 'hasAiConsent'> {
  user?: TestUser;
  plan?: Plan;
  /** False sends the requests for images to the API. Defaults to true. */
  hasFakeTileServer?: boolean;
}

/** Starts a device that has downloaded nothing yet. Defaults to a new user with a Lisbon plan. */
export async function setUpDownload(server: TestApi, options: DownloadOptions = {}) {
  const { language, hasAiConsent, hasFakeTileServer = true } = options;
  const user = options.user ?? (await createUser(server));
  const plan = options.plan ?? (await postLisbonPlan(user));
  const tileServer = createFakeTileServer();
  const httpClient = hasFakeTileServer ? tileServer.httpClient : undefined;
  const deviceOptions = { httpClient, language, hasAiConsent };
  const client = await createDownloadClient(server, user, deviceOptions);
  const { planSync, fileStorage } = client;
  onTestFinished(planSync.stop);

  async function restartClient({ isOnline }: { isOnline: boolean }) {
    planSync.stop();
    const clientOptions = { ...deviceOptions, isOnline, fileStorage, storage: planSync.storage };
    const restartedClient = await createDownloadClient(server, user, clientOptions);
    onTestFinished(restartedClient.planSync.stop);
    await restartedClient.waitUntilIdle();
    return restartedClient;
  }

  const getDownload = () => client.getState().downloads[plan.id];
  return { user, plan, client, tileServer, restartClient, getDownload };
}

export async function setUpCompletedDownload(...options: Parameters<typeof setUpDownload>) {
  const fixture = await setUpDownload(...options);
  await fixture.client.downloadPlan(fixture.plan.id);
  return fixture;
}
