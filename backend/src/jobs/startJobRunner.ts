import { once } from 'node:events';
import { setTimeout as waitForMs } from 'node:timers/promises';
import { idParamsSchema } from '@wayfinch/common';
import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredRows } from '../services/cleanup.service.ts';
import { deleteExpiredImports } from '../services/imports/endImport.ts';
import { runImport } from '../services/imports/runImport.ts';
import { sendModerationNotice } from '../services/moderation/notice.service.ts';
import { deleteExpiredPlanRows } from '../services/plans/planCleanup.service.ts';

/** An import spends most of its time waiting for a platform or the model. */
const JOB_CONCURRENCY = 10;
const RESTART_DELAY_MS = 1000;

interface JobRunner {
  /** Returns running imports to the queue. */
  stop: () => Promise<void>;
}

function createRunner(dependencies: Dependencies): Promise<Runner> {
  const { pool, logger } = dependencies;
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // On shutdown, a running import returns to the queue at once.
    gracefulShutdownAbortTimeout: 0,
    // Only with batching does stop() wait for these writes, which must precede pool.end().
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level: string, message) => {
      if (level === 'error') logger.error(message);
    }),
    taskList: {
      runImport: (payload, { abortSignal }) =>
        runImport(dependencies, idParamsSchema.parse(payload).id, abortSignal),
      sendModerationNotice: (payload, { job }) =>
        sendModerationNotice(dependencies, payload, {
          isLastAttempt: job.attempts >= job.max_attempts,
        }),
      deleteExpiredImports: () => deleteExpiredImports(dependencies),
      deleteExpiredRows: () => deleteExpiredRows(dependencies),
      deleteExpiredPlanRows: () => deleteExpiredPlanRows(dependencies),
    },
    crontab: [
      // The privacy page states that sign-in counters end with their hour.
      '1 * * * * deleteExpiredRows',
      '32 * * * * deleteExpiredImports',
      '47 3 * * * deleteExpiredPlanRows',
    ].join('\n'),
  });
}

/** graphile-worker exits when it cannot record the end of a job, so this starts it again. */
export async function startJobRunner(dependencies: Dependencies): Promise<JobRunner> {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function waitForExit(runner: Runner): Promise<void> {
    await Promise.race([runner.promise, stopRequest]);
    if (stopController.signal.aborted) await runner.stop();
  }

  async function superviseRunner(firstRunner: Runner): Promise<void> {
    await waitForExit(firstRunner);
    while (!stopController.signal.aborted) {
      try {
        await waitForExit(await createRunner(dependencies));
      } catch (error) {
        dependencies.logger.warn('Job runner restart failed', { error });
        await waitForMs(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunner(await createRunner(dependencies));
  return {
    stop: () => {
      stopController.abort();
      return supervision;
    },
  };
}
