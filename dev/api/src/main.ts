import os from 'node:os';
import { parseArgs } from 'node:util';
import { handleProcessEvents } from '@wayfinch/backend/src/cli/handleProcessEvents.ts';
import { runProgram } from '@wayfinch/backend/src/cli/runProgram.ts';
import type { RunningServer } from '@wayfinch/backend/src/startServer.ts';
import { DEFAULT_DEV_PORT, getDevPublicUrl } from './devConfig.ts';
import { setUpDevDatabase } from './devDatabase.ts';
import { getDevDatabaseUrl } from './postgresServer.ts';
import { SAMPLE_POSTS } from './sampleLinks/samplePosts.ts';
import { startSmtpInbox } from './smtpInbox.ts';
import { startDevServer } from './startDevServer.ts';
import { TEST_LOGINS } from './testLogins.ts';

const PREVIEW_URL = 'http://localhost:8081';

/** With `--lan`, invite and booking links hold the address at which a phone reaches this machine. */
function getPublicHostname(): string {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  if (!values.lan) return 'localhost';

  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((networkInterface) => networkInterface?.family === 'IPv4' && !networkInterface.internal);
  return lanInterface?.address ?? 'localhost';
}

function printInstructions({ port, dependencies }: RunningServer): void {
  const previewQuery = port === DEFAULT_DEV_PORT ? '' : `/?api=http://localhost:${port}`;
  console.log(`\nWayfinch API: ${dependencies.config.publicUrl}`);
  console.log(`Preview (with npm run dev): ${PREVIEW_URL}${previewQuery}`);
  console.log('Sign in with any email address; its code is printed here. Test logins:');
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(22)} ${description}`);
  }
  console.log('Sample links for Import. The dev server contacts no platform, so others fail:');
  for (const { url, description } of Object.values(SAMPLE_POSTS)) {
    console.log(`  ${url.padEnd(52)} ${description}`);
  }
}

runProgram(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: getDevPublicUrl(process.env, getPublicHostname()),
  };
  await setUpDevDatabase(databaseUrl);

  const inbox = await startSmtpInbox((email) =>
    console.log(`Email to ${email.to}: ${email.subject}`),
  );
  const server = await startDevServer(environment, inbox);
  handleProcessEvents(server);
  printInstructions(server);
});
