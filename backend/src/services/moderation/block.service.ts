import { ApiError, type Page, type PublicUser } from '@wayfinch/common';
import { createPage, type PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteBlock, insertBlock, listBlockedUserRows } from '../../models/block.model.ts';
import { deleteFollow } from '../../models/follow.model.ts';
import { findUser, lockUser, toPublicUser } from '../../models/user.model.ts';

export async function blockUser(
  { database, clock }: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw new ApiError('INVALID_REQUEST', `id must differ from the requester's id ${blockerId}`);
  }
  await database.transaction().execute(async (transaction) => {
    // Waits for a concurrent follow by either user. The sorted order prevents a deadlock.
    for (const userId of [blockerId, blockedId].sort()) await lockUser(transaction, userId);
    if (!(await findUser(transaction, blockedId))) {
      throw new ApiError('NOT_FOUND', `User ${blockedId} not found`);
    }
    await insertBlock(transaction, { blockerId, blockedId, createdAt: clock.now() });
    await deleteFollow(transaction, { followerId: blockerId, followeeId: blockedId });
    await deleteFollow(transaction, { followerId: blockedId, followeeId: blockerId });
  });
}

export function unblockUser(
  { database }: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return deleteBlock(database, blockerId, blockedId);
}

export async function listBlockedUsers(
  { database }: Dependencies,
  blockerId: string,
  pageQuery: PageQuery,
): Promise<Page<PublicUser>> {
  const rows = await listBlockedUserRows(database, blockerId, pageQuery);
  const page = createPage(rows, pageQuery.limit, ({ createdAt, id }) => ({
    timestamp: createdAt,
    id,
  }));
  return { ...page, items: page.items.map(toPublicUser) };
}
