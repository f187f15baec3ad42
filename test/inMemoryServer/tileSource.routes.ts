import type { InMemoryRoutes } from './inMemoryRouter.ts';

export const tileSourceRoutes: InMemoryRoutes = {
  'GET /tile-source': () => ({ tileSource: null }),
};
