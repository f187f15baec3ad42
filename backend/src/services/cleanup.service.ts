import { subDays } from 'date-fns/subDays';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredAccountTokens } from '../models/deletedAccountToken.model.ts';
import { deleteUnattachedPhotosBefore } from '../models/postPhoto.model.ts';
import { deleteQuotaCountersBefore } from '../models/quota.model.ts';
import { deleteExpiredSessions } from '../models/session.model.ts';
import { deleteSignInCodesBefore } from '../models/signInCode.model.ts';

export async function deleteExpiredRows({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  await deleteExpiredAccountTokens(database, now);
  await deleteSignInCodesBefore(database, subDays(now, 1));
  await deleteUnattachedPhotosBefore(database, subDays(now, 1));
  await deleteQuotaCountersBefore(database, subDays(now, 2));
}
