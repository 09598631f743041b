import { createIdentityProviders } from './adapters/identityProviders';
import { createSmtpMailer } from './adapters/mailer';
import { createPhotoStorage } from './adapters/photoStorage';
import type { Config, Environment } from './core/config';
import type { Adapters } from './core/context';

/** Builds the adapters that the environment selects. */
export function createAdapters(config: Config, environment: Environment): Adapters {
  return {
    mailer: createSmtpMailer(config),
    photoStorage: createPhotoStorage(config, environment),
    identityProviders: createIdentityProviders(config, environment),
  };
}
