import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createTileSourceRouter({ config }: Dependencies): Router {
  const router = Router();

  router.get('/tile-source', (_request, response) => {
    response.json({ tileSource: config.tileSource });
  });

  return router;
}
