import { ApiError } from '@wayfinch/common';
import express, { type RequestHandler } from 'express';

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function reviveStorableValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (value.includes('\0')) throw new SyntaxError(`${key} must not contain NUL`);
  return value.toWellFormed();
}

export const parseJsonBody = express.json({
  limit: MAX_JSON_BODY_BYTES,
  reviver: reviveStorableValue,
});

export const rejectNulInUrl: RequestHandler = (request, _response, next) => {
  if (request.url.includes('%00'))
    throw new ApiError('INVALID_REQUEST', 'URL must not contain NUL');
  next();
};
