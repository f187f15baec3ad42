import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { findOrInsertUser, updateUserRow } from '@wayfinch/backend/src/models/user.model.ts';

/** Returns the user's id. A user who already has a `displayName` keeps it. */
export async function findOrInsertDemoUser(
  { database, clock }: Dependencies,
  { email, displayName }: { email: string; displayName: string },
): Promise<string> {
  const user = await findOrInsertUser(database, { email, language: 'en', createdAt: clock.now() });
  if (!user.displayName) await updateUserRow(database, user.id, { displayName });
  return user.id;
}
