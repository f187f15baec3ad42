import {
  commentPageSchema,
  planSchema,
  postPageSchema,
  postSchema,
  profileSchema,
  type NewComment,
  type NewPost,
  type Page,
  type Plan,
  type Post,
  type PostComment,
  type PostFilter,
  type PostReaction,
  type PostSummary,
  type Profile,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

export async function fetchPosts(
  apiClient: ApiClient,
  params: PostFilter & { cursor?: string },
): Promise<Page<PostSummary>> {
  return postPageSchema.parse(await apiClient.get('/posts', { params }));
}

export async function fetchPost(apiClient: ApiClient, postId: string): Promise<Post> {
  return postSchema.parse(await apiClient.get(`/posts/${postId}`));
}

export async function createPost(apiClient: ApiClient, post: NewPost): Promise<Post> {
  return postSchema.parse(await apiClient.post('/posts', post));
}

export async function deletePost(apiClient: ApiClient, postId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}`);
}

export async function copyPost(
  apiClient: ApiClient,
  postId: string,
  newPlanId: string,
): Promise<Plan> {
  return planSchema.parse(await apiClient.post(`/posts/${postId}/copies`, { newPlanId }));
}

export async function setReaction(
  apiClient: ApiClient,
  { postId, reaction, isSet }: { postId: string; reaction: PostReaction; isSet: boolean },
): Promise<void> {
  const path = `/posts/${postId}/${reaction}`;
  await (isSet ? apiClient.put(path) : apiClient.delete(path));
}

export async function fetchComments(
  apiClient: ApiClient,
  postId: string,
  params: { cursor?: string },
): Promise<Page<PostComment>> {
  return commentPageSchema.parse(await apiClient.get(`/posts/${postId}/comments`, { params }));
}

export async function createComment(
  apiClient: ApiClient,
  postId: string,
  comment: NewComment,
): Promise<void> {
  await apiClient.post(`/posts/${postId}/comments`, comment);
}

export async function deleteComment(apiClient: ApiClient, commentId: string): Promise<void> {
  await apiClient.delete(`/comments/${commentId}`);
}

export async function fetchProfile(apiClient: ApiClient, userId: string): Promise<Profile> {
  return profileSchema.parse(await apiClient.get(`/profiles/${userId}`));
}
