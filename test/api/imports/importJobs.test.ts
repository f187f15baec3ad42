import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  enqueueImportRun,
  findImportJob,
  insertImportJob,
} from '@wayfinch/backend/src/models/importJob.model.ts';
import { deleteExpiredImports } from '@wayfinch/backend/src/services/imports/endImport.ts';
import { runImport } from '@wayfinch/backend/src/services/imports/runImport.ts';
import { renderCover } from '@wayfinch/dev-api/src/sampleLinks/renderPostImage.ts';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import {
  ApiError,
  IMPORT_TIMEOUT_MS,
  MAX_IMAGE_BYTES,
  MAX_IMPORT_TEXT_LENGTH,
  MAX_IMPORTS_PER_DAY,
} from '@wayfinch/common';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectSocket } from '../../support/connectSocket.ts';
import { createTestServer } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import {
  getImportJob,
  importSource,
  postLink,
  putScreenshot,
  waitUntilImportEnds,
} from '../../support/importRequests.ts';
import { startPendingImport } from '../../support/pendingAiCalls.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createTestDatabase } from '../../support/testDatabase.ts';
import { waitUntil } from '../../support/waitUntil.ts';

const VIDEO_URL = SAMPLE_POSTS.youtube.url;

const server = await setUpTestServer();
const { aiClient, database } = server.dependencies;
const screenshot = await sharp(await renderCover('Carmo Convent'))
  .withExif({ IFD0: { Artist: 'Ana' } })
  .toBuffer();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});
afterEach(() => vi.restoreAllMocks());

async function setUsedImportCount(usedCount: number): Promise<void> {
  const windowStart = new Date('2027-05-10T00:00:00Z');
  const counter = { subject: user.id, name: 'imports', windowStart, usedCount };
  await database.insertInto('quotaCounters').values(counter).execute();
}

describe('POST /imports', () => {
  it('refuses an unsupported link', async () => {
    const response = await postLink(user, 'https://example.com/video/1').expect(422);

    expect(getErrorCode(response)).toBe('LINK_NOT_SUPPORTED');
  });

  it('creates no job for an unsupported link', async () => {
    await postLink(user, 'https://example.com/video/1');

    await user.api.get('/imports').expect({ items: [], nextCursor: null });
  });

  it('refuses text above the length limit', async () => {
    await postLink(user, VIDEO_URL.padEnd(MAX_IMPORT_TEXT_LENGTH + 1)).expect(400);
  });

  it('requires AI consent', async () => {
    const newUser = await createUser(server, { hasAiConsent: false });

    expect(getErrorCode(await postLink(newUser, VIDEO_URL))).toBe('AI_CONSENT_REQUIRED');
  });

  it('creates one job for a repeated id', async () => {
    const { id } = await importSource(user, VIDEO_URL);

    await postLink(user, VIDEO_URL, id).expect(202);

    expect((await user.api.get('/imports')).body).toMatchObject({
      items: [{ id, status: 'done' }],
    });
  });
});

describe('daily limit', () => {
  beforeEach(() => setUsedImportCount(MAX_IMPORTS_PER_DAY - 1));

  it('refuses the import after the last one', async () => {
    await importSource(user, VIDEO_URL);

    expect(getErrorCode(await postLink(user, VIDEO_URL))).toBe('IMPORT_QUOTA_EXCEEDED');
  });

  it('does not count an import whose AI call failed', async () => {
    vi.spyOn(aiClient, 'extractPlaces').mockRejectedValueOnce(new ApiError('AI_UNAVAILABLE', ''));
    await importSource(user, VIDEO_URL);

    expect((await importSource(user, VIDEO_URL)).status).toBe('done');
  });
});

describe('a running job', () => {
  it('sends each stage over the socket', async () => {
    const socket = await connectSocket(server, user.token);
    const events: string[] = [];
    socket.on('import:progress', ({ status, stage }) => events.push(stage ?? status));

    await postLink(user, VIDEO_URL);

    await waitUntil(() => events.includes('done'));
    expect(events).toEqual(['fetching', 'extracting', 'resolving', 'done']);
  });

  it.each([
    [IMPORT_TIMEOUT_MS - 1, { status: 'analyzing', stage: 'extracting' }],
    [IMPORT_TIMEOUT_MS, { status: 'failed', error: 'TIMEOUT' }],
  ])('after %i ms is %o', async (elapsedMs, expected) => {
    const { id } = await startPendingImport(server, user);

    server.clock.advanceTime(elapsedMs);

    expect(await getImportJob(user, id)).toMatchObject(expected);
  });

  it('aborts its AI call when it is deleted', async () => {
    const { id, aiSignal } = await startPendingImport(server, user);

    await Promise.all([once(aiSignal, 'abort'), user.api.delete(`/imports/${id}`)]);

    expect(aiSignal.aborted).toBe(true);
  });

  it('is not run by a second worker', async () => {
    const { id } = await startPendingImport(server, user);

    await runImport(server.dependencies, id, new AbortController().signal);

    expect(aiClient.extractPlaces).toHaveBeenCalledOnce();
  });

  it('is taken over after the lease of a crashed worker has expired', async () => {
    const id = randomUUID();
    const now = server.clock.now();
    await insertImportJob(database, {
      id,
      userId: user.id,
      sourceType: 'link',
      sourceText: VIDEO_URL,
      language: 'en',
      status: 'analyzing',
      createdAt: now,
      leaseExpiresAt: now,
    });

    await enqueueImportRun(database, id);

    expect((await waitUntilImportEnds(user, id)).status).toBe('done');
  });

  it('finishes after a server restart', async () => {
    const sharedDatabase = await createTestDatabase();
    onTestFinished(sharedDatabase.drop);
    const environment = { DATABASE_URL: sharedDatabase.url };
    const firstServer = await createTestServer({ environment });
    const owner = await createUser(firstServer);
    const { id } = await startPendingImport(firstServer, owner);

    await firstServer.stop();
    const secondServer = await createTestServer({ environment });
    onTestFinished(secondServer.stop);

    const job = await waitUntilImportEnds(
      await createUser(secondServer, { email: owner.email }),
      id,
    );
    expect(job.status).toBe('done');
  });
});

describe('screenshots', () => {
  it('sends the recognized text to the model', async () => {
    const extractPlaces = vi.spyOn(aiClient, 'extractPlaces');

    await importSource(user, screenshot);

    expect(extractPlaces.mock.lastCall?.[0].texts.join()).toContain('Carmo Convent');
  });

  it('sends the image to the model without its metadata', async () => {
    const extractPlaces = vi.spyOn(aiClient, 'extractPlaces');

    await importSource(user, screenshot);

    const { format, exif } = await sharp(extractPlaces.mock.lastCall?.[0].jpegImages[0]).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  });

  it('deletes the image when the job ends', async () => {
    const { id } = await importSource(user, screenshot);

    expect(await findImportJob(database, id)).toHaveProperty('jpeg', null);
  });

  it.each([
    ['text', Buffer.from('not an image'), 'INVALID_IMAGE'],
    ['a truncated JPEG', screenshot.subarray(0, screenshot.length / 2), 'INVALID_IMAGE'],
    ['a file above 10 MB', Buffer.alloc(MAX_IMAGE_BYTES + 1), 'IMAGE_TOO_LARGE'],
  ])('refuses %s', async (_description, bytes, expectedCode) => {
    expect(getErrorCode(await putScreenshot(user, bytes))).toBe(expectedCode);
  });

  it('refuses a JPEG whose header states 16,000 by 16,000 pixels', async () => {
    const jpeg = Buffer.from(screenshot);
    const heightOffset = jpeg.indexOf('ffc0001108', 0, 'hex') + 5;
    jpeg.writeUInt16BE(16_000, heightOffset);
    jpeg.writeUInt16BE(16_000, heightOffset + 2);

    expect(getErrorCode(await putScreenshot(user, jpeg))).toBe('IMAGE_TOO_LARGE');
  });

  it.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
    'refuses a %s body with no file',
    async (contentType) => {
      await user.api.put(`/imports/${randomUUID()}/image`).type(contentType).send('{}').expect(400);
    },
  );
});

describe('stored jobs', () => {
  it.each(['get', 'delete'] as const)('answers %s by another user with 404', async (method) => {
    const { id } = await importSource(user, VIDEO_URL);
    const otherUser = await createUser(server);

    await otherUser.api[method](`/imports/${id}`).expect(404);
  });

  it("answers a new import with another user's id with 404", async () => {
    const { id } = await importSource(user, VIDEO_URL);

    await postLink(await createUser(server), VIDEO_URL, id).expect(404);
  });

  it('lists the newest first', async () => {
    const olderJob = await importSource(user, VIDEO_URL);
    server.clock.advanceTime(1000);
    const newerJob = await importSource(user, VIDEO_URL);

    const response = await user.api.get('/imports');

    expect(response.body).toMatchObject({ items: [{ id: newerJob.id }, { id: olderJob.id }] });
  });

  it('deletes a job after 90 days', async () => {
    const { id } = await importSource(user, VIDEO_URL);
    server.clock.setTime('2027-08-09T09:00:00Z');

    await deleteExpiredImports(server.dependencies);

    expect(await findImportJob(database, id)).toBeUndefined();
  });
});
