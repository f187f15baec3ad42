import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredRows } from '../services/cleanup.service.ts';
import { deleteExpiredPlanRows } from '../services/plans/planCleanup.service.ts';

const JOB_CONCURRENCY = 4;

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const { pool, logger } = dependencies;
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level: string, message) => {
      if (level === 'error') logger.error(message);
    }),
    taskList: {
      deleteExpiredRows: () => deleteExpiredRows(dependencies),
      deleteExpiredPlanRows: () => deleteExpiredPlanRows(dependencies),
    },
    crontab: ['17 * * * * deleteExpiredRows', '47 3 * * * deleteExpiredPlanRows'].join('\n'),
  });
}
