import { timingSafeEqual } from 'node:crypto';
import type { Config } from '../../../core/config';
import { computeKeyedHash, hashToken } from '../../../core/secrets';

export const UNSUBSCRIBE_PATH = '/notifications/unsubscribe';

function createUnsubscribeToken({ secretKey }: Config, userId: string): string {
  return `${userId}.${computeKeyedHash(secretKey, 'unsubscribe', userId).toString('base64url')}`;
}

/** The URL turns the reader's email summary off, and grants nothing else. */
export function buildUnsubscribeUrl(config: Config, userId: string): string {
  return `${config.publicUrl}${UNSUBSCRIBE_PATH}?token=${createUnsubscribeToken(config, userId)}`;
}

/** Returns the id of the reader whom `token` was issued to, or undefined for any other value. */
export function verifyUnsubscribeToken(config: Config, token: unknown): string | undefined {
  if (typeof token !== 'string') return undefined;
  const [userId = ''] = token.split('.');
  const expectedToken = createUnsubscribeToken(config, userId);
  return timingSafeEqual(hashToken(token), hashToken(expectedToken)) ? userId : undefined;
}
