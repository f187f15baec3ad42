import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function addTileSourceRoutes(router: IRouter, { config }: Dependencies): void {
  router.get('/tile-source', (_request, response) => {
    response.json({ tileSource: config.tileSource });
  });
}
