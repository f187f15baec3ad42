import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';

export function createSponsorshipRouter(_dependencies: Dependencies): Router {
  return Router();
}
