import { AI_TIMEOUT_MS, ApiError, errorResponseSchema, hasErrorCode } from '@wayfinch/common';
import { isAxiosError, isCancel, type AxiosInstance, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
/** Above AI_TIMEOUT_MS, so that the API's AI_TIMEOUT response arrives first. */
export const AI_REQUEST_TIMEOUT_MS = AI_TIMEOUT_MS + 10_000;
const PERMANENT_ERROR_STATUSES = [400, 403, 404, 413, 422];

/** The request timed out, had no connection, or was answered by something other than the API. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** True when repeating the request cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  return error instanceof ApiError && PERMANENT_ERROR_STATUSES.includes(error.status);
}

/** A rejection handler for a request whose resource may not exist. */
export function mapNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'NOT_FOUND')) return null;
  throw error;
}

/** Each method resolves to the response body, which the caller validates with a schema. */
export interface ApiClient {
  get: (path: string, options?: AxiosRequestConfig) => Promise<unknown>;
  delete: (path: string, options?: AxiosRequestConfig) => Promise<unknown>;
  post: (path: string, body?: unknown, options?: AxiosRequestConfig) => Promise<unknown>;
  put: (path: string, body?: unknown, options?: AxiosRequestConfig) => Promise<unknown>;
  patch: (path: string, body?: unknown, options?: AxiosRequestConfig) => Promise<unknown>;
}

export type TokenRejection = 'UNAUTHENTICATED' | 'ACCOUNT_DELETED';

export function isTokenRejection(errorCode: string): errorCode is TokenRejection {
  return errorCode === 'UNAUTHENTICATED' || errorCode === 'ACCOUNT_DELETED';
}

interface ApiClientOptions {
  getToken: () => string | undefined;
  getLanguage: () => string;
  onTokenRejected: (rejection: TokenRejection) => void;
}

function toRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { data: body } = errorResponseSchema.safeParse(error.response?.data);
  if (body) {
    const { error: apiError, ...details } = body;
    return new ApiError(apiError.code, apiError.message, details);
  }
  const { message } = error;
  return isCancel(error) ? error : new NetworkError(message);
}

export function createApiClient(
  httpClient: AxiosInstance,
  { getToken, getLanguage, onTokenRejected }: ApiClientOptions,
): ApiClient {
  async function sendRequest(request: AxiosRequestConfig): Promise<unknown> {
    const token = getToken();
    const headers = {
      Authorization: token && `Bearer ${token}`,
      'Accept-Language': getLanguage(),
      ...request.headers,
    };
    try {
      const response = await httpClient.request<unknown>({
        timeout: REQUEST_TIMEOUT_MS,
        ...request,
        headers,
      });
      return response.data;
    } catch (cause) {
      const error = toRequestError(cause);
      // A late response to an earlier session must not end the current one.
      const isCurrentToken = token !== undefined && token === getToken();
      if (isCurrentToken && error instanceof ApiError && isTokenRejection(error.code)) {
        onTokenRejected(error.code);
      }
      throw error;
    }
  }

  return {
    get: (url, options) => sendRequest({ ...options, method: 'GET', url }),
    delete: (url, options) => sendRequest({ ...options, method: 'DELETE', url }),
    post: (url, data, options) => sendRequest({ ...options, method: 'POST', url, data }),
    put: (url, data, options) => sendRequest({ ...options, method: 'PUT', url, data }),
    patch: (url, data, options) => sendRequest({ ...options, method: 'PATCH', url, data }),
  };
}
