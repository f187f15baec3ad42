import { ApiError } from '@wayfinch/common';
import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getCurrentUser } from '../services/account/user.service.ts';
import { getUserId } from './authentication.ts';

/** Reads the role on every request, so that a revocation applies to running sessions. */
export function requireModerator(dependencies: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    const user = await getCurrentUser(dependencies, getUserId(request));
    if (!user.isModerator) throw new ApiError('FORBIDDEN', `User ${user.id} is not a moderator`);
    next();
  };
}
