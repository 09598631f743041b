import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type Locale, type SignInResult } from '@derkenar/contract';
import { UndeliverableMailError } from '../../adapters/mailer';
import type { ServerContext } from '../../core/context';
import { createFieldError, RequestError } from '../../core/errors';
import type { RateLimitName } from '../../core/rateLimit';
import { computeKeyedHash } from '../../core/secrets';
import { attemptSignInCode, upsertSignInCode } from './queries';
import { createSession } from './sessions';
import { buildSignInMail } from './signInMail';

interface CodeRequest {
  email: string;
  challenge: string;
  locale: Locale;
}

function hashCode(
  secretKey: string,
  { email, challenge }: CodeRequest,
  code: string,
): { lookupHash: Buffer; codeHash: Buffer } {
  return {
    lookupHash: computeKeyedHash(secretKey, 'sign-in lookup', email, challenge),
    codeHash: computeKeyedHash(secretKey, 'sign-in code', email, challenge, code),
  };
}

/** Mails a new code. Nothing here depends on whether the address has an account. */
export async function sendSignInCode(
  { config, database, mailer, rateLimiter }: ServerContext,
  request: CodeRequest & { clientAddress: string },
): Promise<{ resendAfterSeconds: number }> {
  const emailKey = computeKeyedHash(config.secretKey, 'rate limit', request.email).toString(
    'base64url',
  );
  const emailLimits: [RateLimitName, string][] = [
    ['codeResend', emailKey],
    ['codesPerEmailAndIp', `${emailKey}:${request.clientAddress}`],
    ['codesPerEmail', emailKey],
  ];
  await database.runTransaction(async transaction => {
    for (const [name, subject] of emailLimits)
      await rateLimiter.consume(transaction, name, subject);
    await rateLimiter.consume(transaction, 'signInsPerIp', request.clientAddress);
  });

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(buildSignInMail(request.email, code, request.locale));
  } catch (cause) {
    // No code was stored, so an earlier one stays valid and the reader can retry at once.
    for (const [name, subject] of emailLimits) await rateLimiter.refund(database, name, subject);
    throw cause instanceof UndeliverableMailError
      ? createFieldError('email', { code: 'undeliverable_email' })
      : new RequestError('mail_unavailable', { cause });
  }
  await upsertSignInCode(database, hashCode(config.secretKey, request, code));
  return { resendAfterSeconds: Math.ceil(rateLimiter.getWindowSeconds('codeResend')) };
}

export async function verifySignInCode(
  { config, database }: ServerContext,
  request: CodeRequest & { code: string; deviceName?: string },
): Promise<SignInResult> {
  // A wrong attempt must commit, so the refusal is thrown outside the transaction.
  const result = await database.runTransaction(async transaction => {
    const attempt = await attemptSignInCode(
      transaction,
      hashCode(config.secretKey, request, request.code),
    );
    return attempt?.isCorrect ? createSession(transaction, request) : null;
  });
  if (!result) throw new RequestError('invalid_code');
  return result;
}
