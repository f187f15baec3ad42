import { parseRequest, visitRequestSchema } from '@wayfinch/common';
import type { IRouter } from 'express';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getPassport } from '../services/passport/passport.service.ts';
import { listVisits, recordVisit } from '../services/passport/visit.service.ts';

export function addPassportRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/visits', async (request, response) => {
    const visit = parseRequest(visitRequestSchema, request.body);
    response.json(await recordVisit(dependencies, getUserId(request), visit));
  });

  router.get('/visits', async (request, response) => {
    const query = parseRequest(pageQuerySchema, request.query);
    response.json(await listVisits(dependencies, getUserId(request), query));
  });

  router.get('/passport', async (request, response) => {
    response.json(await getPassport(dependencies, getUserId(request)));
  });
}
