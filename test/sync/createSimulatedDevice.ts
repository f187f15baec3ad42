import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { getStopIds, type Plan, type PlanEdit, type ResolvedEdit } from '@wayfinch/common';
import type { TestApi } from '../support/createTestServer.ts';
import type { TestUser } from '../support/createUser.ts';
import { fetchPlan } from '../support/planRequests.ts';
import { createRandomEdit, selectRandomItem, type RandomSource } from './createRandomEdit.ts';
import { createSyncClient, type NetworkFault } from './createSyncClient.ts';

const FAULT_PROBABILITY = 0.25;

interface DeviceOptions {
  user: TestUser;
  /** The index of the initial stop whose `localTip` only this device writes. */
  deviceIndex: number;
  initialPlan: Plan;
  getRandomNumber: RandomSource;
}

export async function createSimulatedDevice(
  server: TestApi,
  { user, deviceIndex, initialPlan, getRandomNumber }: DeviceOptions,
) {
  const planId = initialPlan.id;
  const places = initialPlan.stops.map((stop) => stop.place);
  const initialStopIds = getStopIds(initialPlan.stops);
  const ownStopId = initialStopIds[deviceIndex] ?? assert.fail(`No stop at index ${deviceIndex}`);
  const edits: PlanEdit[] = [];
  const faults: string[] = [];
  let connectivity: 'reliable' | 'lossy' | 'offline' = 'reliable';
  let inverseEdit: ResolvedEdit | null = null;
  let lastLocalTip: string | null = null;

  function selectFault(): NetworkFault {
    if (connectivity === 'offline') return 'droppedRequest';
    if (connectivity === 'reliable' || getRandomNumber() >= FAULT_PROBABILITY) return null;
    const fault = getRandomNumber() < 0.5 ? 'droppedRequest' : 'droppedResponse';
    faults.push(fault);
    return fault;
  }

  let client = createSyncClient(server, user, { selectFault });
  await client.loadPlan(planId);
  connectivity = 'lossy';

  const getPlan = () => client.getState().plans[planId] ?? assert.fail('The plan is not loaded');

  function enqueueEdit(resolvedEdit: ResolvedEdit): ResolvedEdit | null {
    edits.push(resolvedEdit.edit);
    return client.enqueueEdit(planId, resolvedEdit);
  }

  function editRandomly(): void {
    const edit = createRandomEdit(getRandomNumber, getPlan(), initialStopIds);
    inverseEdit = enqueueEdit({ edit, places, removedStops: [] });
  }

  function undoLastEdit(): void {
    if (inverseEdit) enqueueEdit(inverseEdit);
    inverseEdit = null;
  }

  function writeLocalTip(): void {
    lastLocalTip = `Tip ${edits.length}`;
    const changes = { localTip: lastLocalTip };
    const edit: PlanEdit = { type: 'updateStop', stopId: ownStopId, changes };
    enqueueEdit({ edit, places, removedStops: [] });
  }

  function toggleOffline(): void {
    connectivity = connectivity === 'offline' ? 'lossy' : 'offline';
    if (connectivity === 'offline') {
      faults.push('offlinePeriod');
      client.socket.disconnect();
    } else {
      client.socket.connect();
      client.resumeSync();
    }
  }

  async function restartApp(): Promise<void> {
    faults.push('restart');
    client.stop();
    const options = { selectFault, storage: client.storage, hasSocket: connectivity !== 'offline' };
    client = createSyncClient(server, user, options);
    await client.loadPlan(planId);
  }

  const flushQueue = () => client.flushMutationQueue();
  const frequentActions = [editRandomly, editRandomly, flushQueue];
  const rareActions = [undoLastEdit, writeLocalTip, toggleOffline, restartApp];
  const actions = [...frequentActions, ...frequentActions, ...rareActions];

  async function drainQueue(): Promise<void> {
    if (connectivity === 'offline') client.socket.connect();
    connectivity = 'reliable';
    client.resumeSync();
    await client.waitUntil((state) => state.unsyncedCount === 0);
  }

  async function assertConverged(): Promise<void> {
    const serverPlan = await fetchPlan(user, planId);
    await client.waitUntil((state) => isDeepStrictEqual(state.plans[planId], serverPlan));
    const ownStop = serverPlan.stops.find(({ id }) => id === ownStopId);
    assert.equal(ownStop?.localTip, lastLocalTip, 'The mutations of a device ran out of order');
    for (const { edit, errorCode } of client.getState().rejections) {
      assert.deepEqual([edit.type, errorCode], ['updateStop', 'NOT_FOUND']);
    }
  }

  return {
    edits,
    faults,
    drainQueue,
    assertConverged,
    runRandomAction: () => selectRandomItem<() => unknown>(getRandomNumber, actions)(),
    listRejections: () => client.getState().rejections,
    stop: () => client.stop(),
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;
