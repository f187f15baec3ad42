import { randomUUID } from 'node:crypto';
import {
  ApiError,
  copyPostRequestSchema,
  createSharedRoute,
  newCommentSchema,
  newPostSchema,
  parseRequest,
  postFilterSchema,
  type Author,
  type NewPost,
  type Place,
  type Post,
  type PostComment,
  type PostFilter,
} from '@wayfinch/common';
import { z } from 'zod';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import type { createInMemoryPlans } from './plan.routes.ts';
import type { InMemoryAccount } from './user.routes.ts';

/** Both lists are newest first. */
export interface InMemoryCommunity {
  posts: Post[];
  comments: PostComment[];
}

interface CommunityContext {
  account: InMemoryAccount;
  places: Place[];
  plans: ReturnType<typeof createInMemoryPlans>;
}

/** The in-memory router passes query parameters without converting them to strings. */
const filterSchema = postFilterSchema.extend({
  hostsOnly: z.boolean().optional(),
  savedOnly: z.boolean().optional(),
});

export function createPost(author: Author, fields: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    type: 'recommendation',
    city: 'Lisbon',
    text: '',
    route: null,
    planSnapshot: null,
    place: null,
    photos: [],
    likes: 0,
    commentCount: 0,
    isLiked: false,
    isSaved: false,
    createdAt: TEST_START_TIME,
    ...fields,
  };
}

function matchesFilter(post: Post, filter: PostFilter): boolean {
  const { city = post.city, type = post.type, authorId = post.authorId } = filter;
  if ((filter.hostsOnly && !post.author.isHost) || (filter.savedOnly && !post.isSaved))
    return false;
  return post.city === city && post.type === type && post.authorId === authorId;
}

export function createCommunityRoutes(
  community: InMemoryCommunity,
  { account, places, plans }: CommunityContext,
): InMemoryRoutes {
  const getAuthor = () => ({ ...account.user, isHost: account.user.hostStatus === 'approved' });
  const listPosts = (filter: PostFilter) =>
    community.posts.filter((post) => matchesFilter(post, filter));
  const listComments = (postId: string) =>
    community.comments.filter((comment) => comment.postId === postId);

  function getPost(postId: string): Post {
    const post = community.posts.find(({ id }) => id === postId);
    if (!post) throw new ApiError('NOT_FOUND', `Post ${postId} not found`);
    return Object.assign(post, { commentCount: listComments(postId).length });
  }

  function getContent(post: NewPost): Partial<Post> {
    if (post.type === 'recommendation') {
      const photos = post.photoIds.map((imageId) => ({ imageId, url: `/images/${imageId}` }));
      return { photos, place: places.find(({ id }) => id === post.placeId) ?? null };
    }
    const { overview, stops } = createSharedRoute(plans.getPlan(post.planId), post.title);
    return { route: overview, planSnapshot: stops };
  }

  function setLike(post: Post, isLiked: boolean): void {
    post.likes += Number(isLiked) - Number(post.isLiked);
    post.isLiked = isLiked;
  }

  return {
    'GET /posts': ({ query }) => ({
      items: listPosts(parseRequest(filterSchema, query)),
      nextCursor: null,
    }),
    'POST /posts': ({ body }) => {
      const newPost = parseRequest(newPostSchema, body);
      community.posts.unshift(createPost(getAuthor(), { ...newPost, ...getContent(newPost) }));
      return getPost(newPost.id);
    },
    'PUT /post-photos/:id': () => undefined,
    'GET /posts/:id': ({ id }) => getPost(id),
    'DELETE /posts/:id': ({ id }) => {
      community.posts = community.posts.filter((post) => post.id !== id);
    },
    'PUT /posts/:id/like': ({ id }) => setLike(getPost(id), true),
    'DELETE /posts/:id/like': ({ id }) => setLike(getPost(id), false),
    'PUT /posts/:id/save': ({ id }) => void (getPost(id).isSaved = true),
    'DELETE /posts/:id/save': ({ id }) => void (getPost(id).isSaved = false),
    'POST /posts/:id/copies': ({ id, body }) => {
      const { author, route, planSnapshot } = getPost(id);
      const { newPlanId } = parseRequest(copyPostRequestSchema, body);
      const stops = planSnapshot?.map((stop) => ({ ...stop, id: randomUUID() }));
      const plan = plans.createPlan(newPlanId, { title: route?.title ?? '', stops });
      plan.credit = { postId: id, authorId: author.id, authorName: author.displayName };
      return plan;
    },
    'GET /posts/:id/comments': ({ id }) => ({ items: listComments(id), nextCursor: null }),
    'POST /posts/:id/comments': ({ id, body }) => {
      const author = getAuthor();
      const origin = { postId: id, author, authorId: author.id, createdAt: TEST_START_TIME };
      community.comments.unshift({ ...parseRequest(newCommentSchema, body), ...origin });
      return community.comments[0];
    },
    'DELETE /comments/:id': ({ id }) => {
      community.comments = community.comments.filter((comment) => comment.id !== id);
    },
    'GET /profiles/:id': ({ id }) => {
      const posts = listPosts({ authorId: id });
      const author = id === account.user.id ? getAuthor() : posts[0]?.author;
      if (!author) throw new ApiError('NOT_FOUND', `Profile ${id} not found`);
      const counts = { postCount: posts.length, followerCount: 0, followingCount: 0 };
      return { homeCity: null, host: null, ...author, ...counts };
    },
  };
}
