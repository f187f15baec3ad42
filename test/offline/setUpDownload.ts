import type { Plan } from '@wayfinch/common';
import { onTestFinished } from 'vitest';
import type { TestApi } from '../support/createTestServer.ts';
import { createUser, type TestUser } from '../support/createUser.ts';
import { createCatalogStops, postPlan } from '../support/planRequests.ts';
import { createDownloadClient } from './createDownloadClient.ts';
import { createFakeTileServer } from './fakeTileServer.ts';

export const TILE_ENVIRONMENT = {
  TILE_URL_TEMPLATE: '/tiles/{z}/{x}/{y}.png',
  TILE_ATTRIBUTION: '© Test tiles',
};

export function postLisbonPlan(user: TestUser): Promise<Plan> {
  return postPlan(user, { stops: createCatalogStops('lisbon', ['carmo-convent', 'belem-tower']) });
}

/** Starts a device that has downloaded nothing yet. Defaults to a new user with a Lisbon plan. */
export async function setUpDownload(server: TestApi, options?: { user: TestUser; plan: Plan }) {
  const user = options?.user ?? (await createUser(server));
  const plan = options?.plan ?? (await postLisbonPlan(user));
  const tileServer = createFakeTileServer();
  const { httpClient } = tileServer;
  const client = await createDownloadClient(server, user, { httpClient });
  const { planSync, fileStorage } = client;
  onTestFinished(planSync.stop);

  async function restartClient({ isOnline }: { isOnline: boolean }) {
    planSync.stop();
    const clientOptions = { httpClient, isOnline, fileStorage, storage: planSync.storage };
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
