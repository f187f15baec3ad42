import type { Dependencies } from '../../dependencies.ts';
import {
  listAccountRows,
  listImageRows,
  listPassportRows,
} from '../../models/dataExport/accountRows.model.ts';
import { listAssistantRows, listImportRows } from '../../models/dataExport/assistantRows.model.ts';
import {
  listCommunityRows,
  listModerationRows,
} from '../../models/dataExport/communityRows.model.ts';
import { listPlanRows } from '../../models/dataExport/planRows.model.ts';
import { getImagePath } from '../../models/image.model.ts';
import { getCurrentUser } from './user.service.ts';

/** Reads every table from one snapshot. */
export function exportUserData(
  { database, clock, config }: Dependencies,
  userId: string,
): Promise<object> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const images = await listImageRows(transaction, userId);
      return {
        exportedAt: clock.now(),
        profile: await getCurrentUser({ database: transaction }, userId),
        photos: images.map(({ id, ...image }) => ({
          url: config.publicUrl + getImagePath(id),
          ...image,
        })),
        ...(await listPlanRows(transaction, userId)),
        ...(await listAssistantRows(transaction, userId)),
        ...(await listImportRows(transaction, userId)),
        ...(await listPassportRows(transaction, userId)),
        ...(await listCommunityRows(transaction, userId)),
        ...(await listModerationRows(transaction, userId)),
        ...(await listAccountRows(transaction, userId)),
      };
    });
}
