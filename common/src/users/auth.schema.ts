import { z } from 'zod';
import { userSchema } from './user.schema.ts';

const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_INPUT_LENGTH = 32;

export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(/[\s\u200b]/g, ''))
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(MAX_CODE_INPUT_LENGTH)
    .overwrite((code) => code.replace(/[\s-]/g, '')),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
