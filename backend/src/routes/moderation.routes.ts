import {
  caseDecisionSchema,
  hostDecisionSchema,
  idParamsSchema,
  idSchema,
  parseRequest,
} from '@wayfinch/common';
import type { IRouter } from 'express';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { requireModerator } from '../middleware/requireModerator.ts';
import {
  listPendingApplications,
  reviewHostApplication,
} from '../services/moderation/hostApplication.service.ts';
import {
  getModerationCounts,
  getReportedImage,
  listOpenCases,
  reviewCase,
} from '../services/moderation/moderationCase.service.ts';

const imageParamsSchema = idParamsSchema.extend({ imageId: idSchema });

export function addModerationRoutes(router: IRouter, dependencies: Dependencies): void {
  router.use('/moderation', requireModerator(dependencies));

  router.get('/moderation/counts', async (_request, response) => {
    response.json(await getModerationCounts(dependencies));
  });

  router.get('/moderation/cases', async (request, response) => {
    const pageQuery = parseRequest(pageQuerySchema, request.query);
    response.json(await listOpenCases(dependencies, pageQuery));
  });

  router.get('/moderation/cases/:id/images/:imageId', async (request, response) => {
    const { id, imageId } = parseRequest(imageParamsSchema, request.params);
    response.json(await getReportedImage(dependencies, id, imageId));
  });

  router.post('/moderation/cases/:id/decision', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await reviewCase(dependencies, id, parseRequest(caseDecisionSchema, request.body));
    response.sendStatus(204);
  });

  router.get('/moderation/host-applications', async (request, response) => {
    const pageQuery = parseRequest(pageQuerySchema, request.query);
    response.json(await listPendingApplications(dependencies, pageQuery));
  });

  router.post('/moderation/host-applications/:id/decision', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await reviewHostApplication(dependencies, id, parseRequest(hostDecisionSchema, request.body));
    response.sendStatus(204);
  });
}
