import { ApiError, type ErrorCode, type User } from '@wayfinch/common';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../inMemoryServer/createInMemoryServer.ts';

/** The text that the app shows for INTERNAL_ERROR. */
export const SERVER_ERROR_TEXT = 'Something went wrong on our side. Please try again.';

/** Creates a server whose user has finished onboarding. */
export function createServer(userFields: Partial<User> = {}): InMemoryServer {
  return createInMemoryServer({ displayName: 'Ana', hasAiConsent: true, ...userFields });
}

function throwApiError(errorCode: ErrorCode = 'INTERNAL_ERROR'): never {
  throw new ApiError(errorCode, 'Simulated failure');
}

export function failRoute({ routes }: InMemoryServer, route: string, errorCode?: ErrorCode): void {
  routes[route] = () => throwApiError(errorCode);
}

export function failRouteOnce({ routes }: InMemoryServer, route: string): void {
  jest.spyOn(routes, route).mockImplementationOnce(() => throwApiError());
}

/** Keeps the requests to `route` pending until the returned function is called. */
export function deferRoute({ routes }: InMemoryServer, route: string): () => void {
  let sendResponse: () => void;
  const response = new Promise<void>((resolve) => (sendResponse = resolve));
  routes[route] = () => response;
  return () => sendResponse();
}

/** Makes `route` answer with one item on each of two pages. */
export function serveTwoPages(
  { routes }: InMemoryServer,
  route: string,
  [firstItem, secondItem]: unknown[],
): void {
  routes[route] = ({ query }) =>
    JSON.stringify(query).includes('page-2')
      ? { items: [secondItem], nextCursor: null }
      : { items: [firstItem], nextCursor: 'page-2' };
}
