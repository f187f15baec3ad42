import { z } from 'zod';

const HTTP_STATUS_BY_ERROR_CODE = {
  INVALID_REQUEST: 400,
  UNAUTHENTICATED: 401,
  ACCOUNT_DELETED: 401,
  INVALID_SIGN_IN_CODE: 401,
  FORBIDDEN: 403,
  AI_CONSENT_REQUIRED: 403,
  TERMS_NOT_ACCEPTED: 403,
  NOT_FOUND: 404,
  VERSION_CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  IMAGE_TOO_LARGE: 413,
  INVALID_IMAGE: 422,
  LINK_NOT_SUPPORTED: 422,
  VISIT_NOT_CONFIRMED: 422,
  VISIT_TIME_INVALID: 422,
  IMPOSSIBLE_TRAVEL: 422,
  FOLLOW_LIMIT_REACHED: 422,
  STOP_LIMIT_REACHED: 422,
  FOLDER_LIMIT_REACHED: 422,
  FOLDER_FULL: 422,
  NO_SHAREABLE_STOPS: 422,
  RATE_LIMITED: 429,
  SIGN_IN_CODE_ALREADY_SENT: 429,
  SIGN_IN_LIMIT_REACHED: 429,
  ASSISTANT_QUOTA_EXCEEDED: 429,
  DESCRIPTION_QUOTA_EXCEEDED: 429,
  IMPORT_QUOTA_EXCEEDED: 429,
  POST_LIMIT_REACHED: 429,
  PHOTO_LIMIT_REACHED: 429,
  COMMENT_LIMIT_REACHED: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
  AI_UNAVAILABLE: 503,
  AI_TIMEOUT: 504,
};

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.custom<ErrorCode>(
  (value) => typeof value === 'string' && Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, value),
);

export const errorResponseSchema = z.looseObject({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Thrown by the API's services, and rethrown in the app from the error response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  /** Fields that the response carries beside `error`, such as `plan` in a 409. */
  readonly details: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }

  toResponseBody(): ErrorResponse {
    return { ...this.details, error: { code: this.code, message: this.message } };
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Validates a request body, query or path parameters. Throws INVALID_REQUEST. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new ApiError('INVALID_REQUEST', `${issue?.path.join('.') || 'input'}: ${issue?.message}`);
}
