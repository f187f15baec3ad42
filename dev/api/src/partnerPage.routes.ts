import { loadTemplate, sendPage } from '@wayfinch/backend/src/pages/sendPage.ts';
import { parseRequest } from '@wayfinch/common';
import { Router } from 'express';
import { z } from 'zod';
import { SAMPLE_ADS, SAMPLE_PARTNERS } from './demoData/seedSponsorships.ts';

const querySchema = z.record(z.string(), z.string());
const renderMessage = loadTemplate<{ title: string; message: string }>('message');

/** The landing page of the sample partners and ads. It shows what a real partner would receive. */
export function createPartnerPageRouter(): Router {
  const router = Router();

  router.get('/dev/partners/:id', (request, response) => {
    const partner = SAMPLE_PARTNERS.find(({ id }) => id === request.params.id);
    const ad = SAMPLE_ADS.find(({ id }) => id === request.params.id);
    const title = partner?.name ?? ad?.title ?? 'Sample partner';
    const parameters = Object.entries(parseRequest(querySchema, request.query));
    const message = [
      "This sample page stands in for the sponsor's site.",
      ...parameters.map(([name, value]) => `${name}: ${value}`),
    ].join(' · ');
    sendPage(response, {
      language: 'en',
      title,
      description: message,
      body: renderMessage({ title, message }),
    });
  });

  return router;
}
