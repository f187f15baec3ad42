import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createDestinationRouter(_dependencies: Dependencies): Router {
  return Router();
}
