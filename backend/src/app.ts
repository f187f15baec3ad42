import { ApiError } from '@wayfinch/common';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { requireSession } from './middleware/authentication.ts';
import { createErrorHandler } from './middleware/errorHandler.ts';
import {
  limitPublicRequests,
  limitRejectedCredentials,
  limitUserRequests,
} from './middleware/rateLimit.ts';
import { logRequests } from './middleware/requestLogging.ts';
import { parseJsonBody, rejectNulInUrl } from './middleware/requestParsing.ts';
import { createAccountRouter } from './routes/account.routes.ts';
import { createAccountDeletionPageRouter } from './routes/accountDeletionPage.routes.ts';
import { createBlockRouter } from './routes/block.routes.ts';
import { createCommentRouter } from './routes/comment.routes.ts';
import { createDestinationRouter } from './routes/destination.routes.ts';
import { createFolderRouter } from './routes/folder.routes.ts';
import { createHealthRouter } from './routes/health.routes.ts';
import { createHostApplicationRouter } from './routes/hostApplication.routes.ts';
import { createImageRouter } from './routes/image.routes.ts';
import { createImportRouter } from './routes/import.routes.ts';
import { createInvitePageRouter } from './routes/invitePage.routes.ts';
import { createLegalPageRouter } from './routes/legalPage.routes.ts';
import { createModerationRouter } from './routes/moderation.routes.ts';
import { createLeaderboardRouter } from './routes/leaderboard.routes.ts';
import { createPassportRouter } from './routes/passport.routes.ts';
import { createPlaceRouter } from './routes/place.routes.ts';
import { createPlanRouter } from './routes/plan.routes.ts';
import { createPostRouter } from './routes/post.routes.ts';
import { createProfileRouter } from './routes/profile.routes.ts';
import { createReportRouter } from './routes/report.routes.ts';
import { createSignInRouter } from './routes/signIn.routes.ts';
import { createSponsorshipRouter } from './routes/sponsorship.routes.ts';
import { createStopRouter } from './routes/stop.routes.ts';
import { createThreadRouter } from './routes/thread.routes.ts';
import { createTileSourceRouter } from './routes/tileSource.routes.ts';
import { createTravelMatrixRouter } from './routes/travelMatrix.routes.ts';
import { createUserRouter } from './routes/user.routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('etag');
  app.use(logRequests(logger), helmet(), rejectNulInUrl, limitPublicRequests(config));

  app.use(createHealthRouter(dependencies));
  app.use(createSignInRouter(dependencies));
  app.use(createImageRouter(dependencies));
  app.use(createInvitePageRouter(dependencies));
  app.use(createLegalPageRouter(dependencies));
  app.use(createAccountDeletionPageRouter(dependencies));

  // Every route below this line requires a session.
  app.use(requireSession(dependencies), limitUserRequests(config), parseJsonBody);
  app.use(createUserRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createPlanRouter(dependencies));
  app.use(createStopRouter(dependencies));
  app.use(createFolderRouter(dependencies));
  app.use(createPlaceRouter(dependencies));
  app.use(createDestinationRouter(dependencies));
  app.use(createThreadRouter(dependencies));
  app.use(createImportRouter(dependencies));
  app.use(createPostRouter(dependencies));
  app.use(createCommentRouter(dependencies));
  app.use(createProfileRouter(dependencies));
  app.use(createPassportRouter(dependencies));
  app.use(createLeaderboardRouter(dependencies));
  app.use(createSponsorshipRouter(dependencies));
  app.use(createBlockRouter(dependencies));
  app.use(createHostApplicationRouter(dependencies));
  app.use(createModerationRouter(dependencies));
  app.use(createReportRouter(dependencies));
  app.use(createTileSourceRouter(dependencies));
  app.use(createTravelMatrixRouter());

  app.use((request) => {
    throw new ApiError('NOT_FOUND', `No route matches ${request.method} ${request.path}`);
  });
  app.use(limitRejectedCredentials(config), createErrorHandler(logger));
  return app;
}
