import pg from 'pg';

const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';
const DEADLOCK_SQLSTATE = '40P01';

export function isMissingReferenceError(error: unknown): boolean {
  if (!(error instanceof pg.DatabaseError)) return false;
  // The deletion of a referenced row has the same SQLSTATE.
  return error.code === FOREIGN_KEY_VIOLATION_SQLSTATE && error.message.startsWith('insert');
}

export function isDeadlockError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_SQLSTATE;
}
