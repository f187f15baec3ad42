import { ApiError, type ErrorCode } from '@wayfinch/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Database } from '../database/database.ts';
import {
  decrementQuotaCounter,
  deleteQuotaCountersBefore,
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

function getWindowStart(window: Quota['window'], time: Date): Date {
  return new Date(time.getTime() - (time.getTime() % WINDOW_LENGTH_MS[window]));
}

function getCounterKey({ name, window }: Quota, { subject, usedAt }: QuotaUse): QuotaCounterKey {
  return { subject, name, windowStart: getWindowStart(window, usedAt) };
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

/** Deletes all counters of earlier UTC days, and those of `hourlyQuotas` of earlier hours. */
export async function deleteEndedQuotaCounters(
  database: Database,
  now: Date,
  hourlyQuotas: Quota[],
): Promise<void> {
  await deleteQuotaCountersBefore(database, getWindowStart('day', now));
  for (const { name, window } of hourlyQuotas) {
    await deleteQuotaCountersBefore(database, getWindowStart(window, now), name);
  }
}
