import type { Database } from '../../database/database.ts';

export async function listCommunityRows(database: Database, userId: string) {
  const listReactions = (table: 'postLikes' | 'postSaves') =>
    database.selectFrom(table).select('postId').where('userId', '=', userId).execute();

  return {
    posts: await database
      .selectFrom('posts')
      .select(['id', 'type', 'city', 'text', 'placeId', 'route', 'planSnapshot', 'likeCount'])
      .select(['hidden as isHidden', 'createdAt'])
      .where('authorId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    comments: await database
      .selectFrom('comments')
      .select(['postId', 'text', 'hidden as isHidden', 'createdAt'])
      .where('authorId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    likedPosts: await listReactions('postLikes'),
    savedPosts: await listReactions('postSaves'),
    followedUsers: await database
      .selectFrom('follows')
      .innerJoin('users', 'users.id', 'follows.followeeId')
      .select(['displayName', 'follows.createdAt'])
      .where('followerId', '=', userId)
      .execute(),
  };
}

/** Who blocked or reported the user is private to those users, so it is left out. */
export async function listModerationRows(database: Database, userId: string) {
  return {
    hostApplications: await database
      .selectFrom('hostApplications')
      .select(['bio', 'city', 'languages', 'rejectionReason', 'submittedAt'])
      .where('userId', '=', userId)
      .execute(),
    blockedUsers: await database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['displayName', 'blocks.createdAt'])
      .where('blockerId', '=', userId)
      .execute(),
    reports: await database
      .selectFrom('reports')
      .innerJoin('moderationCases', 'moderationCases.id', 'reports.caseId')
      .select(['targetType', 'reason', 'createdAt'])
      .where('reporterId', '=', userId)
      .execute(),
  };
}
