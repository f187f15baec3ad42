import type { Clock } from '@wayfinch/common';
import type { Command } from 'commander';
import type { Database } from '../database/database.ts';

export interface AdminContext {
  database: Database;
  clock: Clock;
}

/** Opens the database, runs `action` and closes the database. */
export type RunAdminAction = (action: (context: AdminContext) => Promise<void>) => Promise<void>;

export type RegisterAdminCommands = (program: Command, runAction: RunAdminAction) => void;
