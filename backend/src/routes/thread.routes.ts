import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createThreadRouter(_dependencies: Dependencies): Router {
  return Router();
}
