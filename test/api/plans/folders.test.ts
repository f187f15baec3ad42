import { randomUUID } from 'node:crypto';
import { folderSchema, MAX_FOLDERS_PER_USER } from '@wayfinch/common';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import {
  createSharedPlan,
  fetchPlan,
  postFolder,
  postJoin,
  postPlan,
} from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();

describe('joining', () => {
  it('adds the user once as an editor', async () => {
    const { editor, folder } = await createSharedPlan(server);

    const response = await postJoin(editor, folder);

    expect(folderSchema.parse(response.body).members).toMatchObject([
      { displayName: 'Ana', role: 'owner' },
      { displayName: 'Kai', role: 'editor' },
    ]);
  });

  it('previews the folder of a pasted message', async () => {
    const { folder } = await createSharedPlan(server);
    const guest = await createUser(server);
    const inviteCode = `Plan with me: ${folder.inviteUrl.toUpperCase()}?utm=chat`;

    const response = await guest.api.get('/folders/preview').query({ inviteCode });

    expect(response.body).toMatchObject({ name: folder.name, memberCount: 2, planCount: 1 });
  });

  it('refuses a code that was reset', async () => {
    const { owner, folder } = await createSharedPlan(server);

    await owner.api.post(`/folders/${folder.id}/invite-codes`);

    expect(getErrorCode(await postJoin(await createUser(server), folder))).toBe('NOT_FOUND');
  });

  it('admits only one of two parallel requests for folder 50', async () => {
    const { folder } = await createSharedPlan(server);
    const user = await createUser(server);
    await Promise.all(Array.from({ length: MAX_FOLDERS_PER_USER - 1 }, () => postFolder(user)));

    const responses = await Promise.all([
      postJoin(user, folder),
      user.api.post('/folders').send({ id: randomUUID(), name: 'Last' }),
    ]);

    expect(responses.map(getErrorCode).sort()).toEqual(['FOLDER_LIMIT_REACHED', undefined]);
  });
});

describe('an editor', () => {
  it('lists the plans of the folder', async () => {
    const { editor, plan } = await createSharedPlan(server);

    expect((await editor.api.get('/plans')).body).toMatchObject({ items: [{ id: plan.id }] });
  });

  it("changes the owner's stop for both", async () => {
    const { owner, editor, plan, stop } = await createSharedPlan(server);

    await editor.api.patch(`/stops/${stop.id}`).send({ version: 1, note: 'Booked' });

    expect((await fetchPlan(owner, plan.id)).stops).toMatchObject([
      { note: 'Booked', addedBy: owner.id, updatedBy: editor.id },
    ]);
  });

  it('marks a stop visited for nobody else', async () => {
    const { owner, editor, plan, stop } = await createSharedPlan(server);

    await editor.api.patch(`/stops/${stop.id}`).send({ version: 1, visited: true });

    const plans = await Promise.all([fetchPlan(editor, plan.id), fetchPlan(owner, plan.id)]);
    expect(plans.map(({ stops }) => stops[0]?.visited)).toEqual([true, false]);
  });

  it('is refused every owner-only request', async () => {
    const { owner, editor, folder, plan } = await createSharedPlan(server);

    const responses = await Promise.all([
      editor.api.patch(`/folders/${folder.id}`).send({ name: 'Mine' }),
      editor.api.post(`/folders/${folder.id}/invite-codes`),
      editor.api.delete(`/folders/${folder.id}`),
      editor.api.delete(`/folders/${folder.id}/members/${owner.id}`),
      editor.api.patch(`/plans/${plan.id}`).send({ version: 1, folderId: null }),
      editor.api.delete(`/plans/${plan.id}`),
    ]);

    expect(new Set(responses.map(getErrorCode))).toEqual(new Set(['FORBIDDEN']));
  });

  it('loses access by leaving', async () => {
    const { editor, folder, plan } = await createSharedPlan(server);

    await editor.api.delete(`/folders/${folder.id}/members/${editor.id}`).expect(204);

    expect(getErrorCode(await editor.api.get(`/plans/${plan.id}`))).toBe('NOT_FOUND');
  });

  it('cannot rejoin with the old code after a removal', async () => {
    const { owner, editor, folder } = await createSharedPlan(server);

    await owner.api.delete(`/folders/${folder.id}/members/${editor.id}`).expect(204);

    expect(getErrorCode(await postJoin(editor, folder))).toBe('NOT_FOUND');
  });

  it.each([
    ['the folder is deleted', () => ''],
    ['they are removed', (editorId: string) => `/members/${editorId}`],
  ])('gets their own plan back when %s', async (_name, getPathSuffix) => {
    const { owner, editor, folder } = await createSharedPlan(server);
    const plan = await postPlan(editor, { folderId: folder.id });

    await owner.api.delete(`/folders/${folder.id}${getPathSuffix(editor.id)}`);

    expect(await fetchPlan(editor, plan.id)).toMatchObject({ folderId: null, version: 2 });
  });
});

describe('the owner', () => {
  it('renames the folder', async () => {
    const { owner, editor, folder } = await createSharedPlan(server);

    await owner.api.patch(`/folders/${folder.id}`).send({ name: ' Summer ' });

    expect((await editor.api.get('/folders')).body).toMatchObject({ items: [{ name: 'Summer' }] });
  });

  it('cannot leave', async () => {
    const { owner, folder } = await createSharedPlan(server);

    const response = await owner.api.delete(`/folders/${folder.id}/members/${owner.id}`);

    expect(getErrorCode(response)).toBe('FORBIDDEN');
  });

  it("deletes an editor's plan", async () => {
    const { owner, editor, folder } = await createSharedPlan(server);
    const plan = await postPlan(editor, { folderId: folder.id });

    expect((await owner.api.delete(`/plans/${plan.id}`)).status).toBe(204);
  });

  it("cannot move an editor's plan to a folder without that editor", async () => {
    const { owner, editor, folder } = await createSharedPlan(server);
    const plan = await postPlan(editor, { folderId: folder.id });
    const { id: folderId } = await postFolder(owner);

    const response = await owner.api.patch(`/plans/${plan.id}`).send({ version: 1, folderId });

    expect(getErrorCode(response)).toBe('FORBIDDEN');
  });
});

it('answers a non-member with 404 on every route of the folder', async () => {
  const { editor, folder } = await createSharedPlan(server);
  const { api } = await createUser(server);

  const responses = await Promise.all([
    api.get(`/folders/${folder.id}`),
    api.post('/folders').send({ id: folder.id, name: 'Mine' }),
    api.patch(`/folders/${folder.id}`).send({ name: 'Mine' }),
    api.post(`/folders/${folder.id}/invite-codes`),
    api.delete(`/folders/${folder.id}`),
    api.delete(`/folders/${folder.id}/members/${editor.id}`),
    api.post('/plans').send({ id: randomUUID(), title: 'Mine', folderId: folder.id }),
  ]);

  expect(new Set(responses.map(getErrorCode))).toEqual(new Set(['NOT_FOUND']));
});

describe('the invite page', () => {
  const fetchPage = (inviteCode: string) => supertest(server.url).get(`/invites/${inviteCode}`);

  it('links to the app without a session', async () => {
    const { inviteCode } = await postFolder(await createUser(server));

    expect((await fetchPage(inviteCode)).text).toContain(`"wayfinch://invites/${inviteCode}"`);
  });

  it('escapes markup in names', async () => {
    const user = await createUser(server, { displayName: '"><script>' });
    const { inviteCode } = await postFolder(user, '</title><script>');

    expect((await fetchPage(inviteCode).expect(200)).text).not.toContain('<script>');
  });

  it('explains an unknown code', async () => {
    expect((await fetchPage('unknown').expect(404)).text).toContain('This invite no longer works');
  });
});
