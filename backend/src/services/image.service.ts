import { ApiError, MAX_IMAGE_PIXEL_COUNT } from '@wayfinch/common';
import sharp from 'sharp';
import type { Dependencies } from '../dependencies.ts';
import { findVisibleJpeg } from '../models/image.model.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export interface NormalizedImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

async function encodeJpeg(bytes: Buffer, maxEdgePx: number): Promise<NormalizedImage> {
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true });
  // metadata() reads the header only, so an oversized image is refused before it is decoded.
  const { format, width, height } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('INVALID_IMAGE', `format must be JPEG, PNG or WebP, received ${format}`);
  }
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `pixelCount must be <= ${MAX_IMAGE_PIXEL_COUNT}, received ${width}x${height}`,
    );
  }

  const { data, info } = await image
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

/** Re-encodes `bytes` as a JPEG with no metadata and no edge longer than `maxEdgePx`. */
export async function normalizeImage(bytes: Buffer, maxEdgePx: number): Promise<NormalizedImage> {
  try {
    return await encodeJpeg(bytes, maxEdgePx);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('INVALID_IMAGE', `Image decoding failed: ${String(error)}`);
  }
}

export async function getJpeg({ database }: Dependencies, imageId: string): Promise<Buffer> {
  const jpeg = await findVisibleJpeg(database, imageId);
  if (!jpeg) throw new ApiError('NOT_FOUND', `Image ${imageId} not found`);
  return jpeg;
}
