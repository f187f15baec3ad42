import {
  ApiError,
  AUTO_HIDE_REPORT_COUNT,
  type ReportRequest,
  type ReportTarget,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findOrInsertCase, reopenCase } from '../../models/moderationCase.model.ts';
import { countUnreviewedReports, insertReport } from '../../models/report.model.ts';
import { MODEL_BY_TARGET_TYPE } from '../../models/reportTargets/index.ts';

/** The lock serializes the reports and reviews of one item, which keeps the report count exact. */
async function lockReportableTarget(
  transaction: Database,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const row = await MODEL_BY_TARGET_TYPE[targetType].lockRow(transaction, targetId);
  const isOwner = row?.ownerId === reporterId;
  const isPrivate = targetType === 'message';
  if (!row || (isPrivate && !isOwner)) {
    throw new ApiError('NOT_FOUND', `No ${targetType} has the id ${targetId}`);
  }
  if (isOwner && !isPrivate) {
    throw new ApiError('FORBIDDEN', `User ${reporterId} owns the ${targetType} ${targetId}`);
  }
}

export async function createReport(
  { database, clock }: Dependencies,
  reporterId: string,
  report: ReportRequest,
): Promise<void> {
  const { targetType, targetId, reason } = report;
  const createdAt = clock.now();
  await database.transaction().execute(async (transaction) => {
    await lockReportableTarget(transaction, reporterId, report);
    const { id: caseId, status } = await findOrInsertCase(transaction, report, createdAt);
    if (status === 'removed') return;

    const isNewReporter = await insertReport(transaction, {
      caseId,
      reporterId,
      reason,
      createdAt,
    });
    if (!isNewReporter) return;

    if (status === 'kept') await reopenCase(transaction, caseId, createdAt);
    if ((await countUnreviewedReports(transaction, caseId)) >= AUTO_HIDE_REPORT_COUNT) {
      await MODEL_BY_TARGET_TYPE[targetType].setHidden?.(transaction, targetId, true);
    }
  });
}
