import { computeDurationMatrix, parseRequest, travelMatrixRequestSchema } from '@wayfinch/common';
import type { IRouter } from 'express';

export function addTravelMatrixRoutes(router: IRouter): void {
  router.post('/travel-matrix', (request, response) => {
    const { points, travelMode } = parseRequest(travelMatrixRequestSchema, request.body);
    response.json({ durationsS: computeDurationMatrix(points, travelMode) });
  });
}
