import { randomUUID } from 'node:crypto';
import type { Tables } from '@wayfinch/backend/src/database/tables.ts';
import { findOrInsertUser, updateUserRow } from '@wayfinch/backend/src/models/user.model.ts';
import { createSession } from '@wayfinch/backend/src/services/account/session.service.ts';
import type { Updateable } from 'kysely';
import supertest from 'supertest';
import type { TestApi } from './createTestServer.ts';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends requests with the user's bearer token. */
  api: supertest.Agent;
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates a signed-in user who has a name, has given AI consent and has accepted the terms. */
export async function createUser(
  { url, dependencies }: TestApi,
  columns: Updateable<Tables['users']> = {},
): Promise<TestUser> {
  const { database, clock } = dependencies;
  const email = columns.email ?? createEmailAddress();
  const { id, displayName } = await findOrInsertUser(database, {
    email,
    language: 'en',
    createdAt: clock.now(),
  });
  await updateUserRow(database, id, {
    displayName: displayName || 'Ana',
    hasAiConsent: true,
    hasAcceptedTerms: true,
    ...columns,
  });
  const token = await createSession(database, id, clock.now());
  return { id, email, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
}
