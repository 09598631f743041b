import type { FastifyInstance } from 'fastify';
import { createAdmission } from './core/admission';
import type { Config } from './core/config';
import type { Adapters, ServerContext } from './core/context';
import { createDatabase } from './core/database';
import { createHttpServer } from './core/http/createHttpServer';
import { createRouter, type Router } from './core/http/router';
import { registerSystemRoutes } from './core/http/systemRoutes';
import type { Logger } from './core/logger';
import { createRateLimiter } from './core/rateLimit';
import { createRealtime } from './core/realtime';
import type { Authenticate } from './core/session';
import { registerAuthRoutes } from './domains/auth/routes';
import { filterLiveSessions } from './domains/auth/sessions';
import { registerSocialAuthRoutes } from './domains/auth/social/routes';
import { registerBookRoutes } from './domains/books/routes';
import { registerClubRoutes } from './domains/clubs/routes';
import { registerEventRoutes } from './domains/events/routes';
import { registerLegalRoutes } from './domains/legal/routes';
import { registerLinkRoutes } from './domains/links/routes';
import { registerMediaRoutes } from './domains/media/routes';
import { registerMeetingRoutes } from './domains/meetings/routes';
import { registerMessageRoutes } from './domains/messages/routes';
import { registerModerationRoutes } from './domains/moderation/routes';
import { registerTermRoutes } from './domains/moderation/terms/routes';
import { registerNotificationRoutes } from './domains/notifications/routes';
import { registerPollRoutes } from './domains/polls/routes';
import { registerPostRoutes } from './domains/posts/routes';
import { registerScheduleRoutes } from './domains/schedules/routes';
import { registerShelfRoutes } from './domains/shelves/routes';
import { registerStatisticsRoutes } from './domains/statistics/routes';
import { registerUserRoutes } from './domains/users/routes';
import { authenticateToken } from './policy/authentication';
import { loadProhibitedTerms, pollProhibitedTerms } from './policy/prohibitedTerms/termCache';
import { registerAccountDataRoutes } from './workflows/accountData/routes';
import { registerBlockUserRoute } from './workflows/blockUser';
import { registerCatalogRoutes } from './workflows/catalog/routes';
import { registerClubWorkflowRoutes } from './workflows/clubs/routes';
import { registerShelfImportRoutes } from './workflows/shelfImport/routes';

const ROUTE_REGISTRATIONS: ((router: Router, context: ServerContext) => void | Promise<void>)[] = [
  registerSystemRoutes,
  registerMediaRoutes,
  registerNotificationRoutes,
  registerLinkRoutes,
  registerLegalRoutes,
  registerUserRoutes,
  registerBookRoutes,
  registerAuthRoutes,
  registerSocialAuthRoutes,
  registerShelfRoutes,
  registerClubRoutes,
  registerPostRoutes,
  registerTermRoutes,
  registerMessageRoutes,
  registerEventRoutes,
  registerMeetingRoutes,
  registerPollRoutes,
  registerScheduleRoutes,
  registerStatisticsRoutes,
  registerModerationRoutes,
  registerCatalogRoutes,
  registerShelfImportRoutes,
  registerClubWorkflowRoutes,
  registerBlockUserRoute,
  registerAccountDataRoutes,
];

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

/** Builds the server on a migrated database. It does not listen, and `app.close()` releases it. */
export async function buildServer(
  config: Config,
  adapters: Adapters,
  logger: Logger,
): Promise<Server> {
  const app = await createHttpServer(config, logger);
  const database = createDatabase(config, logger);
  const prohibitedTerms = await loadProhibitedTerms(database);
  const authenticate: Authenticate = token => authenticateToken(database, token);
  const { admitRequest, assertCapacity } = createAdmission({
    httpServer: app.server,
    poolSize: config.databasePoolSize,
    getWaitingCount: database.getWaitingCount,
  });
  const realtime = await createRealtime({
    httpServer: app.server,
    config,
    logger,
    authenticate,
    filterLiveSessions: sessionIds => filterLiveSessions(database, sessionIds),
    assertCapacity,
  });
  const rateLimiter = createRateLimiter(config.rateLimitMultiplier);
  const context: ServerContext = {
    ...adapters,
    config,
    logger,
    database,
    prohibitedTerms,
    rateLimiter,
    realtime,
  };

  const router = createRouter(app, authenticate, admitRequest);
  for (const registerRoutes of ROUTE_REGISTRATIONS) await registerRoutes(router, context);

  app.addHook('preClose', () => realtime.drain());
  app.addHook('preClose', pollProhibitedTerms(prohibitedTerms, logger));
  app.addHook('onClose', async () => adapters.mailer.close());
  app.addHook('onClose', () => realtime.close().then(() => database.close()));
  return { app, context };
}
