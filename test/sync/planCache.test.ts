import { randomUUID } from 'node:crypto';
import type { Plan } from '@wayfinch/common';
import {
  createPlanCache,
  MAX_PLAN_CACHE_BYTES,
} from '@wayfinch/mobile/src/services/planSync/planCache';
import { createUserStorage } from '@wayfinch/mobile/src/services/scopedStorage';
import { expect, it, vi } from 'vitest';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import { BELEM_TOWER } from '../inMemoryServer/placeFixtures.ts';
import { createMemoryStorage } from '../support/memoryStorage.ts';

/** Returns a plan of about 1 MB in UTF-8. */
function createLargePlan(): Plan {
  const fields = { placeId: BELEM_TOWER.id, note: '旅'.repeat(500), localTip: '旅'.repeat(500) };
  const stops = Array.from({ length: 250 }, () => ({ id: randomUUID(), ...fields }));
  return createInMemoryServer().plans.createPlan(randomUUID(), { title: 'Large', stops });
}

function fillCache(isOldestPinned: boolean) {
  const oldestPlan = createLargePlan();
  const cache = createPlanCache(
    { userStorage: createUserStorage(createMemoryStorage(), randomUUID()), logError: vi.fn() },
    (planId) => isOldestPinned && planId === oldestPlan.id,
  );
  for (const plan of [oldestPlan, createLargePlan(), createLargePlan()]) cache.writePlan(plan);
  return { cache, oldestPlan };
}

it('stays within MAX_PLAN_CACHE_BYTES', () => {
  expect(fillCache(true).cache.getSizeBytes()).toBeLessThanOrEqual(MAX_PLAN_CACHE_BYTES);
});

it('evicts the least recently written plan', async () => {
  const { cache, oldestPlan } = fillCache(false);

  expect(await cache.readPlan(oldestPlan.id)).toBeNull();
});

it('keeps a pinned plan', async () => {
  const { cache, oldestPlan } = fillCache(true);

  expect((await cache.readPlan(oldestPlan.id))?.id).toBe(oldestPlan.id);
});
