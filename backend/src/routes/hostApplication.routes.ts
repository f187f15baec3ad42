import { hostProfileSchema, parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import {
  getHostApplication,
  submitHostApplication,
  withdrawHostApplication,
} from '../services/moderation/hostApplication.service.ts';

export function addHostApplicationRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/me/host-application', async (request, response) => {
    response.json(await getHostApplication(dependencies, getUserId(request)));
  });

  router.put('/me/host-application', async (request, response) => {
    const profile = parseRequest(hostProfileSchema, request.body);
    response.json(await submitHostApplication(dependencies, getUserId(request), profile));
  });

  router.delete('/me/host-application', async (request, response) => {
    await withdrawHostApplication(dependencies, getUserId(request));
    response.sendStatus(204);
  });
}
