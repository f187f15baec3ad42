import type { Access } from './routeRow.ts';

export const OWNER: Access = {
  anonymous: 401,
  stranger: 404,
  removedMember: 404,
  moderator: 404,
  editor: 404,
  owner: 'allowed',
};

export const NOBODY: Access = { ...OWNER, owner: 404 };

export const MEMBERS: Access = { ...OWNER, editor: 'allowed' };

/** An editor can read the resource, so the refusal does not hide it. */
export const FOLDER_OWNER: Access = { ...OWNER, editor: 403 };

export const SIGNED_IN: Access = {
  ...MEMBERS,
  stranger: 'allowed',
  removedMember: 'allowed',
  moderator: 'allowed',
};

export const PUBLIC: Access = { ...SIGNED_IN, anonymous: 'allowed' };

export const MODERATORS: Access = {
  anonymous: 401,
  stranger: 403,
  removedMember: 403,
  moderator: 'allowed',
  editor: 403,
  owner: 403,
};
