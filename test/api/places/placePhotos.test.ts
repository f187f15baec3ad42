import { createServer } from 'node:http';
import path from 'node:path';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { importPhotos } from '@wayfinch/backend/src/catalog/import/importPhotos.ts';
import { formatImportReport } from '@wayfinch/backend/src/catalog/import/importReport.ts';
import { insertImage } from '@wayfinch/backend/src/models/image.model.ts';
import { insertPlacePhoto } from '@wayfinch/backend/src/models/placePhoto.model.ts';
import { listenOnPort } from '@wayfinch/backend/src/startServer.ts';
import { placeDetailSchema } from '@wayfinch/common';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createSolidImage } from '../../support/createSolidImage.ts';
import { createUser } from '../../support/createUser.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { runWithFiles } from './placeTestHelpers.ts';

const TOWER_ID = getCatalogPlaceId('lisbon', 'belem-tower');
const PNG = await createSolidImage(2000, 100).png().toBuffer();

const server = await setUpTestServer();
const { database, clock } = server.dependencies;
const user = await createUser(server, { displayName: 'Marta' });

const photoHost = createServer((request, response) => {
  response.writeHead(request.url === '/tower.png' ? 200 : 404).end(PNG);
});
const photoHostUrl = `http://127.0.0.1:${await listenOnPort(photoHost, 0, '127.0.0.1')}`;

afterAll(() => void photoHost.close());

beforeEach(async () => {
  await database.deleteFrom('images').execute();
});

function importPhotoRow(row: string): Promise<string> {
  const files = {
    'photos.csv': `place,image,credit\n${row}`,
    'tower.png': PNG,
    'broken.png': 'text',
  };
  return runWithFiles(files, async (directory) => {
    const filePath = path.join(directory, 'photos.csv');
    return formatImportReport(await importPhotos(server.dependencies, { filePath }));
  });
}

async function listTowerPhotos() {
  const response = await user.api.get(`/places/${TOWER_ID}`);
  return placeDetailSchema.parse(response.body).photos;
}

async function addTravelerPhoto({ isHidden }: { isHidden: boolean }): Promise<void> {
  const image = { jpeg: PNG, width: 2000, height: 100, createdAt: clock.now() };
  const imageId = await insertImage(database, { ...image, ownerId: user.id, isHidden });
  await insertPlacePhoto(database, { imageId, placeId: TOWER_ID });
}

describe('importPhotos', () => {
  it.each([TOWER_ID, 'Q215003', 'lisbon/belem-tower', '"Torre de Belem, Lisbon"'])(
    'finds the place by %s',
    async (reference) => {
      await importPhotoRow(`${reference},tower.png,Rui (CC BY 4.0)`);

      expect(await listTowerPhotos()).toMatchObject([{ credit: 'Rui (CC BY 4.0)' }]);
    },
  );

  it('serves a resized JPEG copy of a download', async () => {
    await importPhotoRow(`Belém Tower,${photoHostUrl}/tower.png,Rui`);
    const [photo] = await listTowerPhotos();

    const response = await fetch(`${server.url}${photo?.url}`);

    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 80,
    });
  });

  it.each([
    ['file', 'tower.png'],
    ['URL', `${photoHostUrl}/tower.png`],
  ])('only updates the credit of a %s on a rerun', async (_kind, image) => {
    await importPhotoRow(`Belém Tower,${image},Rui`);

    await importPhotoRow(`Belém Tower,${image},Rui Costa`);

    expect(await listTowerPhotos()).toMatchObject([{ credit: 'Rui Costa' }]);
  });

  it.each([
    ['place not found', 'Nowhere Tower,tower.png,Rui'],
    ['place is ambiguous', 'Pantheon,tower.png,Rui'],
    ['credit is missing', 'Belém Tower,tower.png,'],
    ['no such file', 'Belém Tower,missing.png,Rui'],
    ['Image decoding failed', 'Belém Tower,broken.png,Rui'],
    ['returned status 404', `Belém Tower,${photoHostUrl}/missing.png,Rui`],
  ])('skips a row with the cause %j', async (cause, row) => {
    expect(await importPhotoRow(row)).toContain(cause);
  });
});

describe("a traveler's photo", () => {
  it('is credited to its owner', async () => {
    await addTravelerPhoto({ isHidden: false });

    expect(await listTowerPhotos()).toMatchObject([{ credit: 'Marta' }]);
  });

  it('is left out while it is hidden', async () => {
    await addTravelerPhoto({ isHidden: true });

    expect(await listTowerPhotos()).toEqual([]);
  });

  it("follows the operator's photos", async () => {
    await addTravelerPhoto({ isHidden: false });

    await importPhotoRow('Belém Tower,tower.png,Rui');

    expect(await listTowerPhotos()).toMatchObject([{ credit: 'Rui' }, { credit: 'Marta' }]);
  });
});
