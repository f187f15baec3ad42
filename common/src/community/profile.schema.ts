import { z } from 'zod';
import { hostProfileSchema } from '../moderation/hostApplication.schema.ts';
import { publicUserSchema } from '../users/user.schema.ts';

export const authorSchema = publicUserSchema.extend({ isHost: z.boolean() });
export type Author = z.infer<typeof authorSchema>;

export const profileSchema = authorSchema.extend({
  homeCity: z.string().nullable(),
  /** The approved host application. */
  host: hostProfileSchema.nullable(),
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;
