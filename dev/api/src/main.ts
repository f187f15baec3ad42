import { handleProcessEvents } from '@wayfinch/backend/src/cli/handleProcessEvents.ts';
import { runProgram } from '@wayfinch/backend/src/cli/runProgram.ts';
import { prepareDatabase } from '@wayfinch/backend/src/database/prepareDatabase.ts';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import { createPool } from '@wayfinch/backend/src/database/database.ts';
import { claimDevDatabase } from './devDatabase.ts';
import { getDatabaseName, getDevDatabaseUrl } from './postgresServer.ts';
import { SAMPLE_POSTS } from './sampleLinks/samplePosts.ts';
import { startSmtpInbox } from './smtpInbox.ts';
import { startDevServer } from './startDevServer.ts';
import { TEST_LOGINS } from './testLogins.ts';

async function setUpDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  console.log(`Preparing the database "${databaseName}"...`);
  const pool = createPool(databaseUrl, createLogger('warn'));
  await claimDevDatabase(pool, databaseName);
  await prepareDatabase(pool);
  await pool.end();
}

function printInstructions(port: number): void {
  console.log(`\nWayfinch API: http://localhost:${port}`);
  console.log('Preview (with npm run dev): http://localhost:8081');
  console.log('Sign in with any email address; its code is printed here. Test logins:');
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(20)} ${description}`);
  }
  console.log('Sample links for Import. The dev server contacts no platform, so others fail:');
  for (const { url, description } of Object.values(SAMPLE_POSTS)) {
    console.log(`  ${url.padEnd(52)} ${description}`);
  }
}

runProgram(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await setUpDatabase(databaseUrl);

  const inbox = await startSmtpInbox((email) =>
    console.log(`Email to ${email.to}: ${email.subject}`),
  );
  const server = await startDevServer({ ...process.env, DATABASE_URL: databaseUrl }, inbox);
  handleProcessEvents(server);
  printInstructions(server.port);
});
