import { Router } from 'express';
import { SAMPLE_POSTS } from './samplePosts.ts';

export function createSampleLinkRouter(): Router {
  const router = Router();

  router.get('/dev/links', (_request, response) => {
    response.json({ items: Object.values(SAMPLE_POSTS), nextCursor: null });
  });

  return router;
}
