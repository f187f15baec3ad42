import { createSolidImage } from './createSolidImage.ts';

export function createJpeg(width?: number, height?: number): Promise<Buffer> {
  return createSolidImage(width, height).toBuffer();
}
