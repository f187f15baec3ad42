import type { Request, RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { authenticateToken, type Session } from '../services/account/session.service.ts';

const sessionByRequest = new WeakMap<Request, Session>();

export function requireSession(dependencies: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    sessionByRequest.set(request, await authenticateToken(dependencies, token));
    next();
  };
}

export function getSession(request: Request): Session {
  const session = sessionByRequest.get(request);
  if (!session) throw new Error(`Route ${request.path} is mounted before requireSession`);
  return session;
}

export function getUserId(request: Request): string {
  return getSession(request).userId;
}
