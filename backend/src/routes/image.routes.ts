import { idParamsSchema, parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getJpeg } from '../services/image.service.ts';

export function addImageRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/images/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const jpeg = await getJpeg(dependencies, id);
    // `private` keeps shared caches from serving an image after moderation has hidden it.
    response.set({
      'Cache-Control': 'private, max-age=3600',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.type('jpeg').send(jpeg);
  });
}
