import sharp, { type Sharp } from 'sharp';
import type { OcrWorkerPool } from './ocrWorkerPool.ts';

/** From 0 to 100. Tesseract reads icons and textures as lines with a lower confidence. */
const MIN_LINE_CONFIDENCE = 50;
const WORD_PATTERN = /\p{L}{3}/u;
/** From 0 to 255. */
const MIN_OVERLAY_TEXT_BRIGHTNESS = 225;

async function recognizeLines(
  workerPool: OcrWorkerPool,
  image: Sharp,
  signal: AbortSignal,
): Promise<string[]> {
  const png = await image.toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  const { blocks } = await workerPool.recognizePage(png, signal);
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE && WORD_PATTERN.test(line.text))
    .map((line) => line.text.trim());
}

/**
 * Returns the lines of Latin script in `jpeg`. A second pass reads only the white pixels, because
 * Tesseract's own threshold loses white text over a photo.
 */
export async function recognizeText(
  workerPool: OcrWorkerPool,
  jpeg: Buffer,
  signal: AbortSignal,
): Promise<string> {
  const images = [sharp(jpeg), sharp(jpeg).threshold(MIN_OVERLAY_TEXT_BRIGHTNESS).negate()];
  const linesByPass = await Promise.all(
    images.map((image) => recognizeLines(workerPool, image, signal)),
  );
  return [...new Set(linesByPass.flat())].join('\n');
}
