import type { IdentityProviders } from '../adapters/identityProviders';
import type { Mailer } from '../adapters/mailer';
import type { MediaEngine } from '../adapters/mediaEngine/mediaEngine';
import type { TurnServer } from '../adapters/mediaEngine/turnServer';
import type { PhotoStorage } from '../adapters/photoStorage';
import type { Config } from './config';
import type { Database } from './database';
import type { Logger } from './logger';
import type { ProhibitedTerms } from './prohibitedTerms';
import type { RateLimiter } from './rateLimit';
import type { Realtime } from './realtime';

/** The services outside this process, other than PostgreSQL. An entry point builds them. */
export interface Adapters {
  mailer: Mailer;
  photoStorage: PhotoStorage;
  identityProviders: IdentityProviders;
  mediaEngine: MediaEngine;
  turnServer: TurnServer;
}

/** The first argument of every service function and job. */
export interface ServerContext extends Adapters {
  config: Config;
  logger: Logger;
  database: Database;
  prohibitedTerms: ProhibitedTerms;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}
