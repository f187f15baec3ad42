import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Waits for the user's running writes and blocks new ones. Returns nothing for a deleted user. */
export async function lockUserForDeletion(
  transaction: Database,
  userId: string,
): Promise<{ email: string } | undefined> {
  // Parallel deletions of two members of a folder would deadlock, each passing rows to the other.
  await sql`SELECT pg_advisory_xact_lock(hashtext('account_deletion'))`.execute(transaction);
  return transaction
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

export async function transferPlansToFolderOwners(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('plans')
    .from('folders')
    .set((builder) => ({ ownerId: builder.ref('folders.ownerId') }))
    .whereRef('folders.id', '=', 'plans.folderId')
    .where('plans.ownerId', '=', userId)
    .execute();
}

/** Gives a new version to each plan that is in a folder of `userId` or names that user. */
export async function incrementSharedPlanVersions(
  transaction: Database,
  userId: string,
  updatedAt: Date,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    UPDATE plans SET version = version + 1, updated_at = ${updatedAt}
    WHERE id IN (
      SELECT plans.id FROM plans JOIN folder_members USING (folder_id) WHERE user_id = ${userId}
      UNION
      SELECT id FROM plans WHERE source_author_id = ${userId}
      UNION
      SELECT plan_id FROM stops
      WHERE added_by = ${userId} OR updated_by = ${userId} OR note_author_id = ${userId}
    )
    RETURNING id`.execute(transaction);
  return rows.map((row) => row.id);
}

export async function deleteNotesByAuthor(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('stops')
    .set({ note: null, noteAuthorId: null })
    .where('noteAuthorId', '=', userId)
    .execute();
}

/**
 * Deletes the stored responses that name `userId`, and those about `planIds`, which can hold the
 * user's notes. A replay of such a request gets 409 and is merged like any stale edit.
 */
export async function deleteStoredResponses(
  transaction: Database,
  userId: string,
  planIds: string[],
): Promise<void> {
  const planIdPatterns = planIds.map((planId) => `%${planId}%`);
  await sql`
    DELETE FROM idempotency_keys
    WHERE response LIKE ${`%${userId}%`} OR (
      user_id IN (
        SELECT coalesce(folder_members.user_id, plans.owner_id)
        FROM plans LEFT JOIN folder_members USING (folder_id)
        WHERE plans.id = ANY(${planIds})
      )
      AND response LIKE ANY(${planIdPatterns})
    )`.execute(transaction);
}

/** Cascades to every row that has a foreign key to the user. */
export async function deleteUserRow(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

export async function deleteSignInCodeByEmail(transaction: Database, email: string): Promise<void> {
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
}

export async function deleteQuotaCounters(
  transaction: Database,
  subjects: string[],
): Promise<void> {
  await transaction.deleteFrom('quotaCounters').where('subject', 'in', subjects).execute();
}
