import { errorResponseSchema, type ErrorCode } from '@wayfinch/common';

/** Returns undefined for a response that is not an API error. */
export function getErrorCode(response: { body: unknown }): ErrorCode | undefined {
  return errorResponseSchema.safeParse(response.body).data?.error.code;
}
