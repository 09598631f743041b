import path from 'node:path';
import { createIdentityProviders } from './adapters/identityProviders';
import { createSmtpMailer } from './adapters/mailer';
import { createMediaEngine } from './adapters/mediaEngine/createMediaEngine';
import { createTurnServer } from './adapters/mediaEngine/turnServer';
import { createPhotoStorage } from './adapters/photoStorage';
import type { Config, Environment } from './core/config';
import type { Adapters } from './core/context';

// mediaProcess.ts is beside this file, and the build keeps both at the top of dist/.
const MEDIA_PROCESS_URL = new URL(`mediaProcess${path.extname(import.meta.url)}`, import.meta.url);

/** Builds the adapters that the environment selects. */
export function createAdapters(config: Config, environment: Environment): Adapters {
  return {
    mailer: createSmtpMailer(config),
    photoStorage: createPhotoStorage(config, environment),
    identityProviders: createIdentityProviders(config, environment),
    mediaEngine: createMediaEngine(config, environment, MEDIA_PROCESS_URL),
    turnServer: createTurnServer(environment),
  };
}
