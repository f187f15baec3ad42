import { ApiError } from '@wayfinch/common';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalImage } from '../adapters/imagePicker';

const JPEG_QUALITY = 0.85;

async function encodeJpeg(uri: string, maxEdgePx: number): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/** Always re-encodes, because iOS can supply HEIC and because that removes the EXIF location. */
export function compressImage(uri: string, maxEdgePx: number): Promise<LocalImage> {
  return encodeJpeg(uri, maxEdgePx).catch((error: unknown) => {
    throw new ApiError('INVALID_IMAGE', `Image decoding failed: ${String(error)}`);
  });
}
