import {
  addStopsRequestSchema,
  idParamsSchema,
  parseRequest,
  updateStopRequestSchema,
} from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { editPlan, editStop } from '../services/plans/plan.service.ts';
import { getRequester } from './getRequester.ts';

export function addStopRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/stops', async (request, response) => {
    const { planId, ...body } = parseRequest(addStopsRequestSchema, request.body);
    response.json(await editPlan(dependencies, getRequester(request), planId, body));
  });

  router.patch('/stops/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const body = parseRequest(updateStopRequestSchema, request.body);
    response.json(await editStop(dependencies, getRequester(request), id, body));
  });
}
