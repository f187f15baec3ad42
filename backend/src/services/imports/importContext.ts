import type { ImportStage } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import type { ImportJobRow } from '../../models/importJob.model.ts';

export interface ImportContext extends Dependencies {
  job: ImportJobRow;
  /** Aborts on cancellation, on the timeout and on shutdown. */
  signal: AbortSignal;
  reportStage: (stage: ImportStage) => Promise<void>;
}
