import { idParamsSchema, parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { blockUser, listBlockedUsers, unblockUser } from '../services/moderation/block.service.ts';

export function addBlockRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/blocks', async (request, response) => {
    const pageQuery = parseRequest(pageQuerySchema, request.query);
    response.json(await listBlockedUsers(dependencies, getUserId(request), pageQuery));
  });

  router.put('/blocks/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await blockUser(dependencies, getUserId(request), id);
    response.sendStatus(204);
  });

  router.delete('/blocks/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await unblockUser(dependencies, getUserId(request), id);
    response.sendStatus(204);
  });
}
