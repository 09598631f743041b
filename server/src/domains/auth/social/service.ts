import type { ErrorCode, Locale, SignInResult } from '@derkenar/contract';
import type { AuthorizationSecrets, IdentityProvider } from '../../../adapters/identityProviders';
import type { ServerContext } from '../../../core/context';
import { createFieldError, RequestError, requireFound } from '../../../core/errors';
import { computeKeyedHash, createToken, hashToken } from '../../../core/secrets';
import { createSession } from '../sessions';
import { linkIdentity } from './identities';
import {
  consumeAuthorizationRequest,
  consumeExchangeCode,
  insertAuthorizationRequest,
  insertExchangeCode,
  type AuthorizationRequest,
} from './queries';

// OAuth's error code, and Apple's.
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

function findProvider(
  { identityProviders }: ServerContext,
  providerId: string,
): IdentityProvider | undefined {
  return identityProviders.providers.find(({ id }) => id === providerId);
}

/** Deriving the nonce and verifier from `state` keeps them out of the database. */
function deriveSecrets({ config }: ServerContext, state: string): AuthorizationSecrets {
  const deriveSecret = (purpose: string): string =>
    computeKeyedHash(config.secretKey, purpose, state).toString('base64url');
  return {
    state,
    nonce: deriveSecret('OpenID nonce'),
    codeVerifier: deriveSecret('OpenID code verifier'),
  };
}

export async function startSocialSignIn(
  context: ServerContext,
  request: AuthorizationRequest & { clientAddress: string },
): Promise<{ authorizationUrl: string }> {
  const { database, identityProviders, rateLimiter } = context;
  const provider = requireFound(findProvider(context, request.providerId));
  if (!identityProviders.redirectUris.includes(request.redirectUri))
    throw createFieldError('redirectUri', { code: 'invalid_value' });
  await rateLimiter.consume(database, 'signInsPerIp', request.clientAddress);

  const state = createToken();
  const authorizationUrl = await provider
    .buildAuthorizationUrl(deriveSecrets(context, state))
    .catch((cause: unknown) => {
      throw new RequestError('service_unavailable', { cause });
    });
  await insertAuthorizationRequest(database, { ...request, stateHash: hashToken(state) });
  return { authorizationUrl };
}

/**
 * Handles the provider's response, and returns the app's redirect URI with `code` or `error`.
 * Returns undefined for an unknown `state`, which has no redirect URI that can be trusted.
 */
export async function handleProviderCallback(
  context: ServerContext,
  providerId: string,
  parameters: URLSearchParams,
): Promise<string | undefined> {
  const { database, logger } = context;
  const provider = findProvider(context, providerId);
  const state = parameters.get('state');
  if (!provider || !state) return undefined;
  const request = await consumeAuthorizationRequest(database, {
    stateHash: hashToken(state),
    providerId,
  });
  if (!request) return undefined;
  const { redirectUri, codeChallenge, locale, isExpired } = request;

  function buildRedirectUrl(result: { code: string } | { error: ErrorCode | 'cancelled' }): string {
    const url = new URL(redirectUri);
    for (const [name, value] of Object.entries(result)) url.searchParams.set(name, value);
    return url.href;
  }

  if (CANCELLATION_ERRORS.includes(parameters.get('error') ?? ''))
    return buildRedirectUrl({ error: 'cancelled' });
  if (isExpired) return buildRedirectUrl({ error: 'social_sign_in_failed' });
  try {
    const identity = await provider.fetchIdentity(parameters, deriveSecrets(context, state));
    const code = createToken();
    await database.runTransaction(async transaction => {
      const accountId = await linkIdentity(context, transaction, identity, locale);
      transaction.deferResult(
        insertExchangeCode(transaction, { codeHash: hashToken(code), codeChallenge, accountId }),
      );
    });
    return buildRedirectUrl({ code });
  } catch (error) {
    if (error instanceof RequestError) return buildRedirectUrl({ error: error.code });
    logger.warn(
      { err: error, providerId, oauthError: getOAuthErrorCode(error) },
      'social sign-in failed',
    );
    return buildRedirectUrl({ error: 'social_sign_in_failed' });
  }
}

/** Returns a code such as `invalid_client`, which tells the operator what is misconfigured. */
function getOAuthErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'error' in error
    ? /^[a-z_]{1,40}$/.exec(String(error.error))?.[0]
    : undefined;
}

export function completeSocialSignIn(
  context: ServerContext,
  request: { code: string; codeVerifier: string; locale: Locale; deviceName?: string },
): Promise<SignInResult> {
  return context.database.runTransaction(async transaction => {
    const account = await consumeExchangeCode(transaction, {
      codeHash: hashToken(request.code),
      codeChallenge: hashToken(request.codeVerifier).toString('base64url'),
    });
    if (!account) throw new RequestError('social_sign_in_failed');
    return createSession(context, transaction, { ...request, email: account.email });
  });
}
