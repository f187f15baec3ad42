import type { PostType, RouteOverview, SharedStop } from '@wayfinch/common';
import type { Generated, JSONColumnType } from 'kysely';

export type SnapshotStop = Omit<SharedStop, 'place'>;

interface ReactionTable {
  postId: string;
  userId: string;
}

export interface CommunityTables {
  posts: {
    id: string;
    authorId: string;
    type: PostType;
    city: string;
    cityKey: string;
    text: string;
    placeId: string | null;
    route: JSONColumnType<RouteOverview | null, string | undefined>;
    planSnapshot: JSONColumnType<SnapshotStop[] | null, string | undefined>;
    likeCount: Generated<number>;
    isByHost: Generated<boolean>;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
  postPhotos: {
    imageId: string;
    postId: string | null;
    indexInPost: Generated<number>;
  };
  postLikes: ReactionTable;
  postSaves: ReactionTable;
  comments: {
    id: string;
    postId: string;
    authorId: string;
    text: string;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
}
