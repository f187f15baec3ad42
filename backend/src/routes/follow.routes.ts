import { idParamsSchema, parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import {
  followUser,
  listFollowedUsers,
  unfollowUser,
} from '../services/passport/follow.service.ts';

export function addFollowRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/follows', async (request, response) => {
    response.json(await listFollowedUsers(dependencies, getUserId(request)));
  });

  router.put('/follows/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await followUser(dependencies, { followerId: getUserId(request), followeeId: id });
    response.sendStatus(204);
  });

  router.delete('/follows/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await unfollowUser(dependencies, { followerId: getUserId(request), followeeId: id });
    response.sendStatus(204);
  });
}
