import { Router } from 'express';

export function createPartnerPageRouter(): Router {
  return Router();
}
