import { systemClock } from '@wayfinch/common';
import { Command } from 'commander';
import { databaseEnvironmentSchema } from '../config/config.ts';
import { createLogger } from '../config/logger.ts';
import { parseEnvironment, type Environment } from '../config/parseEnvironment.ts';
import { createDatabase, createPool } from '../database/database.ts';
import { prepareDatabase } from '../database/prepareDatabase.ts';
import type { RunAdminAction } from './adminCommand.ts';
import { registerModerationCommands } from './moderation.commands.ts';
import { registerPlaceCommands } from './place.commands.ts';
import { OperatorError } from './runProgram.ts';
import { registerSponsorshipCommands } from './sponsorship.commands.ts';

/** Runs the command that the process arguments name. */
export async function runAdminCommand(environment: Environment): Promise<void> {
  const runAction: RunAdminAction = async (action) => {
    if (!environment.DATABASE_URL) {
      throw new OperatorError(
        'DATABASE_URL is required. For the dev database, run: npm run dev:admin -- <command>',
      );
    }
    const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, environment);
    const pool = createPool(DATABASE_URL, createLogger('warn'));
    try {
      await prepareDatabase(pool);
      await action({ database: createDatabase(pool), clock: systemClock });
    } finally {
      await pool.end();
    }
  };

  const program = new Command('npm run admin --').description('Wayfinch operator commands');
  registerPlaceCommands(program, runAction);
  registerSponsorshipCommands(program, runAction);
  registerModerationCommands(program, runAction);
  await program.parseAsync();
}
