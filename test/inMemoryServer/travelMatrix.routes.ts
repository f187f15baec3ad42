import { computeDurationMatrix, parseRequest, travelMatrixRequestSchema } from '@wayfinch/common';
import type { InMemoryRoutes } from './inMemoryRouter.ts';

export const travelMatrixRoutes: InMemoryRoutes = {
  'POST /travel-matrix': ({ body }) => {
    const { points, travelMode } = parseRequest(travelMatrixRequestSchema, body);
    return { durationsS: computeDurationMatrix(points, travelMode) };
  },
};
