import { idParamsSchema, parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getProfile } from '../services/community/profile.service.ts';

export function addProfileRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/profiles/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    response.json(await getProfile(dependencies, getUserId(request), id));
  });
}
