import { ApiError } from '@wayfinch/common';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosHeaders,
  type InternalAxiosRequestConfig,
} from 'axios';

interface InMemoryRequest {
  /** The second path segment, which routes write as `:id`. */
  id: string;
  /** The fourth path segment, as in `/imports/:id/candidates/:id`. */
  childId: string;
  query: unknown;
  body: unknown;
  headers: AxiosHeaders;
}

/** Keyed by method and path, such as `GET /plans/:id`. A handler returns the body or throws ApiError. */
export type InMemoryRoutes = Record<string, (request: InMemoryRequest) => unknown>;

const UUID_PATTERN = /[0-9a-f-]{36}/g;

function callRoute(routes: InMemoryRoutes, config: InternalAxiosRequestConfig): unknown {
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  const [methodPrefix, resource, id = '', ...otherSegments] = route.split('/');
  const routePattern = [methodPrefix, resource, ':id', ...otherSegments].join('/');
  const handler = routes[route] ?? routes[routePattern.replace(UUID_PATTERN, ':id')];
  if (!handler) throw new ApiError('NOT_FOUND', `No route matches ${route}`);

  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const [, childId = ''] = otherSegments;
  return handler({ id, childId, query: config.params ?? {}, body, headers: config.headers });
}

/** Answers axios requests from `routes`, with no network. */
export function createInMemoryAdapter(
  routes: InMemoryRoutes,
  checkRequest: (config: InternalAxiosRequestConfig) => void,
): AxiosAdapter {
  return async (config) => {
    const emptyResponse = { config, headers: {}, statusText: '' };
    try {
      checkRequest(config);
      const body = await callRoute(routes, config);
      return {
        ...emptyResponse,
        status: body === undefined ? 204 : 200,
        data: JSON.stringify(body),
      };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const response = {
        ...emptyResponse,
        status: error.status,
        data: JSON.stringify(error.toResponseBody()),
      };
      throw new AxiosError(error.message, undefined, config, undefined, response);
    }
  };
}
