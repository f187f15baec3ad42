import os from 'node:os';
import { OperatorError } from '@wayfinch/backend/src/cli/runProgram.ts';
import { isConnectionError } from '@wayfinch/backend/src/database/isConnectionError.ts';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 30_000;
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/]*\/[^?]/;
const SQLSTATE_INVALID_AUTHORIZATION = '28000';
const SQLSTATE_INSUFFICIENT_PRIVILEGE = '42501';

export function getDevDatabaseUrl(): string {
  const username = encodeURIComponent(os.userInfo().username);
  const url = process.env.DATABASE_URL || `postgres://${username}@localhost:5432/wayfinch_dev`;
  if (URL.canParse(url) && DATABASE_URL_PATTERN.test(url)) return url;
  throw new OperatorError(
    'DATABASE_URL must have the form postgres://ROLE:PASSWORD@HOST:PORT/DATABASE',
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `databaseName` on the dev PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

function describeFix(error: unknown): string | undefined {
  const { host, username, pathname } = new URL(getDevDatabaseUrl());
  const sqlState = error instanceof pg.DatabaseError ? error.code : undefined;
  const createRole = `sudo -u postgres createuser --createdb --pwprompt ${username}`;
  const setUrl = `export DATABASE_URL=postgres://${username}:PASSWORD@${host}${pathname}`;

  if (isConnectionError(error)) {
    return `PostgreSQL does not answer at ${host}. Start it:\n  sudo service postgresql start    (Linux)\n  brew services start postgresql   (macOS)\nor set DATABASE_URL to a running server.`;
  }
  if (sqlState === SQLSTATE_INVALID_AUTHORIZATION) {
    return `PostgreSQL does not accept the role "${username}". Create it:\n  ${createRole}\n  ${setUrl}`;
  }
  if (sqlState === SQLSTATE_INSUFFICIENT_PRIVILEGE) {
    return `The role "${username}" cannot create databases. Allow it:\n  sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'`;
  }
  // pg reports a missing password as a plain error, and the server a wrong one.
  if (String(error).includes('password')) {
    return `The password of the role "${username}" is missing or wrong. Set it:\n  ${setUrl}\nIf the role does not exist, create it first:\n  ${createRole}`;
  }
  return undefined;
}

/** Runs one statement on the server's `postgres` database. A setup fault is thrown with its fix. */
export async function runServerStatement(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const fix = describeFix(error);
    throw fix ? new OperatorError(fix, { cause: error }) : error;
  } finally {
    await client.end();
  }
}

export async function createServerDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runServerStatement(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}
