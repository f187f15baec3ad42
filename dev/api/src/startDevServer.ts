import { createApp } from '@wayfinch/backend/src/app.ts';
import type { AiClient } from '@wayfinch/backend/src/clients/aiClient.ts';
import { createSmtpMailer } from '@wayfinch/backend/src/clients/smtpMailer.ts';
import { aiConfigSchema } from '@wayfinch/backend/src/config/config.ts';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import {
  parseEnvironment,
  type Environment,
} from '@wayfinch/backend/src/config/parseEnvironment.ts';
import {
  createDatabase,
  createPool,
  type Database,
} from '@wayfinch/backend/src/database/database.ts';
import { createDependencies, type Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { createErrorHandler } from '@wayfinch/backend/src/middleware/errorHandler.ts';
import { startServer, type RunningServer } from '@wayfinch/backend/src/startServer.ts';
import { systemClock } from '@wayfinch/common';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import { seedDemoData } from './demoData/seedDemoData.ts';
import { createDevConfig } from './devConfig.ts';
import { createRuleBasedAiClient } from './fakeAi/ruleBasedAiClient.ts';
import { createFakePushService } from './fakePushService.ts';
import { createInboxRouter } from './inbox.routes.ts';
import { createMapFeaturesRouter } from './mapFeatures.routes.ts';
import { createPartnerPageRouter } from './partnerPage.routes.ts';
import { createSampleLinkRouter } from './sampleLinks/sampleLink.routes.ts';
import { createSampleLinkClient } from './sampleLinks/sampleLinkClient.ts';
import type { SmtpInbox } from './smtpInbox.ts';
import { createTileRouter, SCHEMATIC_TILE_ENVIRONMENT } from './tile.routes.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function createDevApp(dependencies: Dependencies, inbox: SmtpInbox, pushRouter: Router): Express {
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600 }));
  app.use(createInboxRouter(inbox));
  app.use(pushRouter);
  app.use(createMapFeaturesRouter(dependencies));
  app.use(createTileRouter());
  app.use(createPartnerPageRouter());
  app.use(createSampleLinkRouter());
  app.use(createApp(dependencies));
  app.use(createErrorHandler(dependencies.logger));
  return app;
}

async function createDevAiClient(environment: Environment, database: Database): Promise<AiClient> {
  if (!environment.AI_BASE_URL) return createRuleBasedAiClient(database);

  // Imported on demand, because the SDK's 200 modules slow every start.
  const { createOpenAiClient } =
    await import('@wayfinch/backend/src/clients/openAi/openAiClient.ts');
  return createOpenAiClient(parseEnvironment(aiConfigSchema, environment));
}

/** Starts the API with the dev stand-ins and demo data, on a prepared database. */
export async function startDevServer(
  environment: Environment,
  inbox: SmtpInbox,
): Promise<RunningServer> {
  const tileEnvironment = 'TILE_URL_TEMPLATE' in environment ? {} : SCHEMATIC_TILE_ENVIRONMENT;
  const config = createDevConfig({ ...tileEnvironment, ...environment, SMTP_URL: inbox.smtpUrl });
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  const pushService = createFakePushService();
  const dependencies = createDependencies({
    config,
    logger,
    pool,
    pushService,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    linkMetadataClient: createSampleLinkClient(),
    aiClient: await createDevAiClient(environment, createDatabase(pool)),
  });

  await seedDemoData(dependencies);
  return startServer(dependencies, createDevApp(dependencies, inbox, pushService.router));
}
