import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { getStopIds } from '@wayfinch/common';
import { TILE_BATCH_SIZE } from '@wayfinch/mobile/src/services/offline/downloadTiles';
import { listPlanTilePaths } from '@wayfinch/mobile/src/services/offline/planTiles';
import { describe, expect, it, vi } from 'vitest';
import { createNewStop, createSharedPlan, fetchPlan, postEdit } from '../support/planRequests.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { createDownloadClient } from './createDownloadClient.ts';
import { setUpCompletedDownload, setUpDownload, TILE_ENVIRONMENT } from './setUpDownload.ts';

const server = await setUpTestServer({ environment: TILE_ENVIRONMENT });

const BELEM_TOWER_ID = getCatalogPlaceId('lisbon', 'belem-tower');
const PORTO_PLACE_ID = getCatalogPlaceId('porto', 'casa-da-musica');
const LAST_REQUEST_OF_SECOND_BATCH = 2 * TILE_BATCH_SIZE;

function createPortoEdit() {
  return { type: 'addStops' as const, stops: [createNewStop({ placeId: PORTO_PLACE_ID })] };
}

function mockTileSource(tileSource: typeof server.dependencies.config.tileSource): void {
  vi.spyOn(server.dependencies.config, 'tileSource', 'get').mockReturnValue(tileSource);
}

describe('a download', () => {
  it('stores every tile of the plan', async () => {
    const { client, plan } = await setUpCompletedDownload(server);

    expect(client.listTilePaths()).toEqual(listPlanTilePaths(plan));
  });

  it('reports the size of its files', async () => {
    const { client, getDownload } = await setUpCompletedDownload(server);

    expect(getDownload()?.sizeBytes).toBe(client.fileStorage.disk.usedBytes);
  });

  it('sends no session token to the tile server', async () => {
    const { tileServer } = await setUpCompletedDownload(server);

    expect(tileServer.requests[0]?.headers.has('Authorization')).toBe(false);
  });

  it('completes without tiles when no tile server is configured', async () => {
    mockTileSource(null);

    const { getDownload } = await setUpCompletedDownload(server);

    expect(getDownload()).toMatchObject({ status: 'complete', hasTiles: false });
  });

  it.each([
    { status: 404, contentType: 'text/html', expectedStatus: 'complete' },
    { status: 503, contentType: 'image/png', expectedStatus: 'interrupted' },
    { status: 200, contentType: 'text/html', expectedStatus: 'interrupted' },
  ])(
    'is $expectedStatus with no tile file after $status $contentType',
    async ({ expectedStatus, ...response }) => {
      const { client, plan, tileServer, getDownload } = await setUpDownload(server);
      Object.assign(tileServer.response, response);

      await client.downloadPlan(plan.id);

      expect(getDownload()?.status).toBe(expectedStatus);
      expect(client.listTilePaths()).toEqual([]);
    },
  );

  it('includes a plan whose creation was still queued', async () => {
    const { client, restartClient } = await setUpDownload(server);
    const planId = randomUUID();
    client.planSync.editPlan(planId, { type: 'createPlan', plan: { title: 'Porto' } });
    await client.startDownload(planId);
    await client.syncPlans();
    client.planSync.clearPlanCache();

    const { planSync } = await restartClient({ isOnline: false });

    expect(planSync.getState().plans[planId]).toMatchObject({ title: 'Porto', version: 1 });
  });
});

describe('stopping a download', () => {
  it('leaves no file after a cancellation', async () => {
    const { client, plan, tileServer } = await setUpDownload(server);
    tileServer.runAtRequest(LAST_REQUEST_OF_SECOND_BATCH, () => client.removeDownload(plan.id));

    await client.downloadPlan(plan.id);

    expect(client.fileStorage.listPaths()).toEqual([]);
    expect(client.getState().downloads).toEqual({});
  });

  it('completes when started again right after a cancellation', async () => {
    const { client, plan } = await setUpCompletedDownload(server);

    client.removeDownload(plan.id);
    await client.downloadPlan(plan.id);

    expect(client.listTilePaths()).toEqual(listPlanTilePaths(plan));
  });

  it('stays paused after a restart', async () => {
    const { client, plan, tileServer, restartClient } = await setUpDownload(server);
    tileServer.runAtRequest(LAST_REQUEST_OF_SECOND_BATCH, () => client.pauseDownload(plan.id));
    await client.downloadPlan(plan.id);

    const restartedClient = await restartClient({ isOnline: true });

    expect(restartedClient.getState().downloads[plan.id]?.status).toBe('paused');
    expect(tileServer.requests).toHaveLength(LAST_REQUEST_OF_SECOND_BATCH);
  });

  it('repeats only the aborted batch when resumed', async () => {
    const { client, plan, tileServer } = await setUpDownload(server);
    tileServer.runAtRequest(LAST_REQUEST_OF_SECOND_BATCH, () => client.pauseDownload(plan.id));
    await client.downloadPlan(plan.id);

    await client.downloadPlan(plan.id);

    expect(tileServer.requests).toHaveLength(listPlanTilePaths(plan).length + TILE_BATCH_SIZE);
  });

  it('resumes by itself after the app was killed', async () => {
    const { client, plan, tileServer, restartClient } = await setUpDownload(server);
    tileServer.runAtRequest(LAST_REQUEST_OF_SECOND_BATCH, client.planSync.stop);
    await client.downloadPlan(plan.id);

    const restartedClient = await restartClient({ isOnline: true });

    expect(restartedClient.getState().downloads[plan.id]?.status).toBe('complete');
    expect(tileServer.requests).toHaveLength(listPlanTilePaths(plan).length + TILE_BATCH_SIZE);
  });
});

describe('a cold start with no connection', () => {
  it('restores a plan that the plan cache has evicted', async () => {
    const { client, plan, restartClient } = await setUpCompletedDownload(server);
    client.planSync.clearPlanCache();

    const { planSync } = await restartClient({ isOnline: false });

    expect(planSync.getState().plans[plan.id]).toEqual(plan);
  });

  it('restores the place details', async () => {
    const { user, restartClient } = await setUpCompletedDownload(server);
    const response = await user.api.get(`/places/${BELEM_TOWER_ID}`).expect(200);

    const restartedClient = await restartClient({ isOnline: false });

    expect(restartedClient.findPlaceDetail(BELEM_TOWER_ID)).toEqual(response.body);
  });

  it('keeps the download complete', async () => {
    const { plan, restartClient } = await setUpCompletedDownload(server);

    const restartedClient = await restartClient({ isOnline: false });

    expect(restartedClient.getState().downloads[plan.id]?.status).toBe('complete');
  });

  it('keeps the tiles of a stop that is removed offline, for its Undo', async () => {
    const { plan, restartClient } = await setUpCompletedDownload(server);
    const client = await restartClient({ isOnline: false });

    client.planSync.editPlan(plan.id, { type: 'removeStops', stopIds: getStopIds(plan.stops) });
    await client.waitUntilIdle();

    expect(client.listTilePaths()).toEqual(listPlanTilePaths(plan));
  });
});

describe('keeping a download current', () => {
  it('adds the detail of a stop that another device added', async () => {
    const { client, user, plan } = await setUpCompletedDownload(server);

    await postEdit(user, plan.id, createPortoEdit());
    await client.syncPlans();

    expect(client.findPlaceDetail(PORTO_PLACE_ID)?.city).toBe('Porto');
  });

  it('holds exactly the tiles of the changed route', async () => {
    const { client, user, plan } = await setUpCompletedDownload(server);

    await postEdit(user, plan.id, createPortoEdit());
    await postEdit(user, plan.id, { type: 'removeStops', stopIds: getStopIds(plan.stops) });
    await client.syncPlans();

    const expectedPaths = listPlanTilePaths(await fetchPlan(user, plan.id));
    expect(new Set(client.listTilePaths())).toEqual(new Set(expectedPaths));
  });

  it('stores the latest version of the plan', async () => {
    const { client, plan, restartClient } = await setUpCompletedDownload(server);
    client.planSync.editPlan(plan.id, { type: 'updatePlan', changes: { title: 'Renamed' } });
    await client.syncPlans();
    client.planSync.clearPlanCache();

    const { planSync } = await restartClient({ isOnline: false });

    expect(planSync.getState().plans[plan.id]?.title).toBe('Renamed');
  });

  it.each([
    { change: 'key', attribution: TILE_ENVIRONMENT.TILE_ATTRIBUTION, expectedFetchCount: 1 },
    { change: 'provider', attribution: '© Other tiles', expectedFetchCount: 2 },
  ])(
    'has fetched each tile $expectedFetchCount times after a new $change',
    async ({ attribution, expectedFetchCount }) => {
      const { plan, tileServer, restartClient } = await setUpCompletedDownload(server);
      mockTileSource({ urlTemplate: '/other/{z}/{x}/{y}', attribution });

      await restartClient({ isOnline: true });

      expect(tileServer.requests).toHaveLength(expectedFetchCount * listPlanTilePaths(plan).length);
    },
  );

  it('replaces unreadable files', async () => {
    const { client, restartClient } = await setUpCompletedDownload(server);
    const jsonPaths = client.fileStorage.listPaths().filter((path) => path.endsWith('.json'));
    for (const path of jsonPaths) await client.fileStorage.writeFile(path, new Uint8Array(3));

    const restartedClient = await restartClient({ isOnline: true });

    expect(restartedClient.findPlaceDetail(BELEM_TOWER_ID)?.id).toBe(BELEM_TOWER_ID);
  });

  it('deletes files that a backup restored without their record', async () => {
    const { client, user } = await setUpCompletedDownload(server);
    const { fileStorage } = client;

    const restoredClient = await createDownloadClient(server, user, { fileStorage });
    restoredClient.planSync.stop();

    expect(fileStorage.listPaths()).toEqual([]);
  });

  it('is removed with its plan', async () => {
    const { client, plan } = await setUpCompletedDownload(server);

    client.planSync.editPlan(plan.id, { type: 'deletePlan' });
    await client.syncPlans();

    expect(client.fileStorage.listPaths()).toEqual([]);
  });

  it('is removed when the user loses access', async () => {
    const { owner, editor, folder, plan } = await createSharedPlan(server);
    const { client } = await setUpCompletedDownload(server, { user: editor, plan });

    await owner.api.delete(`/folders/${folder.id}/members/${editor.id}`).expect(204);
    await client.syncPlans();

    expect(client.fileStorage.listPaths()).toEqual([]);
  });
});
