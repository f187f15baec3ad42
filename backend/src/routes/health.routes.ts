import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { checkHealth } from '../services/health.service.ts';

export function addHealthRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/health', async (_request, response) => {
    response.json(await checkHealth(dependencies));
  });
}
