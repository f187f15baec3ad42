import {
  idParamsSchema,
  nearbyQuerySchema,
  parseRequest,
  placeDetailsQuerySchema,
  placeSearchQuerySchema,
  viewportQuerySchema,
} from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getLanguage } from '../middleware/language.ts';
import {
  generatePlaceDescription,
  getPlaceDetail,
  listPlaceDetails,
} from '../services/places/placeDetail.service.ts';
import { getNearbyPlaces, getViewportPlaces } from '../services/places/placeMap.service.ts';
import { searchPlaces } from '../services/places/placeSearch.service.ts';

export function addPlaceRoutes(router: IRouter, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/places', async (request, response) => {
    const query = parseRequest(placeSearchQuerySchema, request.query);
    response.json(await searchPlaces(database, query));
  });

  router.get('/places/nearby', async (request, response) => {
    const query = parseRequest(nearbyQuerySchema, request.query);
    response.json(await getNearbyPlaces(database, query));
  });

  router.get('/places/viewport', async (request, response) => {
    const query = parseRequest(viewportQuerySchema, request.query);
    response.json(await getViewportPlaces(database, query));
  });

  router.get('/places/details', async (request, response) => {
    const { ids } = parseRequest(placeDetailsQuerySchema, request.query);
    const viewer = { userId: getUserId(request), language: getLanguage(request) };
    const items = await listPlaceDetails(database, ids, viewer);
    response.json({ items, nextCursor: null });
  });

  router.get('/places/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const viewer = { userId: getUserId(request), language: getLanguage(request) };
    response.json(await getPlaceDetail(database, id, viewer));
  });

  router.post('/places/:id/descriptions', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const input = { userId: getUserId(request), placeId: id, language: getLanguage(request) };
    response.json(await generatePlaceDescription(dependencies, input));
  });
}
