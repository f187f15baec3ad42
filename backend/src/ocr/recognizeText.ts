import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Semaphore } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';

const LANGUAGE_DATA_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);

/** Each Tesseract worker is a thread that uses one core. */
const MAX_WORKER_COUNT = 2;
/** From 0 to 100. Tesseract reads icons and textures as lines with a lower confidence. */
const MIN_LINE_CONFIDENCE = 50;
/** From 0 to 255. */
const MIN_OVERLAY_TEXT_BRIGHTNESS = 225;

const workerSemaphore = new Semaphore(MAX_WORKER_COUNT);

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw new Error('Text recognition was aborted');
}

async function runWorker(image: Buffer, signal: AbortSignal): Promise<string[]> {
  signal.throwIfAborted();
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DATA_DIRECTORY,
    cacheMethod: 'none',
    // A failed call rejects. Without a handler, tesseract.js also throws an uncaught exception.
    errorHandler: () => undefined,
  });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' });
    const { data } = await Promise.race([
      worker.recognize(image, {}, { blocks: true }),
      rejectOnAbort(signal),
    ]);
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
      .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
      .map((line) => line.text.trim());
  } finally {
    await worker.terminate();
  }
}

async function recognizeLines(image: Sharp, signal: AbortSignal): Promise<string[]> {
  await workerSemaphore.acquire();
  try {
    return await runWorker(await image.png({ compressionLevel: 1 }).toBuffer(), signal);
  } finally {
    workerSemaphore.release();
  }
}

/**
 * Returns the lines of Latin script in `jpeg`. A second pass reads only the white pixels, because
 * Tesseract's own threshold loses white text over a photo.
 */
export async function recognizeText(jpeg: Buffer, signal: AbortSignal): Promise<string> {
  const images = [
    sharp(jpeg).greyscale(),
    sharp(jpeg).threshold(MIN_OVERLAY_TEXT_BRIGHTNESS).negate(),
  ];
  const linesByPass = await Promise.all(images.map((image) => recognizeLines(image, signal)));
  return [...new Set(linesByPass.flat())].join('\n');
}
