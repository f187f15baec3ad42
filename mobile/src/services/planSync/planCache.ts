import { planSchema, type Plan } from '@wayfinch/common';
import { z } from 'zod';
import type { SyncContext } from './syncContext';

/** Android's AsyncStorage holds 6 MB in total, and cannot read back a row above 2 MB. */
export const MAX_PLAN_CACHE_BYTES = 2_500_000;
const MAX_ROW_BYTES = 1_800_000;

const INDEX_KEY = 'planCacheIndex';

/** `[planId, sizeBytes]`, least recently written first. */
const indexSchema = z.array(z.tuple([z.string(), z.int()]));

function getPlanKey(planId: string): string {
  return `planCopy:${planId}`;
}

/** Stores server copies of plans. Above the size limit it evicts the oldest that is not pinned. */
export function createPlanCache(
  { userStorage, logError }: Pick<SyncContext, 'userStorage' | 'logError'>,
  isPinned: (planId: string) => boolean,
) {
  let sizeBytesByPlanId = new Map<string, number>();

  async function restoreIndex(): Promise<void> {
    const storedEntries = (await userStorage.read(INDEX_KEY, indexSchema)) ?? [];
    sizeBytesByPlanId = new Map([...storedEntries, ...sizeBytesByPlanId]);
  }

  function removePlans(planIds: string[]): void {
    for (const planId of planIds) sizeBytesByPlanId.delete(planId);
    userStorage.remove(planIds.map(getPlanKey)).catch(logError);
    userStorage.write(INDEX_KEY, [...sizeBytesByPlanId]).catch(logError);
  }

  function getSizeBytes(): number {
    return [...sizeBytesByPlanId.values()].reduce((total, sizeBytes) => total + sizeBytes, 0);
  }

  function evictAbove(maxBytes: number): void {
    let totalBytes = getSizeBytes();
    const evictedPlanIds: string[] = [];
    for (const [planId, sizeBytes] of sizeBytesByPlanId) {
      if (totalBytes <= maxBytes || isPinned(planId)) continue;
      evictedPlanIds.push(planId);
      totalBytes -= sizeBytes;
    }
    removePlans(evictedPlanIds);
  }

  function writePlan(plan: Plan): void {
    const sizeBytes = new TextEncoder().encode(JSON.stringify(plan)).length;
    if (sizeBytes > MAX_ROW_BYTES) return removePlans([plan.id]);

    // A Map keeps insertion order, so deleting first makes the plan the most recent entry.
    sizeBytesByPlanId.delete(plan.id);
    sizeBytesByPlanId.set(plan.id, sizeBytes);
    evictAbove(MAX_PLAN_CACHE_BYTES);
    if (!sizeBytesByPlanId.has(plan.id)) return;
    userStorage.write(getPlanKey(plan.id), plan).catch(logError);
  }

  return {
    restoreIndex,
    writePlan,
    removePlans,
    getSizeBytes,
    readPlan: (planId: string) => userStorage.read(getPlanKey(planId), planSchema),
    clearUnpinned: () => evictAbove(0),
  };
}

export type PlanCache = ReturnType<typeof createPlanCache>;
