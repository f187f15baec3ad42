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
import { addAccountRoutes } from './routes/account.routes.ts';
import { addAccountDeletionPageRoutes } from './routes/accountDeletionPage.routes.ts';
import { addBlockRoutes } from './routes/block.routes.ts';
import { addCommentRoutes } from './routes/comment.routes.ts';
import { addDestinationRoutes } from './routes/destination.routes.ts';
import { addFolderRoutes } from './routes/folder.routes.ts';
import { addFollowRoutes } from './routes/follow.routes.ts';
import { addHealthRoutes } from './routes/health.routes.ts';
import { addHostApplicationRoutes } from './routes/hostApplication.routes.ts';
import { addImageRoutes } from './routes/image.routes.ts';
import { addImportRoutes } from './routes/import.routes.ts';
import { addInvitePageRoutes } from './routes/invitePage.routes.ts';
import { addLegalPageRoutes } from './routes/legalPage.routes.ts';
import { addModerationRoutes } from './routes/moderation.routes.ts';
import { addLeaderboardRoutes } from './routes/leaderboard.routes.ts';
import { addPassportRoutes } from './routes/passport.routes.ts';
import { addPlaceRoutes } from './routes/place.routes.ts';
import { addPlanRoutes } from './routes/plan.routes.ts';
import { addPostRoutes } from './routes/post.routes.ts';
import { addProfileRoutes } from './routes/profile.routes.ts';
import { addReportRoutes } from './routes/report.routes.ts';
import { addSignInRoutes } from './routes/signIn.routes.ts';
import { addSponsorshipRoutes } from './routes/sponsorship.routes.ts';
import { addStopRoutes } from './routes/stop.routes.ts';
import { addThreadRoutes } from './routes/thread.routes.ts';
import { addTileSourceRoutes } from './routes/tileSource.routes.ts';
import { addTravelMatrixRoutes } from './routes/travelMatrix.routes.ts';
import { addUserRoutes } from './routes/user.routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('etag');
  app.use(logRequests(logger), helmet(), rejectNulInUrl, limitPublicRequests(config));

  // Routes share the app's router: each nested router would cost a request one event-loop turn.
  addHealthRoutes(app, dependencies);
  addSignInRoutes(app, dependencies);
  addImageRoutes(app, dependencies);
  addInvitePageRoutes(app, dependencies);
  addLegalPageRoutes(app, dependencies);
  addAccountDeletionPageRoutes(app, dependencies);

  // Every route below this line requires a session.
  app.use(requireSession(dependencies), limitUserRequests(config), parseJsonBody);
  addUserRoutes(app, dependencies);
  addAccountRoutes(app, dependencies);
  addPlanRoutes(app, dependencies);
  addStopRoutes(app, dependencies);
  addFolderRoutes(app, dependencies);
  addPlaceRoutes(app, dependencies);
  addDestinationRoutes(app, dependencies);
  addThreadRoutes(app, dependencies);
  addImportRoutes(app, dependencies);
  addPostRoutes(app, dependencies);
  addCommentRoutes(app, dependencies);
  addProfileRoutes(app, dependencies);
  addPassportRoutes(app, dependencies);
  addLeaderboardRoutes(app, dependencies);
  addFollowRoutes(app, dependencies);
  addSponsorshipRoutes(app, dependencies);
  addBlockRoutes(app, dependencies);
  addHostApplicationRoutes(app, dependencies);
  addModerationRoutes(app, dependencies);
  addReportRoutes(app, dependencies);
  addTileSourceRoutes(app, dependencies);
  addTravelMatrixRoutes(app);

  app.use((request) => {
    throw new ApiError('NOT_FOUND', `No route matches ${request.method} ${request.path}`);
  });
  app.use(limitRejectedCredentials(config), createErrorHandler(logger));
  return app;
}
