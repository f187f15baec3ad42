import { SIGN_IN_CODE_TTL_MINUTES } from '@wayfinch/common';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredAccountTokens } from '../models/deletedAccountToken.model.ts';
import { deleteUnattachedPhotosBefore } from '../models/postPhoto.model.ts';
import { deleteExpiredSessions } from '../models/session.model.ts';
import { deleteSignInCodesBefore } from '../models/signInCode.model.ts';
import { EMAIL_QUOTA, getIpQuota } from './account/signInQuotas.ts';
import { deleteEndedQuotaCounters } from './quota.service.ts';

export async function deleteExpiredRows({ database, clock, config }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  await deleteExpiredAccountTokens(database, now);
  await deleteSignInCodesBefore(database, subMinutes(now, SIGN_IN_CODE_TTL_MINUTES));
  await deleteUnattachedPhotosBefore(database, subDays(now, 1));
  await deleteEndedQuotaCounters(database, now, [EMAIL_QUOTA, getIpQuota(config)]);
}
