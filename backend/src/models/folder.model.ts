import type { Folder, FolderMember, InvitePreview } from '@wayfinch/common';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import { lockUser, toPublicUser } from './user.model.ts';

export type StoredFolder = Omit<Folder, 'inviteUrl'>;

export interface Membership {
  folderId: string;
  userId: string;
}

/** An expression for the members of a row of `folders`, in the order in which they joined. */
const MEMBERS_JSON = sql<
  Pick<Selectable<Tables['users']>, 'id' | 'displayName' | 'avatarImageId'>[]
>`(
  SELECT json_agg(json_build_object(
    'id', users.id, 'displayName', display_name, 'avatarImageId', avatar_image_id
  ) ORDER BY members.join_order)
  FROM folder_members AS members JOIN users ON users.id = members.user_id
  WHERE members.folder_id = folders.id
)`;

/** Returns the folders of `userId`, most recently joined first, or only `folderId` among them. */
export async function listMemberFolders(
  database: Database,
  userId: string,
  folderId?: string,
): Promise<StoredFolder[]> {
  const rows = await database
    .selectFrom('folders')
    .innerJoin('folderMembers', 'folderMembers.folderId', 'folders.id')
    .selectAll('folders')
    .select(MEMBERS_JSON.as('members'))
    .where((builder) => builder.and({ userId, folderId }))
    .orderBy('joinOrder', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    members: row.members.map((member): FolderMember => ({
      ...toPublicUser(member),
      role: member.id === row.ownerId ? 'owner' : 'editor',
    })),
  }));
}

export async function findInvitePreview(
  database: Database,
  inviteCode: string,
): Promise<InvitePreview | undefined> {
  const row = await database
    .selectFrom('folders')
    .innerJoin('users', 'users.id', 'folders.ownerId')
    .select(['folders.id as folderId', 'name', 'users.id', 'displayName', 'avatarImageId'])
    .select((builder) => [
      builder
        .selectFrom('folderMembers')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('folderMembers.folderId', '=', 'folders.id')
        .$asScalar()
        .as('memberCount'),
      builder
        .selectFrom('plans')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('plans.folderId', '=', 'folders.id')
        .$asScalar()
        .as('planCount'),
    ])
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  if (!row) return undefined;
  const { folderId, name, memberCount, planCount } = row;
  return { folderId, name, memberCount, planCount, owner: toPublicUser(row) };
}

/** Serializes the changes to the members and plans of a folder. */
export async function lockFolderRow(transaction: Database, folderId: string): Promise<void> {
  await transaction
    .selectFrom('folders')
    .select('id')
    .where('id', '=', folderId)
    .forNoKeyUpdate()
    .execute();
}

/** Locks the user, so that parallel requests cannot pass the folder limit together. */
export async function lockAndCountMemberships(
  transaction: Database,
  userId: string,
): Promise<number> {
  await lockUser(transaction, userId);
  const { membershipCount } = await transaction
    .selectFrom('folderMembers')
    .select(({ fn }) => fn.countAll<number>().as('membershipCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return membershipCount;
}

/** Returns false for a non-member. A removal of the member waits for `transaction`. */
export async function lockMembership(
  transaction: Database,
  membership: Membership,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('folderMembers')
    .select('userId')
    .where((builder) => builder.and(membership))
    .forShare()
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false when a folder with the same id exists. */
export async function insertFolderRow(
  database: Database,
  row: Insertable<Tables['folders']>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('folders')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updateFolderRow(
  database: Database,
  folderId: string,
  changes: Updateable<Tables['folders']>,
): Promise<void> {
  await database.updateTable('folders').set(changes).where('id', '=', folderId).execute();
}

export async function deleteFolderRow(database: Database, folderId: string): Promise<void> {
  await database.deleteFrom('folders').where('id', '=', folderId).execute();
}

export async function insertMembership(database: Database, membership: Membership): Promise<void> {
  await database.insertInto('folderMembers').values(membership).execute();
}

export async function deleteMembership(database: Database, membership: Membership): Promise<void> {
  await database
    .deleteFrom('folderMembers')
    .where((builder) => builder.and(membership))
    .execute();
}
