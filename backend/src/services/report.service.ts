import { ApiError, type ReportRequest } from '@wayfinch/common';
import type { Dependencies } from '../dependencies.ts';
import { hasReply, insertReport } from '../models/report.model.ts';
import { assertSponsoredItemExists } from './sponsorship.service.ts';

export async function createReport(
  { database, clock }: Dependencies,
  reporterId: string,
  report: ReportRequest,
): Promise<void> {
  if (report.targetType === 'ad') {
    await assertSponsoredItemExists(database, 'ad', report.targetId);
  } else if (!(await hasReply(database, reporterId, report.targetId))) {
    throw new ApiError('NOT_FOUND', `Message ${report.targetId} not found`);
  }
  await insertReport(database, { ...report, reporterId, createdAt: clock.now() });
}
