import { randomUUID } from 'node:crypto';
import { PLAN_POLL_INTERVAL_MS, type ContentEdit, type Plan } from '@wayfinch/common';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUser, type TestUser } from '../support/createUser.ts';
import { createNewStop, createSharedPlan, fetchPlan, postEdit } from '../support/planRequests.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { createSyncClient, type NetworkFault, type SyncClient } from './createSyncClient.ts';
import { runSyncSimulation } from './runSyncSimulation.ts';

const server = await setUpTestServer();

const OFFLINE = { hasSocket: false, selectFault: (): NetworkFault => 'droppedRequest' };

function startClient(user: TestUser, options?: Parameters<typeof createSyncClient>[2]) {
  const client = createSyncClient(server, user, options);
  onTestFinished(client.stop);
  return client;
}

/** The owner's client has loaded the plan, and then fails every request with `fault`. */
async function setUpClient(fault: NetworkFault = 'droppedRequest') {
  const sharedPlan = await createSharedPlan(server);
  const client = startClient(sharedPlan.owner, { hasSocket: false });
  await Promise.all([client.refetchAll(), client.loadPlan(sharedPlan.plan.id)]);
  client.network.selectFault = () => fault;
  return { ...sharedPlan, client };
}

function reconnectClient(client: SyncClient): Promise<void> {
  client.network.selectFault = () => null;
  return client.flushMutationQueue();
}

function createNoteEdit({ id: stopId }: { id: string }, note: string): ContentEdit {
  return { type: 'updateStop', stopId, changes: { note } };
}

function getFirstStop(client: SyncClient, plan: Plan) {
  return client.getState().plans[plan.id]?.stops[0];
}

describe('the mutation queue', () => {
  it('shows a queued edit after an offline restart', async () => {
    const { client, owner, plan, stop } = await setUpClient();
    client.editPlan(plan.id, createNoteEdit(stop, 'Offline'));
    client.stop();

    const restartedClient = startClient(owner, { ...OFFLINE, storage: client.storage });
    await restartedClient.restored;

    expect(getFirstStop(restartedClient, plan)?.note).toBe('Offline');
  });

  it('replays in order after a restart', async () => {
    const { client, owner, plan, stop } = await setUpClient();
    for (const note of ['1', '2', '3']) client.editPlan(plan.id, createNoteEdit(stop, note));
    client.stop();

    const restartedClient = startClient(owner, { storage: client.storage });
    restartedClient.editPlan(plan.id, createNoteEdit(stop, '4'));
    await restartedClient.flushMutationQueue();

    expect(await fetchPlan(owner, plan.id)).toMatchObject({ version: 5, stops: [{ note: '4' }] });
  });

  it('applies a mutation once when its response is lost', async () => {
    const { client, owner, plan, stop } = await setUpClient('droppedResponse');
    client.editPlan(plan.id, createNoteEdit(stop, 'Once'));
    await client.flushMutationQueue();

    await reconnectClient(client);

    expect((await fetchPlan(owner, plan.id)).version).toBe(2);
  });

  it('survives an expired session', async () => {
    const { client, owner, plan, stop } = await setUpClient(null);
    await owner.api.delete('/me/session');
    client.editPlan(plan.id, createNoteEdit(stop, 'Kept'));
    await client.flushMutationQueue();

    const newSession = await createUser(server, { email: owner.email });
    await startClient(newSession, { storage: client.storage }).flushMutationQueue();

    expect((await fetchPlan(newSession, plan.id)).stops[0]?.note).toBe('Kept');
  });

  it('does not replay under another account', async () => {
    const { client, editor, plan, stop } = await setUpClient();
    client.editPlan(plan.id, createNoteEdit(stop, 'By Ana'));
    client.stop();

    await startClient(editor, { storage: client.storage }).flushMutationQueue();

    expect((await fetchPlan(editor, plan.id)).version).toBe(1);
  });

  it('survives clearing the cache', async () => {
    const { client, owner, plan, stop } = await setUpClient();
    client.editPlan(plan.id, createNoteEdit(stop, 'Kept'));

    client.clearPlanCache();

    const restartedClient = startClient(owner, { ...OFFLINE, storage: client.storage });
    expect((await restartedClient.loadPlan(plan.id))?.stops[0]?.note).toBe('Kept');
  });

  it('lists a plan that was created offline', async () => {
    const { client } = await setUpClient();

    client.editPlan(randomUUID(), { type: 'createPlan', plan: { title: 'Offline' } });

    expect(client.getState().summaries.map(({ title }) => title)).toContain('Offline');
  });

  it('keeps a rejected mutation after a restart', async () => {
    const { client, owner, editor, plan, stop } = await setUpClient();
    const edit = createNoteEdit(stop, 'Too late');
    client.editPlan(plan.id, edit);
    await postEdit(editor, plan.id, { type: 'removeStops', stopIds: [stop.id] });
    await reconnectClient(client);

    const restartedClient = startClient(owner, { ...OFFLINE, storage: client.storage });
    await restartedClient.restored;

    expect(restartedClient.getState().rejections).toMatchObject([{ edit, errorCode: 'NOT_FOUND' }]);
  });

  it('accepts the deletion of a plan that is already deleted', async () => {
    const { client, owner, plan } = await setUpClient();
    client.editPlan(plan.id, { type: 'deletePlan' });
    await owner.api.delete(`/plans/${plan.id}`);

    await reconnectClient(client);

    expect(client.getState()).toMatchObject({ summaries: [], unsyncedCount: 0, rejections: [] });
  });
});

describe('a version conflict', () => {
  async function editConcurrently(editorChanges: { note: string } | { durationMinutes: number }) {
    const { client, editor, plan, stop } = await setUpClient();
    client.editPlan(plan.id, createNoteEdit(stop, 'By Ana'));
    await editor.api.patch(`/stops/${stop.id}`).send({ version: 1, ...editorChanges });
    await reconnectClient(client);
    return { notices: client.notices, stop: (await fetchPlan(editor, plan.id)).stops[0] };
  }

  it('merges different fields without a notice', async () => {
    expect(await editConcurrently({ durationMinutes: 5 })).toMatchObject({
      stop: { note: 'By Ana', durationMinutes: 5 },
      notices: [],
    });
  });

  it('lets the last writer of a field win with a notice', async () => {
    expect(await editConcurrently({ note: 'By Kai' })).toMatchObject({
      stop: { note: 'By Ana' },
      notices: [{ type: 'conflict' }],
    });
  });
});

describe('server copies', () => {
  it('keeps the identity of an unchanged stop that a refetch moved', async () => {
    const { client, editor, plan } = await setUpClient(null);
    const unchangedStop = getFirstStop(client, plan);
    const stops = [createNewStop({ dayNumber: 1, afterStopId: null })];
    await postEdit(editor, plan.id, { type: 'addStops', stops });

    await client.refetchPlan(plan.id);

    expect(client.getState().plans[plan.id]?.stops[1]).toBe(unchangedStop);
  });

  it('opens an adopted copy offline', async () => {
    const { owner, plan } = await createSharedPlan(server);
    const client = startClient(owner, OFFLINE);

    client.adoptStoredPlan(plan);

    expect(await client.loadPlan(plan.id)).toEqual(plan);
  });

  it('updates a plan that was opened before the socket connected', async () => {
    const { owner, editor, folder, plan, stop } = await createSharedPlan(server);
    const client = startClient(editor, { hasSocket: false });
    await client.loadPlan(plan.id);
    client.socket.connect();
    await client.waitUntil((state) => state.presence[folder.id]);

    await postEdit(owner, plan.id, createNoteEdit(stop, 'Live'));
    await client.waitUntil((state) => state.plans[plan.id]?.version === 2);

    expect(getFirstStop(client, plan)?.note).toBe('Live');
  });

  it('polls an open plan while the socket is disconnected', async () => {
    const { client, editor, plan, stop } = await setUpClient(null);
    await postEdit(editor, plan.id, createNoteEdit(stop, 'Polled'));

    vi.useFakeTimers({ toFake: ['setInterval'] });
    client.watchPlan(plan.id);
    vi.advanceTimersByTime(PLAN_POLL_INTERVAL_MS);
    vi.useRealTimers();
    await client.waitUntil((state) => state.plans[plan.id]?.version === 2);

    expect(getFirstStop(client, plan)?.note).toBe('Polled');
  });

  it('drops the plans of a folder from which the user was removed', async () => {
    const { owner, editor, folder, plan } = await createSharedPlan(server);
    const client = startClient(editor);
    await client.loadPlan(plan.id);

    await owner.api.delete(`/folders/${folder.id}/members/${editor.id}`);
    await client.waitUntil((state) => state.plans[plan.id] === null);

    expect(client.getState().summaries).toEqual([]);
  });
});

it.each([1, 2, 3])('converges on three devices with network faults, seed %i', async (seed) => {
  const { mutationCount } = await runSyncSimulation(server, seed);

  expect(mutationCount).toBeGreaterThan(0);
});
