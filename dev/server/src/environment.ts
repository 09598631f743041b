import { randomBytes } from 'node:crypto';
import type { Environment } from '@derkenar/server/core/config';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns local values for the variables that the server requires. */
export function createLocalEnvironment(databaseUrl: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    // Sessions do not depend on the key, so they outlive a restart.
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}`,
    MAIL_FROM: 'Derkenar <derkenar@example.com>',
    PUBLIC_URL: `http://${LOOPBACK_ADDRESS}`,
  };
}
