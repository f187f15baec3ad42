import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { Page, PostFilter, PostSummary } from '@wayfinch/common';
import type { ApiClient } from './apiClient';
import { fetchComments, fetchPost, fetchPosts, fetchProfile } from './community.api';

const POST_LISTS_KEY = ['community', 'posts'];
const PROFILES_KEY = ['community', 'profile'];

const getPostKey = (postId: string) => ['community', 'post', postId];
const getCommentsKey = (postId: string) => [...getPostKey(postId), 'comments'];

function getNextPageParams({ nextCursor }: { nextCursor: string | null }) {
  return nextCursor ? { cursor: nextCursor } : null;
}

export function getPostListQuery(apiClient: ApiClient, filter: PostFilter) {
  return infiniteQueryOptions({
    queryKey: [...POST_LISTS_KEY, filter],
    queryFn: ({ pageParam }) => fetchPosts(apiClient, { ...filter, ...pageParam }),
    initialPageParam: {},
    getNextPageParam: (page) => getNextPageParams(page),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

export function getPostQuery(apiClient: ApiClient, postId: string) {
  return queryOptions({
    queryKey: getPostKey(postId),
    queryFn: async ({ client }) => {
      const post = await fetchPost(apiClient, postId);
      updateCachedPost(client, postId, () => post);
      return post;
    },
    staleTime: 0,
  });
}

/** Pages go back in time, and `data` lists the loaded comments oldest first. */
export function getCommentListQuery(apiClient: ApiClient, postId: string) {
  return infiniteQueryOptions({
    queryKey: getCommentsKey(postId),
    queryFn: ({ pageParam }) => fetchComments(apiClient, postId, pageParam),
    initialPageParam: {},
    getNextPageParam: (page) => getNextPageParams(page),
    select: ({ pages }) => pages.flatMap((page) => page.items).reverse(),
    staleTime: 0,
  });
}

export function getProfileQuery(apiClient: ApiClient, userId: string) {
  return queryOptions({
    queryKey: [...PROFILES_KEY, userId],
    queryFn: () => fetchProfile(apiClient, userId),
    staleTime: 0,
  });
}

/** Applies `update` to the detail of the post and to every list that holds it. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: PostSummary) => PostSummary,
): void {
  const updatePost = (post: PostSummary) => (post.id === postId ? update(post) : post);

  queryClient.setQueryData<PostSummary>(getPostKey(postId), (post) => post && updatePost(post));
  queryClient.setQueriesData<InfiniteData<Page<PostSummary>>>(
    { queryKey: POST_LISTS_KEY },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.map(updatePost) })),
      },
  );
}

/** Refetches a post and its comments. */
export function invalidatePost(queryClient: QueryClient, postId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getPostKey(postId) });
}

/** Refetches what the creation or deletion of `post` changes. */
export async function invalidatePostLists(
  queryClient: QueryClient,
  { place }: PostSummary,
): Promise<void> {
  const queryKeys = [POST_LISTS_KEY, PROFILES_KEY];
  if (place) queryKeys.push(['placeDetail', place.id]);
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Refetches every community query that a mounted screen uses. Rejects when one fails. */
export function refetchCommunity(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['community'] }, { throwOnError: true });
}
