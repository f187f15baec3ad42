import { randomUUID } from 'node:crypto';
import { setTimeout as waitForMs } from 'node:timers/promises';
import { importJobSchema, isImportActive, type ImportJob } from '@wayfinch/common';
import type { TestUser } from './createUser.ts';

const POLL_INTERVAL_MS = 20;

export function postLink(user: TestUser, url: string, id: string = randomUUID()) {
  return user.api.post('/imports').send({ id, url });
}

export function putScreenshot(user: TestUser, image: Buffer, id: string = randomUUID()) {
  return user.api.put(`/imports/${id}/image`).attach('image', image, 'screenshot.jpg');
}

export async function getImportJob(user: TestUser, id: string): Promise<ImportJob> {
  return importJobSchema.parse((await user.api.get(`/imports/${id}`).expect(200)).body);
}

export async function waitUntilImportEnds(user: TestUser, id: string): Promise<ImportJob> {
  const job = await getImportJob(user, id);
  if (!isImportActive(job)) return job;
  await waitForMs(POLL_INTERVAL_MS);
  return waitUntilImportEnds(user, id);
}

/** Imports pasted text or a screenshot, and returns the ended job. */
export async function importSource(user: TestUser, source: string | Buffer): Promise<ImportJob> {
  const id = randomUUID();
  const request =
    typeof source === 'string' ? postLink(user, source, id) : putScreenshot(user, source, id);
  await request.expect(202);
  return waitUntilImportEnds(user, id);
}
