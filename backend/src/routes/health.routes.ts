import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { checkHealth } from '../services/health.service.ts';

export function createHealthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    response.json(await checkHealth(dependencies));
  });

  return router;
}
