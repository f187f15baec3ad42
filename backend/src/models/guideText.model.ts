import type { Language } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

type GuideTextRow = Tables['guideTexts'];
export type GuideTextKey = Pick<GuideTextRow, 'subjectId' | 'language'>;

/** Returns the stored texts by subject id. */
export async function getGuideTexts(
  database: Database,
  subjectIds: string[],
  language: Language,
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('guideTexts')
    .select(['subjectId', 'text'])
    .where('subjectId', '=', sql<string>`ANY(${subjectIds})`)
    .where('language', '=', language)
    .execute();
  return new Map(rows.flatMap(({ subjectId, text }) => (text ? [[subjectId, text]] : [])));
}

/** Returns undefined when there is no row, or only an expired one. */
export async function findGuideTextStatus(
  database: Database,
  key: GuideTextKey,
  now: Date,
): Promise<GuideTextRow['status'] | undefined> {
  const row = await database
    .selectFrom('guideTexts')
    .select('status')
    .where((builder) => builder.and(key))
    .where((builder) => builder('expiresAt', 'is', null).or('expiresAt', '>', now))
    .executeTakeFirst();
  return row?.status;
}

/** Inserts a pending row or takes over an expired one. Of parallel callers, one gets true. */
export async function claimGuideText(
  database: Database,
  key: GuideTextKey,
  { now, expiresAt }: { now: Date; expiresAt: Date },
): Promise<boolean> {
  const row = await database
    .insertInto('guideTexts')
    .values({ ...key, status: 'pending', expiresAt })
    .onConflict((conflict) =>
      conflict
        .columns(['subjectId', 'language'])
        .doUpdateSet({ status: 'pending', expiresAt })
        .where('guideTexts.expiresAt', '<=', now),
    )
    .returning('subjectId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateGuideText(
  database: Database,
  key: GuideTextKey,
  changes: Omit<GuideTextRow, keyof GuideTextKey>,
): Promise<void> {
  await database
    .updateTable('guideTexts')
    .set(changes)
    .where((builder) => builder.and(key))
    .execute();
}

export async function deletePendingGuideText(database: Database, key: GuideTextKey): Promise<void> {
  await database
    .deleteFrom('guideTexts')
    .where((builder) => builder.and({ ...key, status: 'pending' }))
    .execute();
}
