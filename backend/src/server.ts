import { systemClock } from '@wayfinch/common';
import { handleProcessEvents } from './cli/handleProcessEvents.ts';
import { runProgram } from './cli/runProgram.ts';
import { createOpenAiClient } from './clients/openAi/openAiClient.ts';
import { createPlatformLinkClient } from './clients/platformLinks/platformLinkClient.ts';
import { createSmtpMailer } from './clients/smtpMailer.ts';
import { aiConfigSchema, serverConfigSchema } from './config/config.ts';
import { createLogger } from './config/logger.ts';
import { parseEnvironment } from './config/parseEnvironment.ts';
import { createPool } from './database/database.ts';
import { prepareDatabase } from './database/prepareDatabase.ts';
import { createDependencies } from './dependencies.ts';
import { startServer } from './startServer.ts';

runProgram(async () => {
  const config = parseEnvironment(serverConfigSchema.and(aiConfigSchema), process.env);
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  await prepareDatabase(pool);

  const dependencies = createDependencies({
    config,
    logger,
    pool,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    aiClient: createOpenAiClient(config),
    linkMetadataClient: createPlatformLinkClient({ fetch, logger }),
  });
  const server = await startServer(dependencies);
  handleProcessEvents(server);
  logger.info('Server listening', { port: server.port });
});
