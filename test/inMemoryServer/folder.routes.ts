import {
  ApiError,
  folderChangesSchema,
  inviteReferenceSchema,
  newFolderSchema,
  parseRequest,
  type Folder,
  type InvitePreview,
  type NewFolder,
  type PublicUser,
} from '@wayfinch/common';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import type { InMemoryAccount } from './user.routes.ts';

export function createFolder(
  { id, name }: NewFolder,
  owner: PublicUser,
  editors: PublicUser[] = [],
): Folder {
  const inviteCode = id.replaceAll('-', '').slice(16);
  return {
    id,
    name,
    ownerId: owner.id,
    members: [owner, ...editors].map((user) => ({
      ...user,
      role: user === owner ? 'owner' : 'editor',
    })),
    inviteCode,
    inviteUrl: `https://api.wayfinch.example/invites/${inviteCode}`,
    updatedAt: TEST_START_TIME,
  };
}

/** `folders` also holds those of which the account is not a member. */
export function createFolderRoutes(folders: Folder[], { user }: InMemoryAccount): InMemoryRoutes {
  function getFolder(key: 'id' | 'inviteCode', value: string): Folder {
    const folder = folders.find((candidate) => candidate[key] === value);
    if (!folder) throw new ApiError('NOT_FOUND', `No folder has ${key} ${value}`);
    return folder;
  }

  const getInvitedFolder = (input: unknown) =>
    getFolder('inviteCode', parseRequest(inviteReferenceSchema, input).inviteCode);

  return {
    'GET /folders': () => ({
      items: folders.filter(({ members }) => members.some(({ id }) => id === user.id)),
      nextCursor: null,
    }),
    'POST /folders': ({ body }) => {
      const folder = createFolder(parseRequest(newFolderSchema, body), user);
      folders.unshift(folder);
      return folder;
    },
    'PATCH /folders/:id': ({ id, body }) =>
      Object.assign(getFolder('id', id), parseRequest(folderChangesSchema, body)),
    'DELETE /folders/:id': ({ id }) => {
      folders.splice(folders.indexOf(getFolder('id', id)), 1);
    },
    'GET /folders/preview': ({ query }): Partial<InvitePreview> => {
      const { id: folderId, name, members } = getInvitedFolder(query);
      return { folderId, name, owner: members[0], memberCount: members.length, planCount: 0 };
    },
    'POST /folders/join': ({ body }) => {
      const folder = getInvitedFolder(body);
      folder.members.push({ ...user, role: 'editor' });
      return folder;
    },
  };
}
