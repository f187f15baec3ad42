import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { publicUserSchema } from '../users/user.schema.ts';

export const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_FOLDER_MEMBER_COUNT = 100;
export const INVITE_CODE_LENGTH = 16;
const MAX_INVITE_TEXT_LENGTH = 1000;

export const folderNameSchema = z.string().trim().min(1).max(MAX_FOLDER_NAME_LENGTH);

const folderMemberSchema = publicUserSchema.extend({ role: z.enum(['owner', 'editor']) });
export type FolderMember = z.infer<typeof folderMemberSchema>;

export const folderSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  /** In the order in which they joined. */
  members: z.array(folderMemberSchema),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  updatedAt: z.iso.datetime(),
});
export type Folder = z.infer<typeof folderSchema>;

export const folderChangesSchema = z.object({ name: folderNameSchema });

export const newFolderSchema = folderChangesSchema.extend({ id: idSchema });
export type NewFolder = z.infer<typeof newFolderSchema>;

/** Returns the code of the first invite link in `text`, in its web or its app form. */
export function findInviteCode(text: string): string | undefined {
  return /\/invites\/([a-z0-9]+)/.exec(text)?.[1];
}

/** Accepts a code, or any text that contains an invite link, and yields the code. */
export const inviteCodeSchema = z
  .string()
  .max(MAX_INVITE_TEXT_LENGTH)
  .toLowerCase()
  .overwrite((text) => findInviteCode(text) ?? text.replace(/[\s-]/g, ''))
  .min(1);

export const inviteReferenceSchema = z.object({ inviteCode: inviteCodeSchema });

/** What the holder of an invite code sees before joining. */
export const invitePreviewSchema = z.object({
  folderId: idSchema,
  name: z.string(),
  owner: publicUserSchema,
  memberCount: z.int(),
  planCount: z.int(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** Tells whether `userId` may move or delete a plan. */
export function canManagePlan(
  userId: string,
  plan: { ownerId: string },
  folder: { ownerId: string } | null | undefined,
): boolean {
  return userId === plan.ownerId || userId === folder?.ownerId;
}
