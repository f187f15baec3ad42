import { subDays } from 'date-fns/subDays';
import type { Dependencies } from '../../dependencies.ts';
import { deleteIdempotencyKeysBefore } from '../../models/idempotencyKey.model.ts';
import { deleteUnreferencedPrivatePlaces } from '../../models/placeAccess.model.ts';
import { deleteStopsRemovedBefore } from '../../models/stop.model.ts';

/** How long an offline device can still replay a mutation or restore a stop. */
const RETENTION_DAYS = 30;

export async function deleteExpiredPlanRows({ database, clock }: Dependencies): Promise<void> {
  const expiryTime = subDays(clock.now(), RETENTION_DAYS);
  await deleteIdempotencyKeysBefore(database, expiryTime);
  await deleteStopsRemovedBefore(database, expiryTime);
  await deleteUnreferencedPrivatePlaces(database);
}
