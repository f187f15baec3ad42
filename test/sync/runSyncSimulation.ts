import assert from 'node:assert/strict';
import { createSeededRandom, getStopIds, listSingleEdits, type Plan } from '@wayfinch/common';
import type { TestApi } from '../support/createTestServer.ts';
import { createUser } from '../support/createUser.ts';
import { createNewStop, createSharedPlan, fetchPlan, postJoin } from '../support/planRequests.ts';
import { selectRandomItem } from './createRandomEdit.ts';
import { createSimulatedDevice, type SimulatedDevice } from './createSimulatedDevice.ts';

const STEP_COUNT = 50;
/** Spreads consecutive seeds, whose first random numbers would otherwise be almost equal. */
const SEED_MULTIPLIER = 7919;

function assertNoStopLost(plan: Plan, devices: SimulatedDevice[]): void {
  const edits = devices.flatMap((device) => device.edits).flatMap(listSingleEdits);
  const addedStops = edits.flatMap((edit) => (edit.type === 'addStops' ? edit.stops : []));
  const removedIds = edits.flatMap((edit) => (edit.type === 'removeStops' ? edit.stopIds : []));
  const knownIds = new Set([...getStopIds(plan.stops), ...removedIds]);
  const lostStops = addedStops.filter(({ id }) => !knownIds.has(id));
  assert.deepEqual(lostStops, [], 'An added stop is missing');
}

/**
 * Lets three devices edit one plan through network faults, restarts and offline periods. Throws
 * unless they converge with every mutation applied exactly once. `seed` fixes the random numbers;
 * the interleaving of requests also depends on real timing.
 */
export async function runSyncSimulation(server: TestApi, seed: number) {
  const getRandomNumber = createSeededRandom(seed * SEED_MULTIPLIER);
  const stops = [createNewStop(), createNewStop()];
  const { owner, editor, folder, plan } = await createSharedPlan(server, { stops });
  const secondEditor = await createUser(server);
  await postJoin(secondEditor, folder);
  const devices = await Promise.all(
    [owner, editor, secondEditor].map((user, deviceIndex) =>
      createSimulatedDevice(server, { user, deviceIndex, initialPlan: plan, getRandomNumber }),
    ),
  );

  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      await selectRandomItem(getRandomNumber, devices).runRandomAction();
    }
    await Promise.all(devices.map((device) => device.drainQueue()));

    const finalPlan = await fetchPlan(owner, plan.id);
    const mutationCount = devices.flatMap((device) => device.edits).length;
    const rejectionCount = devices.flatMap((device) => device.listRejections()).length;
    // Each applied mutation is one version, so a lost or repeated one changes the total.
    assert.equal(finalPlan.version - plan.version, mutationCount - rejectionCount);
    assertNoStopLost(finalPlan, devices);
    await Promise.all(devices.map((device) => device.assertConverged()));
    return { mutationCount, rejectionCount, faults: devices.flatMap((device) => device.faults) };
  } finally {
    for (const device of devices) device.stop();
  }
}
