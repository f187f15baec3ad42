import { MAX_OFFLINE_STORAGE_BYTES } from '@wayfinch/common';
import { listPlanTilePaths } from '@wayfinch/mobile/src/services/offline/planTiles';
import { MIN_FREE_DISK_BYTES } from '@wayfinch/mobile/src/services/offline/storageQuota';
import { describe, expect, it, vi } from 'vitest';
import { createCatalogStops, postEdit } from '../support/planRequests.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { postLisbonPlan, setUpDownload, TILE_ENVIRONMENT } from './setUpDownload.ts';

const server = await setUpTestServer({ environment: TILE_ENVIRONMENT });

/** Enough for a plan and its place details, but not for its tiles. */
const REMAINING_BYTES = 100_000;

/** Completes a download that leaves REMAINING_BYTES until `limit`. */
async function setUpDownloadNearLimit(limit: string) {
  const fixture = await setUpDownload(server);
  const { client, plan, tileServer } = fixture;
  const { disk } = client.fileStorage;
  if (limit === 'capExceeded') {
    const totalBytes = MAX_OFFLINE_STORAGE_BYTES - REMAINING_BYTES;
    tileServer.response.data = new ArrayBuffer(totalBytes / listPlanTilePaths(plan).length);
  }
  await client.downloadPlan(plan.id);
  if (limit === 'diskFull') {
    disk.capacityBytes = disk.usedBytes + MIN_FREE_DISK_BYTES + REMAINING_BYTES;
  }

  async function addDistantStop(): Promise<void> {
    const stops = createCatalogStops('tokyo', ['senso-ji']);
    await postEdit(fixture.user, plan.id, { type: 'addStops', stops });
    await client.syncPlans();
  }
  return { ...fixture, addDistantStop };
}

describe.each(['capExceeded', 'diskFull'])('at the limit %s', (limit) => {
  it('refuses a new download before requesting a tile', async () => {
    const { client, user, plan, tileServer } = await setUpDownloadNearLimit(limit);
    const secondPlan = await postLisbonPlan(user);

    await client.downloadPlan(secondPlan.id);

    expect(client.getState().refusal).toEqual({ planId: secondPlan.id, limit });
    expect(tileServer.requests).toHaveLength(listPlanTilePaths(plan).length);
  });

  it('leaves the files as they were after a refusal', async () => {
    const { client, user } = await setUpDownloadNearLimit(limit);
    const expectedPaths = client.fileStorage.listPaths();

    await client.downloadPlan((await postLisbonPlan(user)).id);

    expect(client.fileStorage.listPaths()).toEqual(expectedPaths);
  });

  it('keeps a download whose update does not fit', async () => {
    const { client, plan, addDistantStop, getDownload } = await setUpDownloadNearLimit(limit);

    await addDistantStop();

    expect(getDownload()).toMatchObject({ status: limit, isAvailable: true });
    expect(client.listTilePaths()).toEqual(listPlanTilePaths(plan));
  });
});

it('completes a blocked update once there is space', async () => {
  const { client, plan, addDistantStop, getDownload } = await setUpDownloadNearLimit('diskFull');
  await addDistantStop();

  client.fileStorage.disk.capacityBytes = Infinity;
  await client.downloadPlan(plan.id);

  expect(getDownload()?.status).toBe('complete');
});

it('stays below the cap while parallel downloads outgrow their estimates', async () => {
  const { client, user, plan, tileServer } = await setUpDownload(server);
  const secondPlan = await postLisbonPlan(user);
  tileServer.response.data = new ArrayBuffer(MAX_OFFLINE_STORAGE_BYTES / 100);
  const { writeFile, disk } = client.fileStorage;
  let peakBytes = 0;
  vi.spyOn(client.fileStorage, 'writeFile').mockImplementation(async (path, bytes) => {
    await writeFile(path, bytes);
    peakBytes = Math.max(peakBytes, disk.usedBytes);
  });

  await Promise.all([plan.id, secondPlan.id].map(client.downloadPlan));

  expect(client.getState().refusal?.limit).toBe('capExceeded');
  expect(peakBytes).toBeLessThanOrEqual(MAX_OFFLINE_STORAGE_BYTES);
});

it('reports a full disk when another app fills it during a write', async () => {
  const { client, plan } = await setUpDownload(server);
  const { writeFile, disk } = client.fileStorage;
  vi.spyOn(client.fileStorage, 'writeFile').mockImplementation((path, bytes) => {
    disk.capacityBytes = 0;
    return writeFile(path, bytes);
  });

  await client.downloadPlan(plan.id);

  expect(client.getState().refusal?.limit).toBe('diskFull');
});
