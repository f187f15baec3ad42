import { destinationsQuerySchema, parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getLanguage } from '../middleware/language.ts';
import {
  getDestinationDetail,
  getDestinationPage,
  translateDestinationHistory,
} from '../services/places/destination.service.ts';

export function addDestinationRoutes(router: IRouter, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/destinations', async (request, response) => {
    const query = parseRequest(destinationsQuerySchema, request.query);
    response.json(await getDestinationPage(database, query));
  });

  router.get('/destinations/:id', async (request, response) => {
    response.json(await getDestinationDetail(database, request.params.id, getLanguage(request)));
  });

  router.post('/destinations/:id/histories', async (request, response) => {
    const input = {
      userId: getUserId(request),
      destinationId: request.params.id,
      language: getLanguage(request),
    };
    response.json(await translateDestinationHistory(dependencies, input));
  });
}
