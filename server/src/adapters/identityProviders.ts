import { emailSchema, type IdentityProviderSummary } from '@derkenar/contract';
import { SignJWT } from 'jose';
import * as openId from 'openid-client';
import { z } from 'zod';
import { listSchema, parseEnvironment, type Config, type Environment } from '../core/config';
import { readProviderSettings, type ProviderSettings } from './identityProviderSettings';

const APP_REDIRECT_URI = 'derkenar://auth';
const PROVIDER_TIMEOUT_SECONDS = 10;
const CLIENT_TTL_MS = 60 * 60 * 1000;
const CLIENT_SECRET_TTL_MS = CLIENT_TTL_MS + 10 * 60 * 1000;

/** The secrets that bind a provider's response to one authorization request. */
export interface AuthorizationSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  /** In `emailSchema`'s form. Undefined unless the provider sent an address that it verified. */
  verifiedEmail?: string;
  refreshToken?: string;
}

export interface IdentityProvider extends IdentityProviderSummary {
  issuer: string;
  buildAuthorizationUrl(secrets: AuthorizationSecrets): Promise<string>;
  /** Validates the callback's parameters and redeems their code. */
  fetchIdentity(parameters: URLSearchParams, secrets: AuthorizationSecrets): Promise<Identity>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

export interface IdentityProviders {
  providers: IdentityProvider[];
  /** The addresses to which a finished sign-in may return. */
  redirectUris: string[];
}

/** Apple's client secret is a JWT signed with the operator's key. */
async function getClientSecret(settings: ProviderSettings, issuer: string): Promise<string> {
  if ('CLIENT_SECRET' in settings) return settings.CLIENT_SECRET;
  return new SignJWT({ iss: settings.TEAM_ID, sub: settings.CLIENT_ID, aud: issuer })
    .setProtectedHeader({ alg: 'ES256', kid: settings.KEY_ID })
    .setIssuedAt()
    .setExpirationTime(new Date(Date.now() + CLIENT_SECRET_TTL_MS))
    .sign(settings.PRIVATE_KEY);
}

/** Runs discovery and builds a client with a fresh secret. */
async function createClient(settings: ProviderSettings): Promise<openId.Configuration> {
  const issuerUrl = new URL(settings.ISSUER);
  // The settings allow http: for a loopback issuer only.
  const execute = issuerUrl.protocol === 'http:' ? [openId.allowInsecureRequests] : [];
  const discovered = await openId.discovery(issuerUrl, settings.CLIENT_ID, undefined, undefined, {
    execute,
    timeout: PROVIDER_TIMEOUT_SECONDS,
  });
  const metadata = discovered.serverMetadata();
  const secret = await getClientSecret(settings, metadata.issuer);
  const authentication = metadata.token_endpoint_auth_methods_supported?.includes(
    'client_secret_post',
  )
    ? openId.ClientSecretPost(secret)
    : openId.ClientSecretBasic(secret);
  const client = new openId.Configuration(metadata, settings.CLIENT_ID, undefined, authentication);
  client.timeout = PROVIDER_TIMEOUT_SECONDS;
  for (const configure of [...execute, openId.enableNonRepudiationChecks]) configure(client);
  return client;
}

/** Returns a function that reuses one client, because the client caches the provider's keys. */
function createClientLoader(settings: ProviderSettings): () => Promise<openId.Configuration> {
  let cache: { client: openId.Configuration; expiresAt: number } | undefined;
  return async () => {
    if (!cache || cache.expiresAt < Date.now())
      cache = { client: await createClient(settings), expiresAt: Date.now() + CLIENT_TTL_MS };
    return cache.client;
  };
}

// Apple can send email_verified as a string.
const verifiedEmailClaimsSchema = z.object({
  email: emailSchema,
  email_verified: z.literal([true, 'true']),
});

function createIdentityProvider(config: Config, settings: ProviderSettings): IdentityProvider {
  const { id } = settings;
  const issuer = new URL(settings.ISSUER).href;
  const callbackUrl = `${config.publicUrl}/auth/providers/${id}/callback`;
  const loadClient = createClientLoader(settings);
  return {
    id,
    name: settings.NAME ?? id.charAt(0).toUpperCase() + id.slice(1),
    issuer,

    async buildAuthorizationUrl({ state, nonce, codeVerifier }) {
      const url = openId.buildAuthorizationUrl(await loadClient(), {
        redirect_uri: callbackUrl,
        scope: 'openid email',
        state,
        nonce,
        code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
        ...(settings.PROMPT && { prompt: settings.PROMPT }),
        // Apple requires form_post with the email scope.
        ...('PRIVATE_KEY' in settings && { response_mode: 'form_post' }),
      });
      // Apple specifies %20 between scopes.
      url.search = url.search.replaceAll('+', '%20');
      return url.href;
    },

    async fetchIdentity(parameters, { state, nonce, codeVerifier }) {
      const client = await loadClient();
      const tokens = await openId.authorizationCodeGrant(
        client,
        new URL(`${callbackUrl}?${parameters.toString()}`),
        {
          expectedState: state,
          expectedNonce: nonce,
          pkceCodeVerifier: codeVerifier,
        },
      );
      const idToken = tokens.claims();
      if (!idToken) throw new Error('The token response has no id_token');
      const claims =
        idToken.email === undefined && client.serverMetadata().userinfo_endpoint
          ? await openId.fetchUserInfo(client, tokens.access_token, idToken.sub)
          : idToken;
      return {
        issuer,
        subject: idToken.sub,
        verifiedEmail: verifiedEmailClaimsSchema.safeParse(claims).data?.email,
        refreshToken: tokens.refresh_token,
      };
    },

    async revokeRefreshToken(refreshToken) {
      const client = await loadClient();
      if (!client.serverMetadata().revocation_endpoint) return;
      try {
        await openId.tokenRevocation(client, refreshToken, { token_type_hint: 'refresh_token' });
      } catch (error) {
        // Some providers answer invalid_token for a token that is already revoked.
        if (!(error instanceof openId.ResponseBodyError && error.error === 'invalid_token'))
          throw error;
      }
    },
  };
}

const redirectEnvironmentSchema = z.object({
  OIDC_REDIRECT_URIS: listSchema.pipe(z.array(z.url('must be an absolute URI'))),
});

/** Builds the providers of `OIDC_*` without contacting them. */
export function createIdentityProviders(
  config: Config,
  environment: Environment,
): IdentityProviders {
  const { OIDC_REDIRECT_URIS } = parseEnvironment(redirectEnvironmentSchema, environment);
  return {
    providers: readProviderSettings(environment).map(settings =>
      createIdentityProvider(config, settings),
    ),
    redirectUris: [APP_REDIRECT_URI, ...OIDC_REDIRECT_URIS],
  };
}
