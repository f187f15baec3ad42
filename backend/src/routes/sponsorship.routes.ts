import {
  adContextSchema,
  parseRequest,
  sponsoredItemIdSchema,
  sponsorshipEventSchema,
} from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import {
  hideAd,
  listAds,
  recordSponsorshipEvent,
} from '../services/sponsorship/sponsorship.service.ts';

export function addSponsorshipRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/ads', async (request, response) => {
    const context = parseRequest(adContextSchema, request.query);
    response.json(await listAds(dependencies, getUserId(request), context));
  });

  router.put('/hidden-ads/:id', async (request, response) => {
    const adId = parseRequest(sponsoredItemIdSchema, request.params.id);
    await hideAd(dependencies, getUserId(request), adId);
    response.sendStatus(204);
  });

  router.post('/sponsorship-events', async (request, response) => {
    const event = parseRequest(sponsorshipEventSchema, request.body);
    await recordSponsorshipEvent(dependencies, getUserId(request), event);
    response.sendStatus(204);
  });
}
