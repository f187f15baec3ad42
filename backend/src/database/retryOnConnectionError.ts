import { retry } from 'es-toolkit';
import { isConnectionError } from './isConnectionError.ts';

const RETRY_DELAY_MS = 500;
const MAX_RETRY_COUNT = 60;

/** Repeats the idempotent `operation` through a PostgreSQL restart. */
export function retryOnConnectionError<Result>(operation: () => Promise<Result>): Promise<Result> {
  return retry(operation, {
    delay: RETRY_DELAY_MS,
    retries: MAX_RETRY_COUNT,
    shouldRetry: isConnectionError,
  });
}
