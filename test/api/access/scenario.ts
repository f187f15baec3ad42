import { randomUUID } from 'node:crypto';
import {
  createFolder,
  getFolder,
  removeFolderMember,
} from '@wayfinch/backend/src/services/folders/folder.service.ts';
import { joinFolder } from '@wayfinch/backend/src/services/folders/invite.service.ts';
import type { Folder } from '@wayfinch/common';
import supertest from 'supertest';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';

/** The owner is last, so that the folder exists for every other role. */
export const SIGNED_IN_ROLES = [
  'stranger',
  'removedMember',
  'moderator',
  'editor',
  'owner',
] as const;
export const ROLES = ['anonymous', ...SIGNED_IN_ROLES] as const;
export type Role = (typeof ROLES)[number];

export interface Scenario extends Record<Exclude<Role, 'anonymous'>, TestUser> {
  server: TestApi;
  anonymous: Pick<TestUser, 'api'>;
  folder: Folder;
}

/** Creates one user per role, and a folder of the owner. The owner also owns every fixture. */
export async function createScenario(server: TestApi): Promise<Scenario> {
  const { dependencies } = server;
  const [stranger, removedMember, moderator, editor, owner] = await Promise.all([
    createUser(server),
    createUser(server),
    createUser(server, { isModerator: true }),
    createUser(server),
    createUser(server),
  ]);
  const newFolder = { id: randomUUID(), name: 'Iberia' };
  const ownership = { userId: owner.id, folderId: newFolder.id };
  const { inviteCode } = await createFolder(dependencies, owner.id, newFolder);
  await joinFolder(dependencies, editor.id, inviteCode);
  await joinFolder(dependencies, removedMember.id, inviteCode);
  await removeFolderMember(dependencies, ownership, removedMember.id);

  const folder = await getFolder(dependencies, ownership);
  const anonymous = { api: supertest.agent(server.url) };
  return { server, folder, anonymous, stranger, removedMember, moderator, editor, owner };
}
