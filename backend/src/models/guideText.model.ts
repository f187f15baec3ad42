import type { Language } from '@wayfinch/common';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

type GuideTextRow = Tables['guideTexts'];
export type GuideTextKey = Pick<GuideTextRow, 'subjectId' | 'language'>;

/** An expression for the stored text of `subjectId`, which is null without one. */
export function selectGuideText(subjectId: string | RawBuilder<string>, language: Language) {
  return sql<string | null>`(
    SELECT text FROM guide_texts WHERE subject_id = ${subjectId} AND language = ${language}
  )`;
}

export async function findGuideText(
  database: Database,
  { subjectId, language }: GuideTextKey,
): Promise<string | null> {
  const { text } = await database
    .selectNoFrom(selectGuideText(subjectId, language).as('text'))
    .executeTakeFirstOrThrow();
  return text;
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
