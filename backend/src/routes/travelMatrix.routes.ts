import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createTravelMatrixRouter(_dependencies: Dependencies): Router {
  return Router();
}
