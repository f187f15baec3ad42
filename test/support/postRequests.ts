import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import {
  commentPageSchema,
  postCommentSchema,
  postPageSchema,
  postSchema,
  type NewPost,
  type Post,
  type PostComment,
  type PostFilter,
} from '@wayfinch/common';
import { createSolidImage } from './createSolidImage.ts';
import type { TestUser } from './createUser.ts';

type NewRecommendation = Extract<NewPost, { type: 'recommendation' }>;

export function createNewRecommendation(
  fields: Partial<NewRecommendation> = {},
): NewRecommendation {
  return {
    id: randomUUID(),
    type: 'recommendation',
    city: 'Lisbon',
    text: 'Come at opening time.',
    placeId: getCatalogPlaceId('lisbon', 'estufa-fria'),
    photoIds: [],
    ...fields,
  };
}

async function sendPost(user: TestUser, post: NewPost): Promise<Post> {
  return postSchema.parse((await user.api.post('/posts').send(post).expect(200)).body);
}

export function postRecommendation(
  user: TestUser,
  fields?: Partial<NewRecommendation>,
): Promise<Post> {
  return sendPost(user, createNewRecommendation(fields));
}

export function postRoute(user: TestUser, planId: string, city = 'Lisbon'): Promise<Post> {
  return sendPost(user, { id: randomUUID(), type: 'route', city, text: 'An easy walk.', planId });
}

export async function postComment(
  user: TestUser,
  postId: string,
  text = 'Thanks!',
): Promise<PostComment> {
  const request = user.api.post(`/posts/${postId}/comments`).send({ id: randomUUID(), text });
  return postCommentSchema.parse((await request.expect(200)).body);
}

/** Resolves to the id of the photo. */
export async function uploadPhoto(user: TestUser, image = createSolidImage()): Promise<string> {
  const photoId = randomUUID();
  const bytes = await image.toBuffer();
  await user.api.put(`/post-photos/${photoId}`).attach('image', bytes, 'photo.jpg').expect(204);
  return photoId;
}

export async function fetchPost(user: TestUser, postId: string): Promise<Post> {
  return postSchema.parse((await user.api.get(`/posts/${postId}`).expect(200)).body);
}

export async function fetchPostIds(user: TestUser, filter: PostFilter = {}): Promise<string[]> {
  const response = await user.api.get('/posts').query(filter).expect(200);
  return postPageSchema.parse(response.body).items.map(({ id }) => id);
}

export async function fetchComments(user: TestUser, postId: string): Promise<PostComment[]> {
  const response = await user.api.get(`/posts/${postId}/comments`).expect(200);
  return commentPageSchema.parse(response.body).items;
}
