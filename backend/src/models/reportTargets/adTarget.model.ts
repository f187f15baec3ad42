import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ReportTargetModel } from './reportTargetModel.ts';

async function setAdHidden(transaction: Database, id: string, isHidden: boolean): Promise<void> {
  await transaction.updateTable('ads').set({ isHidden }).where('id', '=', id).execute();
}

export const adTargetModel: ReportTargetModel = {
  caseColumn: 'adId',

  lockRow: (transaction, id) =>
    transaction
      .selectFrom('ads')
      .select(sql.lit(null).as('ownerId'))
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),

  findContent: async (database, id) => {
    const row = await database
      .selectFrom('ads')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) return undefined;
    return {
      author: null,
      context: row.advertiserName,
      paragraphs: [row.title, row.url],
      imageIds: [],
      isHidden: row.isHidden,
    };
  },

  setHidden: setAdHidden,

  removeContent: (transaction, id) => setAdHidden(transaction, id, true),
};
