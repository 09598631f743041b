import { SIGN_IN_CODE_LENGTH, type Locale, type SignInResult } from '@derkenar/contract';
import { randomInt } from 'node:crypto';
import { UndeliverableMailError } from '../../adapters/mailer';
import type { Config } from '../../core/config';
import type { ServerContext } from '../../core/context';
import type { Executor } from '../../core/database';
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

/** A code is valid only for the purpose that its mail states. */
export interface CodePurpose {
  name: 'sign-in' | 'deletion';
  buildMail: typeof buildSignInMail;
}

const SIGN_IN_PURPOSE: CodePurpose = { name: 'sign-in', buildMail: buildSignInMail };

function hashCode(
  secretKey: string,
  { name }: CodePurpose,
  { email, challenge }: Omit<CodeRequest, 'locale'>,
  code: string,
): { lookupHash: Buffer; codeHash: Buffer } {
  return {
    lookupHash: computeKeyedHash(secretKey, `${name} lookup`, email, challenge),
    codeHash: computeKeyedHash(secretKey, `${name} code`, email, challenge, code),
  };
}

/** Mails a new code. Nothing here depends on whether the address has an account. */
export async function sendSignInCode(
  { config, database, mailer, rateLimiter }: ServerContext,
  request: CodeRequest & { clientAddress: string },
  purpose = SIGN_IN_PURPOSE,
): Promise<{ resendAfterSeconds: number }> {
  const emailKey = computeKeyedHash(config.secretKey, 'rate limit', request.email).toString(
    'base64url',
  );
  const emailLimits: [RateLimitName, string][] = [
    ['codeResend', emailKey],
    ['codesPerEmailAndIp', `${emailKey}:${request.clientAddress}`],
    ['codesPerEmail', emailKey],
  ];
  await database.runTransaction(transaction =>
    Promise.all([
      ...emailLimits.map(([name, subject]) => rateLimiter.consume(transaction, name, subject)),
      rateLimiter.consume(transaction, 'signInsPerIp', request.clientAddress),
    ]),
  );

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(purpose.buildMail(request.email, code, request.locale));
  } catch (cause) {
    // No code was stored, so an earlier one stays valid and the reader can retry at once.
    for (const [name, subject] of emailLimits) await rateLimiter.refund(database, name, subject);
    throw cause instanceof UndeliverableMailError
      ? createFieldError('email', { code: 'undeliverable_email' })
      : new RequestError('mail_unavailable', { cause });
  }
  await upsertSignInCode(database, hashCode(config.secretKey, purpose, request, code));
  return { resendAfterSeconds: Math.ceil(rateLimiter.getWindowSeconds('codeResend')) };
}

/** Uses up the right code, or counts a wrong attempt. */
export async function consumeCode(
  { secretKey }: Config,
  executor: Executor,
  request: Omit<CodeRequest, 'locale'> & { code: string },
  purpose: CodePurpose,
): Promise<boolean> {
  const attempt = await attemptSignInCode(
    executor,
    hashCode(secretKey, purpose, request, request.code),
  );
  return attempt?.isCorrect ?? false;
}

export async function verifySignInCode(
  context: ServerContext,
  request: CodeRequest & { code: string; deviceName?: string },
): Promise<SignInResult> {
  const { config, database } = context;
  // A wrong attempt must commit, so the refusal is thrown outside the transaction.
  const result = await database.runTransaction(async transaction => {
    const isCorrect = await consumeCode(config, transaction, request, SIGN_IN_PURPOSE);
    return isCorrect ? createSession(context, transaction, request) : null;
  });
  if (!result) throw new RequestError('invalid_code');
  return result;
}
