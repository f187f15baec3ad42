import { randomUUID } from 'node:crypto';
import { getFolderRoom } from '@wayfinch/backend/src/realtime/folderRooms.ts';
import { listPresence } from '@wayfinch/backend/src/services/folders/presence.service.ts';
import type { ClientEvents, ContentEdit, ServerEvents } from '@wayfinch/common';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import type { Socket } from 'socket.io-client';
import { describe, expect, it } from 'vitest';
import { connectSocket, type TestSocket } from '../../support/connectSocket.ts';
import { createUser } from '../../support/createUser.ts';
import { importSource } from '../../support/importRequests.ts';
import { joinFolderRoom } from '../../support/joinFolderRoom.ts';
import { createNewStop, postEdit, postPlan } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { addMessage, addPlan } from './fixtures.ts';
import { createScenario, SIGNED_IN_ROLES, type Role, type Scenario } from './scenario.ts';
import { setUpLogCheck } from './setUpLogCheck.ts';

const server = await setUpTestServer({ logger: setUpLogCheck().logger });

const MEMBERS: Role[] = ['editor', 'owner'];
const OWNER: Role[] = ['owner'];

/** The server answers in order, so the acknowledgement follows every earlier event. */
async function flushEvents(socket: TestSocket): Promise<void> {
  await socket.emitWithAck('folder:join', { folderId: randomUUID() });
}

async function editNewPlan(
  { owner, folder }: Scenario,
  createEdit: (stopId: string) => ContentEdit,
) {
  const stop = createNewStop();
  const plan = await postPlan(owner, { folderId: folder.id, stops: [stop, createNewStop()] });
  return postEdit(owner, plan.id, createEdit(stop.id));
}

interface ClientEventRow {
  senders: Role[];
  /** Resolves to whether the event took effect. */
  sendEvent: (socket: TestSocket, folderId: string) => Promise<boolean>;
}

// Both tables are typed by the event maps, so an event without a row fails the type check.
const CLIENT_EVENT_ROWS: Record<keyof ClientEvents, ClientEventRow> = {
  'folder:join': {
    senders: MEMBERS,
    sendEvent: async (socket, folderId) => {
      await socket.emitWithAck('folder:join', { folderId });
      const room = server.dependencies.socketServer.in(getFolderRoom(folderId));
      return (await room.fetchSockets()).some(({ id }) => id === socket.id);
    },
  },
  'plan:view': {
    senders: MEMBERS,
    sendEvent: async (socket, folderId) => {
      const planId = randomUUID();
      socket.emit('plan:view', { folderId, planId });
      await socket.emitWithAck('folder:join', { folderId });
      const entries = await listPresence(server.dependencies, folderId);
      return entries.some((entry) => entry.planId === planId);
    },
  },
};

interface ServerEventRow {
  recipients: Role[];
  triggerEvent: (scenario: Scenario) => Promise<unknown>;
}

const SERVER_EVENT_ROWS: Record<keyof ServerEvents, ServerEventRow> = {
  'stop:added': {
    recipients: MEMBERS,
    triggerEvent: (scenario) =>
      editNewPlan(scenario, () => ({ type: 'addStops', stops: [createNewStop()] })),
  },
  'stop:updated': {
    recipients: MEMBERS,
    triggerEvent: (scenario) =>
      editNewPlan(scenario, (stopId) => ({
        type: 'updateStop',
        stopId,
        changes: { note: 'Book' },
      })),
  },
  'stop:removed': {
    recipients: MEMBERS,
    triggerEvent: (scenario) =>
      editNewPlan(scenario, (stopId) => ({ type: 'removeStops', stopIds: [stopId] })),
  },
  'stop:reordered': {
    recipients: MEMBERS,
    triggerEvent: (scenario) =>
      editNewPlan(scenario, (stopId) => ({ type: 'moveStop', stopId, dayNumber: 1 })),
  },
  'plan:updated': {
    recipients: MEMBERS,
    triggerEvent: (scenario) =>
      editNewPlan(scenario, () => ({ type: 'updatePlan', changes: { title: 'Porto' } })),
  },
  'plan:added': { recipients: MEMBERS, triggerEvent: addPlan },
  'plan:removed': {
    recipients: MEMBERS,
    triggerEvent: async (scenario) =>
      scenario.owner.api.delete(`/plans/${(await addPlan(scenario)).id}`),
  },
  'folder:updated': {
    recipients: MEMBERS,
    triggerEvent: ({ owner, folder }) => owner.api.post(`/folders/${folder.id}/invite-codes`),
  },
  'folder:removed': {
    recipients: MEMBERS,
    triggerEvent: ({ owner, folder }) => owner.api.delete(`/folders/${folder.id}`),
  },
  presence: {
    recipients: MEMBERS,
    triggerEvent: ({ owner, folder }) => joinFolderRoom(server, owner, folder),
  },
  'reply:stage': { recipients: OWNER, triggerEvent: addMessage },
  'reply:finished': { recipients: OWNER, triggerEvent: addMessage },
  'import:progress': {
    recipients: OWNER,
    triggerEvent: ({ owner }) => importSource(owner, SAMPLE_POSTS.blocked.url),
  },
};

describe('a client event', () => {
  it('is not available to an anonymous client', async () => {
    await expect(connectSocket(server, '')).rejects.toThrow('UNAUTHENTICATED');
  });

  it('has a row for every listener of the server', async () => {
    const { socketServer } = server.dependencies;
    const eventNames = new Promise<unknown[]>((resolve) =>
      socketServer.sockets.once('connection', (socket) => resolve(socket.eventNames())),
    );
    const expectedNames = ['error', 'disconnecting', ...Object.keys(CLIENT_EVENT_ROWS)];

    await connectSocket(server, (await createUser(server)).token);

    expect(expectedNames).toEqual(expect.arrayContaining(await eventNames));
  });

  it.each(Object.entries(CLIENT_EVENT_ROWS))(
    '%s takes effect only for its senders',
    async (_eventName, row) => {
      const scenario = await createScenario(server);
      const senders = [];

      for (const role of SIGNED_IN_ROLES) {
        const socket = await connectSocket(server, scenario[role].token);
        if (await row.sendEvent(socket, scenario.folder.id)) senders.push(role);
      }

      expect(senders).toEqual(row.senders);
    },
  );

  it.each([...Object.keys(CLIENT_EVENT_ROWS), 'error', 'unknown'])(
    '%s with malformed arguments leaves the socket usable',
    async (eventName) => {
      const socket: Socket = await connectSocket(server, (await createUser(server)).token);
      const payloads = [null, 7, 'a\0', [], { folderId: '\0', planId: {} }, Buffer.from('a')];

      socket.emit(eventName);
      for (const payload of payloads) socket.emit(eventName, payload, 'not a callback');

      expect(await socket.emitWithAck('folder:join', {})).toEqual({ errorCode: 'INVALID_REQUEST' });
    },
  );
});

describe('a server event', () => {
  it.each(Object.entries(SERVER_EVENT_ROWS))(
    '%s reaches only its recipients',
    async (eventName, row) => {
      const scenario = await createScenario(server);
      const recipients = new Set<Role>();
      const expectedDeliveries: Promise<unknown>[] = [];
      const sockets = await Promise.all(
        SIGNED_IN_ROLES.map(async (role) => {
          const socket: Socket = await joinFolderRoom(server, scenario[role], scenario.folder);
          if (row.recipients.includes(role)) {
            expectedDeliveries.push(new Promise((resolve) => socket.once(eventName, resolve)));
          }
          return socket.on(eventName, () => recipients.add(role));
        }),
      );

      await row.triggerEvent(scenario);
      await Promise.all(expectedDeliveries);
      await Promise.all(sockets.map(flushEvents));

      expect(recipients).toEqual(new Set(row.recipients));
    },
  );
});
