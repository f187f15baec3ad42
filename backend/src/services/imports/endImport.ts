import {
  IMPORT_TIMEOUT_MS,
  MAX_IMPORTS_PER_DAY,
  type ImportErrorCode,
  type ImportJob,
} from '@wayfinch/common';
import { subDays } from 'date-fns/subDays';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Dependencies } from '../../dependencies.ts';
import { insertCandidates } from '../../models/importCandidate.model.ts';
import {
  deleteImportJobsBefore,
  listActiveImportJobs,
  updateActiveImportJob,
  type ImportJobRow,
} from '../../models/importJob.model.ts';
import { insertPrivatePlaces } from '../../models/place.model.ts';
import { getUserRoom } from '../../realtime/socketServer.ts';
import { refundQuota, type Quota } from '../quota.service.ts';
import { toCandidateFields, type ResolvedCandidate } from './resolveCandidates.ts';

const RETENTION_DAYS = 90;

/** A private or blocked post is not refunded, so the quota also limits requests to the platforms. */
const REFUNDED_ERROR_CODES: ImportErrorCode[] = [
  'TIMEOUT',
  'ANALYSIS_FAILED',
  'PLATFORM_UNREACHABLE',
];

export const IMPORT_QUOTA: Quota = {
  name: 'imports',
  limit: MAX_IMPORTS_PER_DAY,
  window: 'day',
  errorCode: 'IMPORT_QUOTA_EXCEEDED',
};

export interface ImportOutcome extends Partial<
  Pick<ImportJob, 'error' | 'title' | 'texts' | 'area'>
> {
  status: 'done' | 'empty' | 'failed';
  candidates?: ResolvedCandidate[];
}

/** Stores `outcome` and deletes the screenshot. Only the first outcome of a job takes effect. */
export async function endImport(
  { database, socketServer }: Dependencies,
  { id, userId, createdAt }: Pick<ImportJobRow, 'id' | 'userId' | 'createdAt'>,
  { candidates = [], texts = [], ...outcome }: ImportOutcome,
): Promise<void> {
  const { status, error } = outcome;
  const changes = { ...outcome, texts: JSON.stringify(texts), stage: null, jpeg: null };
  const approximatePlaces = candidates.flatMap(({ place }) =>
    place?.origin === 'approximate' ? place : [],
  );
  // An outcome with texts has had a successful AI call.
  const isRefunded = texts.length === 0 && error && REFUNDED_ERROR_CODES.includes(error);

  const wasActive = await database.transaction().execute(async (transaction) => {
    if (!(await updateActiveImportJob(transaction, id, changes))) return false;
    await insertPrivatePlaces(transaction, approximatePlaces);
    await insertCandidates(transaction, id, candidates.map(toCandidateFields));
    if (isRefunded)
      await refundQuota(transaction, IMPORT_QUOTA, { subject: userId, usedAt: createdAt });
    return true;
  });
  if (!wasActive) return;
  socketServer.to(getUserRoom(userId)).emit('import:progress', { id, status, stage: null });
}

export async function failExpiredImports(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const jobs = await listActiveImportJobs(
    database,
    subMilliseconds(clock.now(), IMPORT_TIMEOUT_MS),
  );
  for (const job of jobs)
    await endImport(dependencies, job, { status: 'failed', error: 'TIMEOUT' });
}

export async function deleteExpiredImports(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  await failExpiredImports(dependencies);
  await deleteImportJobsBefore(database, subDays(clock.now(), RETENTION_DAYS));
}
