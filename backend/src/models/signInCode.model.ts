import { MAX_SIGN_IN_ATTEMPTS } from '@wayfinch/common';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

type SignInCodeRow = Tables['signInCodes'];

/** Returns false, and keeps the stored code, when that code was created after `resendCutoff`. */
export async function replaceSignInCode(
  database: Database,
  row: SignInCodeRow,
  resendCutoff: Date,
): Promise<boolean> {
  const storedRow = await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet(row).where('signInCodes.createdAt', '<=', resendCutoff),
    )
    .returning('email')
    .executeTakeFirst();
  return storedRow !== undefined;
}

/** Counts the attempt in the statement that reads the salt, so parallel attempts share the limit. */
export function recordSignInAttempt(
  database: Database,
  email: string,
  expiryCutoff: Date,
): Promise<{ salt: Buffer } | undefined> {
  return database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_SIGN_IN_ATTEMPTS)
    .where('createdAt', '>', expiryCutoff)
    .returning('salt')
    .executeTakeFirst();
}

/** Returns whether a code with `codeHash` was stored for `email`. */
export async function deleteSignInCode(
  database: Database,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const result = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteSignInCodesBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('createdAt', '<', cutoff).execute();
}
