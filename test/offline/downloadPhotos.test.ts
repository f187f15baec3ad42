import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { insertImage } from '@wayfinch/backend/src/models/image.model.ts';
import { insertPlacePhoto } from '@wayfinch/backend/src/models/placePhoto.model.ts';
import { getStopIds } from '@wayfinch/common';
import { MAX_DOWNLOADED_PHOTOS_PER_PLACE } from '@wayfinch/mobile/src/services/offline/downloadPhotos';
import { beforeEach, expect, it } from 'vitest';
import { postEdit } from '../support/planRequests.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { setUpCompletedDownload } from './setUpDownload.ts';

const server = await setUpTestServer();
const { database, clock } = server.dependencies;

const BELEM_TOWER_ID = getCatalogPlaceId('lisbon', 'belem-tower');
const PHOTO_CONTENT = 'The bytes of a photo';

beforeEach(async () => {
  await database.deleteFrom('images').execute();
});

async function downloadWithPhotos(photoCount = 1) {
  for (let index = 0; index < photoCount; index++) {
    const image = { jpeg: Buffer.from(PHOTO_CONTENT), width: 4, height: 3, createdAt: clock.now() };
    const imageId = await insertImage(database, image);
    await insertPlacePhoto(database, { imageId, placeId: BELEM_TOWER_ID });
  }
  const fixture = await setUpCompletedDownload(server, { hasFakeTileServer: false });
  const listPhotoPaths = () =>
    fixture.client.fileStorage.listPaths().filter((path) => path.includes('/photos/'));
  return { ...fixture, listPhotoPaths };
}

it('has the photo of a place after a cold start with no connection', async () => {
  const { restartClient } = await downloadWithPhotos();

  const client = await restartClient({ isOnline: false });

  const [photo] = client.findPlaceDetail(BELEM_TOWER_ID)?.photos ?? [];
  const path = (photo && client.findPhotoPath(photo)) ?? '';
  expect(await client.fileStorage.readText(path)).toBe(PHOTO_CONTENT);
});

it('stores at most MAX_DOWNLOADED_PHOTOS_PER_PLACE photos of a place', async () => {
  const { listPhotoPaths } = await downloadWithPhotos(MAX_DOWNLOADED_PHOTOS_PER_PLACE + 1);

  expect(listPhotoPaths()).toHaveLength(MAX_DOWNLOADED_PHOTOS_PER_PLACE);
});

it('counts the photos in the size of the download', async () => {
  const { client, getDownload } = await downloadWithPhotos();

  expect(getDownload()?.sizeBytes).toBe(client.fileStorage.disk.usedBytes);
});

it('deletes the photo of a removed stop', async () => {
  const { client, user, plan, listPhotoPaths } = await downloadWithPhotos();

  await postEdit(user, plan.id, { type: 'removeStops', stopIds: getStopIds(plan.stops) });
  await client.syncPlans();

  expect(listPhotoPaths()).toEqual([]);
});

it('deletes a hidden photo at the next start', async () => {
  const { restartClient, listPhotoPaths } = await downloadWithPhotos();
  await database.updateTable('images').set({ isHidden: true }).execute();

  await restartClient({ isOnline: true });

  expect(listPhotoPaths()).toEqual([]);
});

it('adds the photos to a download of version 1.0.0', async () => {
  const { client, user, plan, restartClient, listPhotoPaths } = await downloadWithPhotos();
  const { fileStorage, planSync } = client;
  const directory = `downloads/v1/${user.id}/${plan.id}`;
  await fileStorage.deleteDirectory(`${directory}/photos`);
  await fileStorage.deleteFile(`${directory}/photos.json`);
  await planSync.context.userStorage.write('planDownloads', {
    [plan.id]: {
      status: 'complete',
      isAvailable: true,
      hasTiles: false,
      progress: 1,
      sizeBytes: 1,
    },
  });

  await restartClient({ isOnline: true });

  expect(listPhotoPaths()).toHaveLength(1);
});
