import type { Plan } from '@wayfinch/common';
import { expect, it, onTestFinished, vi } from 'vitest';
import type { TestUser } from '../support/createUser.ts';
import { createNewStop, createSharedPlan } from '../support/planRequests.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { createSyncClient } from './createSyncClient.ts';

const server = await setUpTestServer();

async function openPlanOnDevice(user: TestUser, plan: Plan) {
  const client = createSyncClient(server, user);
  onTestFinished(client.stop);
  await client.loadPlan(plan.id);
  // Presence arrives once the socket is in the folder's room.
  await client.waitUntil((state) => plan.folderId && state.presence[plan.folderId]);
  await client.refetchAll();
  return client;
}

// With no timer on the path, the delay is that of one request and one event: far below 3 s.
it('shows an added stop on a second device while every timer is frozen', async () => {
  const { owner, editor, plan } = await createSharedPlan(server);
  const firstDevice = await openPlanOnDevice(owner, plan);
  const secondDevice = await openPlanOnDevice(editor, plan);
  secondDevice.network.selectFault = () => 'droppedRequest';
  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const newStop = createNewStop();
  const places = plan.stops.map((stop) => stop.place);

  firstDevice.editPlan(plan.id, { type: 'addStops', stops: [newStop] }, places);
  await secondDevice.waitUntil((state) => state.plans[plan.id]?.version === 2);

  expect(secondDevice.getState().plans[plan.id]?.stops.at(-1)?.id).toBe(newStop.id);
});
