import { runAdminCommand } from '@wayfinch/backend/src/cli/runAdminCommand.ts';
import { runProgram } from '@wayfinch/backend/src/cli/runProgram.ts';
import { getDevDatabaseUrl } from './postgresServer.ts';
import { setUpDevDatabase } from './devDatabase.ts';

runProgram(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await setUpDevDatabase(databaseUrl);
  await runAdminCommand({ DATABASE_URL: databaseUrl });
});
