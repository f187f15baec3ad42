import { placeSchema, postTypeSchema, type NewPost, type Post } from '@wayfinch/common';
import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';
import { createPost } from './community.api';
import { uploadImage, type UploadContext } from './uploadImage';

export const postDraftSchema = z.object({
  /** Changes with every edit, so that only the retry of an unchanged draft repeats an id. */
  id: z.string(),
  type: postTypeSchema,
  text: z.string(),
  /** Null means the city of the place or the route. */
  city: z.string().nullable(),
  place: placeSchema.nullable(),
  photos: z.array(z.object({ uri: z.string(), width: z.number(), height: z.number() })),
  planId: z.string().nullable(),
  /** Null means the title of the plan. */
  title: z.string().nullable(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export function isDraftEmpty({ text, place, photos, planId }: PostDraft): boolean {
  return text.trim() === '' && !place && photos.length === 0 && !planId;
}

/** Uploads the photos of a recommendation, then creates the post. A retry creates nothing twice. */
export async function publishPost(
  context: UploadContext,
  post: NewPost,
  photos: PostDraft['photos'],
): Promise<Post> {
  if (post.type === 'route') return createPost(context.apiClient, post);

  const photoIds = await Promise.all(
    photos.map(async (photo, index) => {
      const photoId = deriveUuid(String(index), post.id);
      await uploadImage(context, `/post-photos/${photoId}`, photo);
      return photoId;
    }),
  );
  return createPost(context.apiClient, { ...post, photoIds });
}
