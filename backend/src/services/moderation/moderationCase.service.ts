import {
  ApiError,
  type CaseDecision,
  type ModerationCase,
  type ModerationCounts,
  type Page,
  type ReportedImage,
  type ReportTarget,
} from '@wayfinch/common';
import { compact } from 'es-toolkit';
import { truncateText } from '../../clients/sanitizeModelText.ts';
import type { Database } from '../../database/database.ts';
import { createPage, type PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { countPendingApplications } from '../../models/hostApplication.model.ts';
import {
  closeCase,
  countOpenCases,
  findCaseTarget,
  listOpenCaseRows,
  revertProfileRemoval,
} from '../../models/moderationCase.model.ts';
import { enqueueModerationNotice } from '../../models/moderationNotice.model.ts';
import { markReportsReviewed } from '../../models/report.model.ts';
import { findReportedJpeg } from '../../models/reportedImage.model.ts';
import { MODEL_BY_TARGET_TYPE } from '../../models/reportTargets/index.ts';
import { setProfileHidden } from '../../models/reportTargets/profileTarget.model.ts';

const MAX_EXCERPT_LENGTH = 100;

export async function getModerationCounts({ database }: Dependencies): Promise<ModerationCounts> {
  return {
    caseCount: await countOpenCases(database),
    applicationCount: await countPendingApplications(database),
  };
}

export async function listOpenCases(
  { database }: Dependencies,
  pageQuery: PageQuery,
): Promise<Page<ModerationCase>> {
  const rows = await listOpenCaseRows(database, pageQuery);
  const page = createPage(rows, pageQuery.limit, ({ openedAt, id }) => ({
    timestamp: openedAt,
    id,
  }));
  const cases = await Promise.all(
    page.items.map(async ({ id, reasonCounts, openedAt, ...target }) => {
      const targetModel = MODEL_BY_TARGET_TYPE[target.targetType];
      // Undefined when the item was deleted after the page was read.
      const content = await targetModel.findContent(database, target.targetId);
      return content && { id, target, content, reasonCounts, openedAt: openedAt.toISOString() };
    }),
  );
  return { ...page, items: compact(cases) };
}

export async function getReportedImage(
  { database }: Dependencies,
  caseId: string,
  imageId: string,
): Promise<ReportedImage> {
  const jpeg = await findReportedJpeg(database, caseId, imageId);
  if (!jpeg) throw new ApiError('NOT_FOUND', `Case ${caseId} has no image ${imageId}`);
  return { dataUrl: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}

async function removeTarget(
  transaction: Database,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const targetModel = MODEL_BY_TARGET_TYPE[targetType];
  const content = await targetModel.findContent(transaction, targetId);
  await targetModel.removeContent(transaction, targetId);

  // No user is the author of an ad or an assistant reply.
  if (targetType === 'ad' || targetType === 'message' || !content?.author) return;
  await enqueueModerationNotice(transaction, {
    userId: content.author.id,
    type: `${targetType}Removed`,
    excerpt: truncateText(content.paragraphs.join(' '), MAX_EXCERPT_LENGTH),
  });
}

export async function reviewCase(
  { database }: Dependencies,
  caseId: string,
  { action }: CaseDecision,
): Promise<void> {
  const target = await findCaseTarget(database, caseId);
  if (!target) throw new ApiError('NOT_FOUND', `Case ${caseId} not found`);
  const targetModel = MODEL_BY_TARGET_TYPE[target.targetType];

  await database.transaction().execute(async (transaction) => {
    // Locks the item before its case, in the same order as createReport.
    await targetModel.lockRow(transaction, target.targetId);
    const wasOpen = await closeCase(transaction, caseId, action === 'keep' ? 'kept' : 'removed');
    if (!wasOpen) throw new ApiError('NOT_FOUND', `Case ${caseId} is not open`);

    await markReportsReviewed(transaction, caseId);
    if (action === 'keep') await targetModel.setHidden?.(transaction, target.targetId, false);
    else await removeTarget(transaction, target);
  });
}

/** Returns false when no moderator has removed the profile. */
export function restoreProfile(
  { database }: Pick<Dependencies, 'database'>,
  userId: string,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await MODEL_BY_TARGET_TYPE.profile.lockRow(transaction, userId);
    const wasRemoved = await revertProfileRemoval(transaction, userId);
    if (wasRemoved) await setProfileHidden(transaction, userId, false);
    return wasRemoved;
  });
}
