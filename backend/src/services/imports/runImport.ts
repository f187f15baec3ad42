import { setTimeout as waitForMs } from 'node:timers/promises';
import { hasErrorCode, isImportActive, type ImportStage } from '@wayfinch/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isConnectionError } from '../../database/isConnectionError.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  acquireImportLease,
  enqueueImportRun,
  findImportJob,
  updateActiveImportJob,
  type ImportJobKey,
} from '../../models/importJob.model.ts';
import { getUserRoom } from '../../realtime/socketServer.ts';
import { analyzeImport } from './analyzeImport.ts';
import { endImport, failExpiredImports } from './endImport.ts';
import type { ImportContext } from './importContext.ts';

const IMPORT_LEASE_MS = 10_000;
const LEASE_RENEWAL_INTERVAL_MS = 500;

async function reportStage(
  { database, socketServer }: Dependencies,
  { id, userId }: ImportJobKey,
  stage: ImportStage,
): Promise<void> {
  if (!(await updateActiveImportJob(database, id, { stage }))) return;
  socketServer.to(getUserRoom(userId)).emit('import:progress', { id, status: 'analyzing', stage });
}

/** Resolves when the job has timed out or has been cancelled, on any instance. */
async function renewLeaseWhileActive(context: ImportContext): Promise<void> {
  const { database, clock, job, signal } = context;
  let isActive = true;
  while (isActive) {
    await waitForMs(LEASE_RENEWAL_INTERVAL_MS, undefined, { signal });
    await failExpiredImports(context);
    const leaseExpiresAt = addMilliseconds(clock.now(), IMPORT_LEASE_MS);
    isActive = await updateActiveImportJob(database, job.id, { leaseExpiresAt });
  }
}

async function storeOutcome(context: ImportContext): Promise<void> {
  const { job, logger, signal } = context;
  try {
    await endImport(context, job, await analyzeImport(context));
  } catch (error) {
    // After an abort, the error is only its consequence.
    if (signal.aborted) return;
    // The job stays active, so the queue runs it again once PostgreSQL is back.
    if (isConnectionError(error)) throw error;
    logger.log(hasErrorCode(error, 'AI_UNAVAILABLE') ? 'warn' : 'error', 'Import failed', {
      error,
    });
    await endImport(context, job, { status: 'failed', error: 'ANALYSIS_FAILED' });
  }
}

async function releaseLease({ database, clock }: Dependencies, jobId: string): Promise<void> {
  await updateActiveImportJob(database, jobId, { leaseExpiresAt: clock.now() });
  await enqueueImportRun(database, jobId);
}

/** The worker task. Does nothing while another worker holds the lease of the job. */
export async function runImport(
  dependencies: Dependencies,
  jobId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { database, clock } = dependencies;
  await failExpiredImports(dependencies);
  const job = await findImportJob(database, jobId);
  if (!job || !isImportActive(job)) return;

  // graphile-worker keeps the task of a crashed process locked for 4 hours. This one takes over.
  await enqueueImportRun(database, jobId, IMPORT_LEASE_MS);
  const now = clock.now();
  const leaseExpiresAt = addMilliseconds(now, IMPORT_LEASE_MS);
  if (!(await acquireImportLease(database, jobId, { now, leaseExpiresAt }))) return;

  const abortController = new AbortController();
  const context: ImportContext = {
    ...dependencies,
    job,
    signal: AbortSignal.any([abortController.signal, shutdownSignal]),
    reportStage: (stage) => reportStage(dependencies, job, stage),
  };
  try {
    await Promise.race([storeOutcome(context), renewLeaseWhileActive(context)]);
  } catch (error) {
    if (!shutdownSignal.aborted) throw error;
  } finally {
    abortController.abort();
  }
  if (shutdownSignal.aborted) await releaseLease(dependencies, jobId);
}
