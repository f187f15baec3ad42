import { compact } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { updateImageVisibility } from '../reportedImage.model.ts';
import { toPublicUser, updateUserRow } from '../user.model.ts';
import type { ReportTargetModel } from './reportTargetModel.ts';

export async function setProfileHidden(
  transaction: Database,
  userId: string,
  isProfileHidden: boolean,
): Promise<void> {
  await updateUserRow(transaction, userId, { isProfileHidden });
  await updateImageVisibility(transaction, userId);
}

export const profileTargetModel: ReportTargetModel = {
  caseColumn: 'profileId',

  lockRow: (transaction, id) =>
    transaction
      .selectFrom('users')
      .select('id as ownerId')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),

  findContent: async (database, id) => {
    const row = await database
      .selectFrom('users')
      .leftJoin('hostApplications', (join) =>
        join.onRef('userId', '=', 'id').on('hostStatus', '=', 'approved'),
      )
      .select(['id', 'displayName', 'avatarImageId', 'homeCity', 'isProfileHidden', 'city', 'bio'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) return undefined;
    return {
      author: toPublicUser(row),
      context: row.homeCity,
      paragraphs: compact([row.displayName, row.city, row.bio]),
      imageIds: compact([row.avatarImageId]),
      isHidden: row.isProfileHidden,
    };
  },

  setHidden: setProfileHidden,

  removeContent: (transaction, id) => setProfileHidden(transaction, id, true),
};
