import {
  ApiError,
  normalizeText,
  type HostApplication,
  type HostDecision,
  type HostProfile,
  type Page,
} from '@wayfinch/common';
import type { PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteHostApplication,
  findHostApplication,
  listPendingApplicationPage,
  updateRejectionReason,
  upsertHostApplication,
} from '../../models/hostApplication.model.ts';
import { enqueueModerationNotice } from '../../models/moderationNotice.model.ts';
import { lockUser, updateUserRow } from '../../models/user.model.ts';

export async function getHostApplication(
  { database }: Pick<Dependencies, 'database'>,
  userId: string,
): Promise<HostApplication> {
  const application = await findHostApplication(database, userId);
  if (!application) throw new ApiError('NOT_FOUND', `User ${userId} has no host application`);
  return application;
}

/** An approval covers one city: an approved host stays approved unless `profile.city` changes. */
export function submitHostApplication(
  { database, clock }: Dependencies,
  userId: string,
  profile: HostProfile,
): Promise<HostApplication> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const previous = await findHostApplication(transaction, userId);
    const isStillApproved =
      previous?.status === 'approved' &&
      normalizeText(previous.city) === normalizeText(profile.city);

    await upsertHostApplication(transaction, {
      ...profile,
      userId,
      rejectionReason: null,
      submittedAt: clock.now(),
    });
    if (!isStillApproved) await updateUserRow(transaction, userId, { hostStatus: 'pending' });
    return getHostApplication({ database: transaction }, userId);
  });
}

export async function withdrawHostApplication(
  { database }: Dependencies,
  userId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await updateUserRow(transaction, userId, { hostStatus: 'none' });
    await deleteHostApplication(transaction, userId);
  });
}

export function listPendingApplications(
  { database }: Dependencies,
  pageQuery: PageQuery,
): Promise<Page<HostApplication>> {
  return listPendingApplicationPage(database, pageQuery);
}

export async function reviewHostApplication(
  { database }: Dependencies,
  userId: string,
  decision: HostDecision,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const application = await findHostApplication(transaction, userId);
    if (application?.status !== 'pending') {
      throw new ApiError('NOT_FOUND', `User ${userId} has no pending host application`);
    }
    await updateUserRow(transaction, userId, { hostStatus: decision.status });
    if (decision.status === 'rejected') {
      const { rejectionReason } = decision;
      await updateRejectionReason(transaction, userId, rejectionReason);
      await enqueueModerationNotice(transaction, { userId, type: 'hostRejected', rejectionReason });
    } else {
      await enqueueModerationNotice(transaction, { userId, type: 'hostApproved' });
    }
  });
}
