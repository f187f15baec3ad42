import { randomUUID } from 'node:crypto';
import { deleteExpiredRows } from '@wayfinch/backend/src/services/cleanup.service.ts';
import { getEmailQuotaSubject } from '@wayfinch/backend/src/services/account/signInQuotas.ts';
import { folderSchema } from '@wayfinch/common';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectSocket } from '../../support/connectSocket.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import {
  createNewStop,
  createSharedPlan,
  fetchPlan,
  postEdit,
  postJoin,
  postPlan,
} from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createActiveUser } from './createActiveUser.ts';
import { listTablesContaining, listUserColumns } from './scanDatabase.ts';

const server = await setUpTestServer();
const { pool, logger } = server.dependencies;

async function deleteAccount(user: TestUser): Promise<void> {
  await user.api.delete('/me').expect(204);
}

async function fetchFolder(user: TestUser, folderId: string) {
  return folderSchema.parse((await user.api.get(`/folders/${folderId}`)).body);
}

async function writeNote(user: TestUser, planId: string, stopId: string): Promise<void> {
  await postEdit(user, planId, { type: 'updateStop', stopId, changes: { note: 'Door code 4711' } });
}

describe('a user with data of every kind', () => {
  // When this fails, add the new kind of data to createActiveUser.
  it('appears in every column that refers to users', async () => {
    const { user } = await createActiveUser(server);
    const checks = (await listUserColumns(server)).map(
      ({ tableName, columnName }) => `SELECT '${tableName}.${columnName}' AS "unusedColumn"
        WHERE NOT EXISTS (SELECT FROM ${tableName} WHERE ${columnName} = $1)`,
    );

    const { rows } = await pool.query(checks.join(' UNION '), [user.id]);

    expect(rows).toEqual([]);
  });

  it('leaves no row with their id, email or texts in any table', async () => {
    const { user, userText } = await createActiveUser(server);

    await deleteAccount(user);

    const traces = [user.id, user.email, getEmailQuotaSubject(user.email), userText];
    expect(await listTablesContaining(server, traces)).toEqual([]);
  });
});

describe('a shared folder', () => {
  it('passes to the editor who joined first', async () => {
    const olderAccount = await createUser(server, { createdAt: new Date('2020-01-01') });
    const { owner, editor, folder } = await createSharedPlan(server);
    await postJoin(olderAccount, folder);

    await deleteAccount(owner);

    expect((await fetchFolder(editor, folder.id)).members).toMatchObject([
      { id: editor.id, role: 'owner' },
      { id: olderAccount.id, role: 'editor' },
    ]);
  });

  it("keeps the deleted owner's plan for the new owner", async () => {
    const { owner, editor, plan, stop } = await createSharedPlan(server);

    await deleteAccount(owner);

    expect(await fetchPlan(editor, plan.id)).toMatchObject({
      ownerId: editor.id,
      stops: [{ id: stop.id, addedBy: null }],
    });
  });

  it("keeps a deleted editor's plan for its owner", async () => {
    const { owner, editor, folder } = await createSharedPlan(server);
    const plan = await postPlan(editor, { folderId: folder.id });

    await deleteAccount(editor);

    expect((await fetchPlan(owner, plan.id)).ownerId).toBe(owner.id);
  });

  it('survives two members deleting their accounts at once', async () => {
    const { owner, editor, folder, plan } = await createSharedPlan(server);
    const lastMember = await createUser(server);
    await postJoin(lastMember, folder);

    await Promise.all([deleteAccount(owner), deleteAccount(editor)]);

    expect((await fetchPlan(lastMember, plan.id)).ownerId).toBe(lastMember.id);
  });

  it('tells the other members to reload it', async () => {
    const { owner, editor, folder } = await createSharedPlan(server);
    const socket = await connectSocket(server, editor.token);
    const update = new Promise((resolve) => socket.once('folder:updated', resolve));

    await deleteAccount(owner);

    expect(await update).toEqual({ folderId: folder.id });
  });
});

describe('a shared plan', () => {
  it.each([
    { author: 'owner', expectedNote: null },
    { author: 'editor', expectedNote: 'Door code 4711' },
  ] as const)(
    "has $expectedNote for the $author's note after the owner's deletion",
    async ({ author, expectedNote }) => {
      const { plan, stop, ...members } = await createSharedPlan(server);
      await writeNote(members[author], plan.id, stop.id);

      await deleteAccount(members.owner);

      expect((await fetchPlan(members.editor, plan.id)).stops[0]?.note).toBe(expectedNote);
    },
  );

  it('loses the note of a user who had already left the folder', async () => {
    const { owner, editor, folder, plan, stop } = await createSharedPlan(server);
    await writeNote(editor, plan.id, stop.id);
    await editor.api.delete(`/folders/${folder.id}/members/${editor.id}`).expect(204);

    await deleteAccount(editor);

    expect((await fetchPlan(owner, plan.id)).stops[0]?.note).toBeNull();
  });

  it('gets a new version, so that cached copies reload', async () => {
    const { owner, editor, plan } = await createSharedPlan(server);

    await deleteAccount(owner);

    expect((await fetchPlan(editor, plan.id)).version).toBe(plan.version + 1);
  });

  it("does not apply a collaborator's replayed edit twice", async () => {
    const { owner, editor, plan } = await createSharedPlan(server);
    const idempotencyKey = randomUUID();
    const body = { planId: plan.id, version: plan.version, stops: [createNewStop()] };
    const sendEdit = () =>
      editor.api.post('/stops').set('Idempotency-Key', idempotencyKey).send(body);
    await sendEdit();
    await deleteAccount(owner);

    await sendEdit();

    expect((await fetchPlan(editor, plan.id)).stops).toHaveLength(2);
  });
});

describe('a session of a deleted user', () => {
  it('is rejected with ACCOUNT_DELETED on another device', async () => {
    const user = await createUser(server);
    const otherDevice = await createUser(server, { email: user.email });

    await deleteAccount(user);

    expect(getErrorCode(await otherDevice.api.get('/me').expect(401))).toBe('ACCOUNT_DELETED');
  });

  it('loses its socket', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user.token);
    const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

    await deleteAccount(user);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('cannot open a socket', async () => {
    const user = await createUser(server);

    await deleteAccount(user);

    await expect(connectSocket(server, user.token)).rejects.toThrow('ACCOUNT_DELETED');
  });

  it('is forgotten once it would have expired', async () => {
    const user = await createUser(server);
    await deleteAccount(user);
    server.clock.setTime('2030-01-01T00:00:00Z');

    await deleteExpiredRows(server.dependencies);

    expect(getErrorCode(await user.api.get('/me'))).toBe('UNAUTHENTICATED');
  });
});

it('changes nothing when a step of the deletion fails', async () => {
  const { owner, plan, stop } = await createSharedPlan(server);
  await writeNote(owner, plan.id, stop.id);
  const expectedPlan = await fetchPlan(owner, plan.id);
  await pool.query('CREATE TABLE restricting_rows (user_id uuid REFERENCES users)');
  onTestFinished(async () => void (await pool.query('DROP TABLE restricting_rows')));
  await pool.query('INSERT INTO restricting_rows VALUES ($1)', [owner.id]);
  vi.spyOn(logger, 'error').mockReturnValueOnce(logger);

  await owner.api.delete('/me').expect(500);

  expect(await fetchPlan(owner, plan.id)).toEqual(expectedPlan);
});
