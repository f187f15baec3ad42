import { idParamsSchema, parseRequest } from '@wayfinch/common';
import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getProfile } from '../services/community/profile.service.ts';

export function createProfileRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/profiles/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    response.json(await getProfile(dependencies, getUserId(request), id));
  });

  return router;
}
