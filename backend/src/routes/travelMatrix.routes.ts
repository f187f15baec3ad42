import { computeDurationMatrix, parseRequest, travelMatrixRequestSchema } from '@wayfinch/common';
import { Router } from 'express';

export function createTravelMatrixRouter(): Router {
  const router = Router();

  router.post('/travel-matrix', (request, response) => {
    const { points, travelMode } = parseRequest(travelMatrixRequestSchema, request.body);
    response.json({ durationsS: computeDurationMatrix(points, travelMode) });
  });

  return router;
}
