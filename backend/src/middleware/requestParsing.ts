import { ApiError } from '@wayfinch/common';
import express, { type RequestHandler } from 'express';

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
/** Bounds the validation time. The largest valid plan has about 11,000 values. */
export const MAX_JSON_VALUE_COUNT = 20_000;
const MAX_PUBLIC_BODY_BYTES = 4 * 1024;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function reviveStorableValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (value.includes('\0')) throw new SyntaxError(`${key} must not contain NUL`);
  return value.toWellFormed();
}

export const parsePublicJsonBody = express.json({
  limit: MAX_PUBLIC_BODY_BYTES,
  reviver: reviveStorableValue,
});

export const parsePublicFormBody = express.urlencoded({ limit: MAX_PUBLIC_BODY_BYTES });

export const parseJsonBody: RequestHandler = (request, response, next) => {
  let valueCount = 0;
  function reviveCountedValue(key: string, value: unknown): unknown {
    valueCount += 1;
    if (valueCount > MAX_JSON_VALUE_COUNT) {
      throw new SyntaxError(`valueCount must be <= ${MAX_JSON_VALUE_COUNT}`);
    }
    return reviveStorableValue(key, value);
  }

  const parseBody = express.json({ limit: MAX_JSON_BODY_BYTES, reviver: reviveCountedValue });
  parseBody(request, response, next);
};

export const rejectNulInUrl: RequestHandler = (request, _response, next) => {
  if (request.url.includes('%00'))
    throw new ApiError('INVALID_REQUEST', 'URL must not contain NUL');
  next();
};
