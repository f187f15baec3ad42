import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createStopRouter(_dependencies: Dependencies): Router {
  return Router();
}
