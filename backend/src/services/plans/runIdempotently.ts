import { ApiError } from '@wayfinch/common';
import type { z } from 'zod';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  getStoredResponse,
  insertIdempotencyKey,
  storeResponse,
} from '../../models/idempotencyKey.model.ts';

export interface Requester {
  userId: string;
  idempotencyKey?: string;
}

interface WriteResult<Response> {
  response: Response;
  /** Runs after the commit, and not for a replay. */
  onCommit?: () => void;
}

/** Runs `write` in one transaction. A repeated `idempotencyKey` returns the stored response. */
export async function runIdempotently<Response>(
  { database, clock }: Dependencies,
  { userId, idempotencyKey }: Requester,
  responseSchema: z.ZodType<Response>,
  write: (transaction: Database) => Promise<WriteResult<Response>>,
): Promise<Response> {
  async function writeOrReplay(transaction: Database): Promise<WriteResult<Response>> {
    if (!idempotencyKey) return write(transaction);

    const reference = { userId, key: idempotencyKey };
    if (await insertIdempotencyKey(transaction, reference, clock.now())) {
      const result = await write(transaction);
      await storeResponse(transaction, reference, result.response);
      return result;
    }

    const stored = responseSchema.safeParse(await getStoredResponse(transaction, reference));
    if (stored.success) return { response: stored.data };
    throw new ApiError('INVALID_REQUEST', 'Idempotency-Key was used for another route');
  }

  const { response, onCommit } = await database.transaction().execute(writeOrReplay);
  onCommit?.();
  return response;
}
