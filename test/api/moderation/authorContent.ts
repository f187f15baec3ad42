import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { userSchema } from '@wayfinch/common';
import { createJpeg } from '../../support/createJpeg.ts';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { postComment, postRecommendation, uploadPhoto } from '../../support/postRequests.ts';

const PLACE_ID = getCatalogPlaceId('lisbon', 'belem-tower');

type AuthorContent = Awaited<ReturnType<typeof createAuthorContent>>;

/** Creates a user with an avatar, a post with a photo, and a comment on another user's post. */
export async function createAuthorContent(server: TestApi) {
  // The feed and the place's photos are limited to one page, which earlier tests would fill.
  await server.dependencies.database.deleteFrom('posts').execute();
  await server.dependencies.database.deleteFrom('placePhotos').execute();

  const author = await createUser(server);
  const avatarResponse = await author.api
    .put('/me/avatar')
    .attach('image', await createJpeg(), 'a.jpg');
  const photoId = await uploadPhoto(author);
  const post = await postRecommendation(author, { placeId: PLACE_ID, photoIds: [photoId] });
  const otherPost = await postRecommendation(await createUser(server));
  const comment = await postComment(author, otherPost.id);
  const targets = {
    post: { targetType: 'post', targetId: post.id },
    comment: { targetType: 'comment', targetId: comment.id },
    profile: { targetType: 'profile', targetId: author.id },
  } as const;
  const { avatarUrl } = userSchema.parse(avatarResponse.body);
  return { author, avatarUrl, photoId, post, comment, targets };
}

/** Returns the names of the parts of `content` that `viewer` cannot load. */
export async function listUnavailableParts(
  viewer: TestUser,
  { author, avatarUrl, photoId, post, comment }: AuthorContent,
): Promise<string[]> {
  const isServed = async (path: string) => (await viewer.api.get(path)).ok;
  const isListed = async (path: string, id: string) =>
    (await viewer.api.get(path).expect(200)).text.includes(id);
  const isAvailableByPart = {
    post: await isServed(`/posts/${post.id}`),
    feedEntry: await isListed('/posts', post.id),
    comment: await isListed(`/posts/${comment.postId}/comments`, comment.id),
    profile: await isServed(`/profiles/${author.id}`),
    placePhoto: await isListed(`/places/${PLACE_ID}`, photoId),
    photoUrl: await isServed(`/images/${photoId}`),
    avatarUrl: avatarUrl !== null && (await isServed(avatarUrl)),
  };
  return Object.entries(isAvailableByPart).flatMap(([part, isAvailable]) =>
    isAvailable ? [] : part,
  );
}
