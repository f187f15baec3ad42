import { ApiError, type ErrorCode } from '@wayfinch/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Database } from '../database/database.ts';
import {
  decrementQuotaCounter,
  getUsedCount,
  incrementQuotaCounter,
  type QuotaCounterKey,
} from '../models/quota.model.ts';

const WINDOW_LENGTH_MS = { hour: millisecondsInHour, day: millisecondsInDay };

/** A limit on uses per UTC hour or UTC day. */
export interface Quota {
  name: string;
  limit: number;
  window: keyof typeof WINDOW_LENGTH_MS;
  errorCode: ErrorCode;
}

interface QuotaUse {
  subject: string;
  usedAt: Date;
}

function getCounterKey(quota: Quota, { subject, usedAt }: QuotaUse): QuotaCounterKey {
  const elapsedMs = usedAt.getTime() % WINDOW_LENGTH_MS[quota.window];
  return { subject, name: quota.name, windowStart: new Date(usedAt.getTime() - elapsedMs) };
}

/** Throws `quota.errorCode` when the subject has reached the limit. */
export async function consumeQuota(database: Database, quota: Quota, use: QuotaUse): Promise<void> {
  const isWithinLimit = await incrementQuotaCounter(
    database,
    getCounterKey(quota, use),
    quota.limit,
  );
  if (!isWithinLimit) {
    throw new ApiError(
      quota.errorCode,
      `${quota.name} is limited to ${quota.limit} per ${quota.window}`,
    );
  }
}

/** `use.usedAt` is the time of the original use, so the refund goes to that window. */
export function refundQuota(database: Database, quota: Quota, use: QuotaUse): Promise<void> {
  return decrementQuotaCounter(database, getCounterKey(quota, use));
}

export async function getRemainingQuota(
  database: Database,
  quota: Quota,
  use: QuotaUse,
): Promise<number> {
  return quota.limit - (await getUsedCount(database, getCounterKey(quota, use)));
}
