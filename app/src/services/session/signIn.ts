import {
  authRoutes,
  ERROR_STATUSES,
  getErrorMessage,
  socialAuthRoutes,
  type ErrorCode,
  type Locale,
  type SignInResult,
} from '@derkenar/contract';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import type { AuthBrowser } from '../platform/types';

// The model, not the name that its owner gave it, which often holds their real name.
const deviceName = modelName ?? osName ?? undefined;

/** A mailed code that is waiting to be entered. */
export interface CodeRequest {
  email: string;
  challenge: string;
  /** When another code may be requested, in milliseconds since the epoch. */
  resendAtMs: number;
}

export async function requestSignInCode(
  apiClient: ApiClient,
  email: string,
  challenge: string = randomUUID(),
): Promise<CodeRequest> {
  const { resendAfterSeconds } = await apiClient.call(authRoutes.requestSignInCode, {
    body: { email, challenge },
  });
  return { email, challenge, resendAtMs: Date.now() + resendAfterSeconds * 1000 };
}

export function verifySignInCode(
  apiClient: ApiClient,
  { email, challenge }: CodeRequest,
  code: string,
): Promise<SignInResult> {
  return apiClient.call(authRoutes.verifySignInCode, {
    body: { email, challenge, code, deviceName },
  });
}

/** Returns a PKCE verifier with 244 random bits, and its S256 challenge (RFC 7636). */
async function createPkcePair(): Promise<{ codeVerifier: string; codeChallenge: string }> {
  const codeVerifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const codeChallenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return { codeVerifier, codeChallenge };
}

interface SocialSignInOptions {
  apiClient: ApiClient;
  authBrowser: AuthBrowser;
  providerId: string;
  locale: Locale;
}

/** Signs in through the system browser. Resolves to null when the reader cancels. */
export async function signInWithProvider({
  apiClient,
  authBrowser,
  providerId,
  locale,
}: SocialSignInOptions): Promise<SignInResult | null> {
  const { codeVerifier, codeChallenge } = await createPkcePair();
  const { authorizationUrl } = await apiClient.call(socialAuthRoutes.startSocialSignIn, {
    params: { providerId },
    body: { codeChallenge, redirectUri: authBrowser.redirectUri },
  });
  const redirectUrl = await authBrowser.openAuthSession(authorizationUrl);
  if (!redirectUrl) return null;

  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  if (code) {
    return apiClient.call(socialAuthRoutes.completeSocialSignIn, {
      body: { code, codeVerifier, deviceName },
    });
  }
  const error = searchParams.get('error') ?? '';
  if (error === 'cancelled') return null;
  const errorCode = Object.hasOwn(ERROR_STATUSES, error)
    ? (error as ErrorCode)
    : 'social_sign_in_failed';
  throw new ApiError({ code: errorCode, message: getErrorMessage(errorCode, locale) });
}
