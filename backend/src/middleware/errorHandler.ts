import { ApiError } from '@wayfinch/common';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { Logger } from '../config/logger.ts';
import { isDeadlockError, isMissingReferenceError } from '../database/concurrencyErrors.ts';
import { isConnectionError } from '../database/isConnectionError.ts';

/** Express and its body parser report a malformed request with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError) {
    return new ApiError(
      clientError.status === 413 ? 'PAYLOAD_TOO_LARGE' : 'INVALID_REQUEST',
      clientError.message,
    );
  }

  // Services check a referenced row first, so a missing one was deleted in between.
  if (isMissingReferenceError(error)) {
    logger.warn('Referenced row was deleted during the request', { error });
    return new ApiError('NOT_FOUND', 'A resource was deleted during the request');
  }

  logger.error('Request failed', { error });
  if (isDeadlockError(error)) {
    return new ApiError('DATABASE_UNAVAILABLE', 'The transaction was rolled back after a deadlock');
  }
  if (isConnectionError(error))
    return new ApiError('DATABASE_UNAVAILABLE', 'PostgreSQL is unreachable');
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = toApiError(error, logger);
    response.status(apiError.status).json(apiError.toResponseBody());
  };
}
