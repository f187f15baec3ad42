import { ApiError } from '@wayfinch/common';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { LocalImage } from '../adapters/imagePicker';

const JPEG_QUALITY = 0.85;

async function renderResizedImage(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxEdgePx) return original;

    original.release();
    context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Releases each bitmap at once, because the garbage collector may keep it for a long time. */
async function encodeJpeg(uri: string, maxEdgePx: number): Promise<LocalImage> {
  const image = await renderResizedImage(uri, maxEdgePx);
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
  }
}

/** Always re-encodes, because iOS can supply HEIC and because that removes the EXIF location. */
export function compressImage(uri: string, maxEdgePx: number): Promise<LocalImage> {
  return encodeJpeg(uri, maxEdgePx).catch((error: unknown) => {
    throw new ApiError('INVALID_IMAGE', `Image decoding failed: ${String(error)}`);
  });
}
