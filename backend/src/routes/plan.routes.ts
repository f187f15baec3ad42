import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createPlanRouter(_dependencies: Dependencies): Router {
  return Router();
}
