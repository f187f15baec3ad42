import { ApiError, MAX_IMAGE_BYTES } from '@wayfinch/common';
import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

function toUploadError(error: unknown): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('IMAGE_TOO_LARGE', `image must be <= ${MAX_IMAGE_BYTES} bytes`);
  }
  return new ApiError('INVALID_REQUEST', `Multipart body is invalid: ${String(error)}`);
}

const parseMultipartBody = multer({
  limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 0 },
}).single('image');

/** Reads a multipart body whose only part is the file `image`. Other values go in the URL. */
export const parseImageUpload: RequestHandler = (request, response, next) => {
  parseMultipartBody(request, response, (error: unknown) =>
    next(error ? toUploadError(error) : undefined),
  );
};

/** Returns the bytes as they were sent. `normalizeImage` validates them. */
export function getUploadedImage(request: Request): Buffer {
  if (!request.file) throw new ApiError('INVALID_REQUEST', 'image: a file part is required');
  return request.file.buffer;
}
