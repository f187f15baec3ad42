import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Semaphore } from 'es-toolkit';
import { createWorker, OEM, PSM, type Page, type Worker } from 'tesseract.js';

const LANGUAGE_DATA_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);

/** Each worker is a thread that uses one core. */
const MAX_WORKER_COUNT = 2;

export interface OcrWorkerPool {
  recognizePage: (image: Buffer, signal: AbortSignal) => Promise<Page>;
  /** Waits for the running calls, then terminates the workers. */
  stop: () => Promise<void>;
}

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DATA_DIRECTORY,
    cacheMethod: 'none',
    // A failed call rejects. Without a handler, tesseract.js also throws an uncaught exception.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    // AUTO skips photo regions. SPARSE_TEXT tries to read their texture, which is far slower.
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw new Error('Text recognition was aborted');
}

/** Starts its Tesseract workers on first use, and keeps them for later calls. */
export function createOcrWorkerPool(): OcrWorkerPool {
  const semaphore = new Semaphore(MAX_WORKER_COUNT);
  const idleWorkers: Worker[] = [];

  async function runWorker(image: Buffer, signal: AbortSignal): Promise<Page> {
    signal.throwIfAborted();
    const worker = idleWorkers.pop() ?? (await startWorker());
    try {
      signal.throwIfAborted();
      const recognition = worker.recognize(image, {}, { blocks: true });
      const { data } = await Promise.race([recognition, rejectOnAbort(signal)]);
      idleWorkers.push(worker);
      return data;
    } catch (error) {
      // Terminating the worker is the only way to interrupt it.
      await worker.terminate();
      throw error;
    }
  }

  return {
    recognizePage: async (image, signal) => {
      await semaphore.acquire();
      return runWorker(image, signal).finally(() => semaphore.release());
    },
    stop: async () => {
      await Promise.all(Array.from({ length: MAX_WORKER_COUNT }, () => semaphore.acquire()));
      await Promise.all(idleWorkers.map((worker) => worker.terminate()));
    },
  };
}
