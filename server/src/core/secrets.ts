import { createHmac, hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the stored form of a random token. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the stored form of guessable values. `purpose` keeps one use's hashes from another's. */
export function computeKeyedHash(secretKey: string, purpose: string, ...values: string[]): Buffer {
  return createHmac('sha256', secretKey)
    .update(JSON.stringify([purpose, ...values]))
    .digest();
}
