import { parseRequest } from '@wayfinch/common';
import type { Request } from 'express';
import { z } from 'zod';
import { getUserId } from '../middleware/authentication.ts';
import type { Requester } from '../services/plans/runIdempotently.ts';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

const headersSchema = z.object({
  'idempotency-key': z.string().max(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

export function getRequester(request: Request): Requester {
  const headers = parseRequest(headersSchema, request.headers);
  return { userId: getUserId(request), idempotencyKey: headers['idempotency-key'] };
}
