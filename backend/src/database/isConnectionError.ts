import pg from 'pg';

const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
];

/** SQLSTATE classes: connection exception, too many connections, server shutdown or startup. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53300|57P)/;

/** pg reports these failures as plain errors with no code. */
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|when trying to connect|is not queryable/;

export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error && NETWORK_ERROR_CODES.includes(String(error.code))) return true;
  return CONNECTION_MESSAGE_PATTERN.test(error.message);
}
