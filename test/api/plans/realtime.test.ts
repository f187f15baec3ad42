import { randomUUID } from 'node:crypto';
import type {
  ContentEdit,
  PlanDelta,
  PlanDeltaEvent,
  PresenceEntry,
  PushSender,
} from '@wayfinch/common';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectSocket, type TestSocket } from '../../support/connectSocket.ts';
import { createTestServer } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { joinFolderRoom } from '../../support/joinFolderRoom.ts';
import {
  createNewStop,
  createSharedPlan,
  postEdit,
  postJoin,
  postPlan,
} from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { waitForPeerDiscovery } from '../../support/waitForPeerDiscovery.ts';
import { waitUntil } from '../../support/waitUntil.ts';

const sendPush = vi.fn<PushSender['send']>(() => Promise.resolve());
const server = await setUpTestServer({ pushService: { send: sendPush } });

function waitForDelta(socket: TestSocket, eventName: PlanDeltaEvent): Promise<PlanDelta> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

function waitForPresence(socket: TestSocket, isExpected: (entries: PresenceEntry[]) => boolean) {
  return new Promise<PresenceEntry[]>((resolve) =>
    socket.on('presence', ({ entries }) => isExpected(entries) && resolve(entries)),
  );
}

function addStop(user: TestUser, planId: string) {
  return postEdit(user, planId, { type: 'addStops', stops: [createNewStop()] });
}

describe('plan events', () => {
  it.each<[PlanDeltaEvent, (stopId: string) => ContentEdit]>([
    ['stop:added', () => ({ type: 'addStops', stops: [createNewStop()] })],
    ['stop:updated', (stopId) => ({ type: 'updateStop', stopId, changes: { note: 'Booked' } })],
    ['stop:removed', (stopId) => ({ type: 'removeStops', stopIds: [stopId] })],
    ['stop:reordered', (stopId) => ({ type: 'moveStop', stopId, dayNumber: 1 })],
    ['plan:updated', () => ({ type: 'updatePlan', changes: { title: 'Belém' } })],
  ])('sends %s to another member', async (eventName, createEdit) => {
    const { owner, editor, folder, plan, stop } = await createSharedPlan(server, {
      stops: [createNewStop()],
    });
    const delta = waitForDelta(await joinFolderRoom(server, editor, folder), eventName);

    await postEdit(owner, plan.id, createEdit(stop.id));

    expect(await delta).toMatchObject({ planId: plan.id, version: 2 });
  });

  it('does not reveal which stop the author visited', async () => {
    const { owner, editor, folder, stop } = await createSharedPlan(server);
    const delta = waitForDelta(await joinFolderRoom(server, editor, folder), 'stop:updated');

    await owner.api.patch(`/stops/${stop.id}`).send({ version: 1, visited: true });

    expect((await delta).stops).toEqual([]);
  });

  it('sends none to a removed member', async () => {
    const { owner, editor, folder, plan } = await createSharedPlan(server);
    const ownPlan = await postPlan(editor);
    const firstDelta = waitForDelta(await joinFolderRoom(server, editor, folder), 'stop:added');
    await owner.api.delete(`/folders/${folder.id}/members/${editor.id}`);

    await addStop(owner, plan.id);
    await addStop(editor, ownPlan.id);

    expect((await firstDelta).planId).toBe(ownPlan.id);
  });
});

describe('folder:join', () => {
  it('refuses a non-member', async () => {
    const { folder } = await createSharedPlan(server);
    const socket = await connectSocket(server, (await createUser(server)).token);

    const result = await socket.emitWithAck('folder:join', { folderId: folder.id });

    expect(result).toEqual({ errorCode: 'NOT_FOUND' });
  });

  it('refuses a malformed folderId', async () => {
    const socket = await connectSocket(server, (await createUser(server)).token);

    const result = await socket.emitWithAck('folder:join', { folderId: 'lisbon' });

    expect(result).toEqual({ errorCode: 'INVALID_REQUEST' });
  });
});

it('removes a disconnected member from presence', async () => {
  const { owner, editor, folder } = await createSharedPlan(server);
  const editorSocket = await joinFolderRoom(server, editor, folder);
  const presence = waitForPresence(await joinFolderRoom(server, owner, folder), (entries) =>
    entries.every(({ userId }) => userId !== editor.id),
  );

  editorSocket.disconnect();

  expect(await presence).toEqual([{ userId: owner.id, planId: null }]);
});

describe('with two API instances', () => {
  /** Connects the editor to a second instance that the first one has discovered. */
  async function setUpRemoteEditor() {
    const { config } = server.dependencies;
    const instance = await createTestServer({ environment: { DATABASE_URL: config.databaseUrl } });
    onTestFinished(instance.stop);
    await waitForPeerDiscovery([server, instance]);
    const sharedPlan = await createSharedPlan(server);
    const editorSocket = await joinFolderRoom(instance, sharedPlan.editor, sharedPlan.folder);
    return { ...sharedPlan, editorSocket };
  }

  // The event for 40 stops exceeds the 8,000 bytes of a NOTIFY payload.
  it.each([1, 40])('delivers the addition of %i stops', async (stopCount) => {
    const { owner, plan, editorSocket } = await setUpRemoteEditor();
    const delta = waitForDelta(editorSocket, 'stop:added');
    const stops = Array.from({ length: stopCount }, () => createNewStop());

    await postEdit(owner, plan.id, { type: 'addStops', stops });

    expect((await delta).stops).toMatchObject(stops);
  });

  it('reports the plan that a remote member has open', async () => {
    const { owner, editor, folder, plan, editorSocket } = await setUpRemoteEditor();
    const presence = waitForPresence(await joinFolderRoom(server, owner, folder), (entries) =>
      entries.some(({ planId }) => planId !== null),
    );

    editorSocket.emit('plan:view', { folderId: folder.id, planId: plan.id });

    expect(await presence).toContainEqual({ userId: editor.id, planId: plan.id });
  });
});

describe('push messages', () => {
  async function registerDevice(user: TestUser): Promise<string> {
    const token = randomUUID();
    await user.api.put('/me/push-token').send({ token }).expect(204);
    return token;
  }

  /** Returns the calls of `send` after `action` has caused the first one. */
  async function collectPushes(action: () => Promise<unknown>) {
    sendPush.mockClear();
    await action();
    await waitUntil(() => sendPush.mock.calls.length > 0);
    return sendPush.mock.calls;
  }

  it('tells an absent member of a new stop', async () => {
    const { owner, editor, plan } = await createSharedPlan(server);
    await registerDevice(owner);
    const editorToken = await registerDevice(editor);

    const pushes = await collectPushes(() => addStop(owner, plan.id));

    expect(pushes).toMatchObject([
      [[editorToken], { title: plan.title, body: 'Ana added Belém Tower.' }],
    ]);
  });

  it('tells only the absent members of a join', async () => {
    const { owner, editor, folder } = await createSharedPlan(server);
    const guest = await createUser(server, { displayName: 'Mia' });
    const ownerToken = await registerDevice(owner);
    await registerDevice(editor);
    await joinFolderRoom(server, editor, folder);

    const pushes = await collectPushes(() => postJoin(guest, folder));

    expect(pushes).toMatchObject([[[ownerToken], { body: 'Mia joined the folder.' }]]);
  });
});
