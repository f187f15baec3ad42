import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createPlaceRouter(_dependencies: Dependencies): Router {
  return Router();
}
