import {
  createPlanRequestSchema,
  editRequestSchema,
  idParamsSchema,
  parseRequest,
  updatePlanRequestSchema,
} from '@wayfinch/common';
import type { IRouter } from 'express';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import {
  createPlan,
  deletePlan,
  editPlan,
  getPlanJson,
  listPlans,
} from '../services/plans/plan.service.ts';
import { getRequester } from './getRequester.ts';

export function addPlanRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/plans', async (request, response) => {
    const query = parseRequest(pageQuerySchema, request.query);
    response.json(await listPlans(dependencies, getUserId(request), query));
  });

  router.post('/plans', async (request, response) => {
    const body = parseRequest(createPlanRequestSchema, request.body);
    response.json(await createPlan(dependencies, getRequester(request), body));
  });

  router.get('/plans/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    response.type('json').send(await getPlanJson(dependencies, getUserId(request), id));
  });

  router.patch('/plans/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const body = parseRequest(updatePlanRequestSchema, request.body);
    response.json(await editPlan(dependencies, getRequester(request), id, body));
  });

  router.post('/plans/:id/edits', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const body = parseRequest(editRequestSchema, request.body);
    response.json(await editPlan(dependencies, getRequester(request), id, body));
  });

  router.delete('/plans/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await deletePlan(dependencies, getRequester(request), id);
    response.sendStatus(204);
  });
}
