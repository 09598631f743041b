import { errors, jwtVerify, SignJWT } from 'jose';
import type { Config } from '../../core/config';
import { computeKeyedHash } from '../../core/secrets';

const TOKEN_TTL = '5 minutes';

/** A token only identifies its holder. Their access is read from the database at each use. */
export interface MeetingClaims {
  eventId: string;
  userId: string;
  sessionId: string;
}

function getSigningKey({ secretKey }: Config): Buffer {
  return computeKeyedHash(secretKey, 'meeting token');
}

export function signMeetingToken(config: Config, claims: MeetingClaims): Promise<string> {
  const { eventId, userId, sessionId } = claims;
  return new SignJWT({ eventId, userId, sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(TOKEN_TTL)
    .sign(getSigningKey(config));
}

export async function verifyMeetingToken(
  config: Config,
  token: string,
): Promise<MeetingClaims | 'expired' | 'invalid'> {
  try {
    const options = { algorithms: ['HS256'] };
    return (await jwtVerify<MeetingClaims>(token, getSigningKey(config), options)).payload;
  } catch (error) {
    return error instanceof errors.JWTExpired ? 'expired' : 'invalid';
  }
}
