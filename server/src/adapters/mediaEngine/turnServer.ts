import { createHmac } from 'node:crypto';
import type { IceConfiguration } from '@derkenar/contract';
import { z } from 'zod';
import { listSchema, parseEnvironment, type Environment } from '../../core/config';

// A participant who is alone allocates the subscribing connection's relay only when another arrives.
const CREDENTIAL_TTL_SECONDS = 60 * 60;

export interface TurnServer {
  /** Has no server unless `TURN_URLS` is set. */
  createIceConfiguration(userId: string): IceConfiguration;
}

const settingsSchema = z
  .object({
    URLS: listSchema.pipe(
      z.array(
        z
          .string()
          .regex(/^turns?:[^/\s]+$/, 'must have the form turn:host:port or turns:host:port'),
      ),
    ),
    SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
    RELAY_ONLY: z.stringbool('must be true or false').default(false),
  })
  .refine(({ URLS, SECRET }) => URLS.length === 0 || SECRET, {
    path: ['SECRET'],
    error: 'is required with TURN_URLS',
  })
  .refine(({ URLS, SECRET, RELAY_ONLY }) => URLS.length > 0 || !(SECRET || RELAY_ONLY), {
    path: ['URLS'],
    error: 'is required with TURN_SECRET or TURN_RELAY_ONLY',
  });

/** Issues the expiring credentials of coturn's `use-auth-secret` mode. */
export function createTurnServer(environment: Environment): TurnServer {
  const { URLS, SECRET, RELAY_ONLY } = parseEnvironment(settingsSchema, environment, 'TURN_');
  return {
    createIceConfiguration(userId) {
      if (!SECRET) return { iceServers: [], iceTransportPolicy: 'all' };
      const username = `${Math.floor(Date.now() / 1000) + CREDENTIAL_TTL_SECONDS}:${userId}`;
      const credential = createHmac('sha1', SECRET).update(username).digest('base64');
      return {
        iceServers: [{ urls: URLS, username, credential }],
        iceTransportPolicy: RELAY_ONLY ? 'relay' : 'all',
      };
    },
  };
}
