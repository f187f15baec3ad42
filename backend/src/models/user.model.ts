import {
  computeLevel,
  DEFAULT_ALERT_RADIUS_M,
  type Language,
  type PublicUser,
  type User,
} from '@wayfinch/common';
import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import { getImagePath } from './image.model.ts';

type UserRow = Selectable<Tables['users']>;

export function toPublicUser(
  row: Pick<UserRow, 'id' | 'displayName' | 'avatarImageId'>,
): PublicUser {
  return {
    id: row.id,
    displayName: row.displayName,
    avatarUrl: row.avatarImageId && getImagePath(row.avatarImageId),
  };
}

function toUser(row: UserRow): User {
  return {
    ...toPublicUser(row),
    email: row.email,
    homeCity: row.homeCity,
    language: row.language,
    units: row.units,
    proximityAlerts: row.proximityAlerts,
    alertRadiusM: row.alertRadiusM,
    interests: row.interests,
    pace: row.pace,
    hasAiConsent: row.hasAiConsent,
    hasAcceptedTerms: row.hasAcceptedTerms,
    isHiddenFromLeaderboard: row.isHiddenFromLeaderboard,
    xp: row.xp,
    level: computeLevel(row.xp),
    hostStatus: row.hostStatus,
    isModerator: row.isModerator,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findOrInsertUser(
  database: Database,
  values: { email: string; language: Language; createdAt: Date },
): Promise<User> {
  const row = await database
    .insertInto('users')
    .values({ ...values, alertRadiusM: DEFAULT_ALERT_RADIUS_M })
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: values.email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function findUser(database: Database, userId: string): Promise<User | undefined> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  return row && toUser(row);
}

/** Serializes the transactions that call it with the same `userId`. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

export async function findUserIdByEmail(
  database: Database,
  email: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.id;
}

export async function updateUserRow(
  database: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}
