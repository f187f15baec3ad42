import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { createPageSchema } from '../api/page.schema.ts';
import { MAX_CITY_NAME_LENGTH, MAX_POST_LENGTH, MAX_POST_PHOTO_COUNT } from '../limits.ts';
import { placeSchema } from '../places/place.schema.ts';
import { planTitleSchema } from '../plans/plan.schema.ts';
import { authorSchema } from './profile.schema.ts';
import { routeOverviewSchema, sharedStopSchema } from './sharedRoute.ts';

export const MAX_POSTS_PER_DAY = 20;
export const MAX_POST_PHOTO_EDGE_PX = 1600;

export const postTypeSchema = z.enum(['route', 'recommendation']);
export type PostType = z.infer<typeof postTypeSchema>;

const postCitySchema = z.string().trim().min(1).max(MAX_CITY_NAME_LENGTH);
const postTextSchema = z.string().trim().max(MAX_POST_LENGTH);

const newRoutePostSchema = z.object({
  id: idSchema,
  type: z.literal('route'),
  city: postCitySchema,
  text: postTextSchema,
  planId: idSchema,
  /** Omitted means the title of the plan. */
  title: planTitleSchema.optional(),
});

const newRecommendationSchema = z.object({
  id: idSchema,
  type: z.literal('recommendation'),
  city: postCitySchema,
  text: postTextSchema.min(1),
  /** Omitted for a recommendation about the city as a whole. */
  placeId: idSchema.optional(),
  photoIds: z.array(idSchema).max(MAX_POST_PHOTO_COUNT).default([]),
});

export const newPostSchema = z.discriminatedUnion('type', [
  newRoutePostSchema,
  newRecommendationSchema,
]);
export type NewPost = z.infer<typeof newPostSchema>;

const postPhotoSchema = z.object({
  imageId: idSchema,
  /** A path on the API. */
  url: z.string(),
});
export type PostPhoto = z.infer<typeof postPhotoSchema>;

const postSummarySchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: authorSchema,
  type: postTypeSchema,
  city: z.string(),
  text: z.string(),
  route: routeOverviewSchema.nullable(),
  place: placeSchema.nullable(),
  photos: z.array(postPhotoSchema),
  likes: z.int(),
  /** Counts the comments that the requesting user can see. */
  commentCount: z.int(),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type PostSummary = z.infer<typeof postSummarySchema>;

export const postPageSchema = createPageSchema(postSummarySchema);

export const postSchema = postSummarySchema.extend({
  planSnapshot: z.array(sharedStopSchema).nullable(),
});
export type Post = z.infer<typeof postSchema>;

/** The query parameters of `GET /posts`. Each one narrows the list. */
export const postFilterSchema = z.object({
  city: postCitySchema.optional(),
  type: postTypeSchema.optional(),
  authorId: idSchema.optional(),
  hostsOnly: z.stringbool().optional(),
  savedOnly: z.stringbool().optional(),
});
export type PostFilter = z.infer<typeof postFilterSchema>;

/** The last path segment of the routes that set and clear `isLiked` and `isSaved`. */
export const postReactionSchema = z.enum(['like', 'save']);
export type PostReaction = z.infer<typeof postReactionSchema>;

export const copyPostRequestSchema = z.object({ newPlanId: idSchema });
