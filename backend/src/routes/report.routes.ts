import { parseRequest, reportRequestSchema } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { createReport } from '../services/moderation/report.service.ts';

export function addReportRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/reports', async (request, response) => {
    const report = parseRequest(reportRequestSchema, request.body);
    await createReport(dependencies, getUserId(request), report);
    response.sendStatus(204);
  });
}
