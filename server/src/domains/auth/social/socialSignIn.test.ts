import { socialAuthRoutes, userRoutes } from '@derkenar/contract';
import { startOpenIdProvider } from '@derkenar/dev-server/openIdProvider/startOpenIdProvider';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, hash } from 'node:crypto';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../../../testing/apiClient';
import { createTestServer } from '../../../../testing/testServer';
import { createIdentityProviders } from '../../../adapters/identityProviders';
import { createLogger } from '../../../core/logger';
import { revokeIdentities } from './identities';
import { socialAuthJobs } from './jobs';

const providerOptions = { host: '127.0.0.1', publicHost: '127.0.0.1', port: 0 };
const [provider, appleProvider] = await Promise.all([
  startOpenIdProvider(providerOptions),
  startOpenIdProvider(providerOptions),
]);
afterAll(() => Promise.all([provider.stop(), appleProvider.stop()]));

let claimOverrides = {};
for (const { service } of [provider, appleProvider])
  service.on('beforeTokenSigning', token => Object.assign(token.payload, claimOverrides));
afterEach(() => {
  claimOverrides = {};
  vi.restoreAllMocks();
  vi.useRealTimers();
});

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const logLines: string[] = [];
const server = await createTestServer({
  logger: createLogger('info', { write: line => void logLines.push(line) }),
  environment: {
    ...provider.environment,
    OIDC_APPLE_ISSUER: appleProvider.environment.OIDC_LOCAL_ISSUER,
    OIDC_APPLE_CLIENT_ID: 'app.derkenar.signin',
    OIDC_APPLE_TEAM_ID: 'TEAM123456',
    OIDC_APPLE_KEY_ID: 'KEY1234567',
    OIDC_APPLE_PRIVATE_KEY: String(
      appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ).replaceAll('\n', '\\n'),
    OIDC_REDIRECT_URIS: 'http://127.0.0.1:8081/auth',
  },
});

const codeVerifier = 'v'.repeat(43);

function buildStartInput(providerId = 'local', redirectUri = 'derkenar://auth') {
  return {
    params: { providerId },
    body: { redirectUri, codeChallenge: hash('sha256', codeVerifier, 'base64url') },
  };
}

/** Starts a sign-in and submits the provider's form. */
async function submitSignInForm(form: Record<string, string>, input = buildStartInput()) {
  const { authorizationUrl } = await server.signedOut.call(
    socialAuthRoutes.startSocialSignIn,
    input,
  );
  const response = await fetch(
    `${authorizationUrl.replace('/sign-in', '/authorize')}&${new URLSearchParams(form).toString()}`,
    { redirect: 'manual' },
  );
  return { authorizationUrl, callbackUrl: new URL(String(response.headers.get('location'))) };
}

function sendCallback(callbackUrl: URL) {
  return callbackUrl.pathname.includes('/apple/')
    ? server.app.inject({
        method: 'POST',
        url: callbackUrl.pathname,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        payload: callbackUrl.searchParams.toString(),
      })
    : server.app.inject(callbackUrl.pathname + callbackUrl.search);
}

async function getRedirectUrl(form: Record<string, string>, input = buildStartInput()) {
  const { callbackUrl } = await submitSignInForm(form, input);
  return String((await sendCallback(callbackUrl)).headers.location);
}

function exchangeCode(redirectUrl: string, verifier = codeVerifier) {
  const code = String(new URL(redirectUrl).searchParams.get('code'));
  return server.signedOut.call(socialAuthRoutes.completeSocialSignIn, {
    body: { code, codeVerifier: verifier },
  });
}

const FAILURE_URL = 'derkenar://auth?error=social_sign_in_failed';
const form = { email: 'deniz@example.com' };

describe('configuration', () => {
  it('lists the configured providers, and has none by default', async () => {
    const { items } = await server.signedOut.call(socialAuthRoutes.listIdentityProviders);
    expect(items).toEqual([
      { id: 'apple', name: 'Apple' },
      { id: 'local', name: 'OpenID' },
    ]);
    expect(createIdentityProviders(server.context.config, {}).providers).toEqual([]);
  });

  it.each([
    [{ OIDC_LOCAL_CLIENT_SECRET: '' }, 'OIDC_LOCAL_CLIENT_SECRET is required'],
    [{ OIDC_LOCAL_ISSUER: 'http://id.example' }, 'OIDC_LOCAL_ISSUER must use the https: scheme'],
    [{ OIDC_APPLE_PRIVATE_KEY: 'text' }, 'OIDC_APPLE_PRIVATE_KEY must be a P-256 private key'],
    [{ OIDC_LOCAL_CLIENTID: 'x' }, 'OIDC_LOCAL_CLIENTID must be named'],
  ])('refuses %j', (variables, expectedMessage) => {
    expect(() =>
      createIdentityProviders(server.context.config, { ...server.environment, ...variables }),
    ).toThrow(expectedMessage);
  });

  it('runs discovery at first use, answers 503 while it fails, and then recovers', async () => {
    const fetchSpy = vi
      .spyOn(globalThis, 'fetch')
      .mockRejectedValueOnce(new TypeError('fetch failed'));
    Object.assign(
      server.context.identityProviders,
      createIdentityProviders(server.context.config, server.environment),
    );
    expect(fetchSpy).not.toHaveBeenCalled();
    for (const status of [503, 200])
      expect(
        await server.signedOut.getOutcome(socialAuthRoutes.startSocialSignIn, buildStartInput()),
      ).toMatchObject({ status });
  });
});

describe('start', () => {
  it.each([
    'derkenar://auth/',
    'derkenar://auth?a=1',
    'derkenar://auth.example',
    'http://127.0.0.1:8082/auth',
    '',
  ])('refuses the redirect URI "%s"', async redirectUri => {
    await expect(getRedirectUrl(form, buildStartInput('local', redirectUri))).rejects.toThrow(
      'invalid_input',
    );
  });

  it('returns to a URI of OIDC_REDIRECT_URIS', async () => {
    expect(
      await getRedirectUrl(form, buildStartInput('local', 'http://127.0.0.1:8081/auth')),
    ).toContain('http://127.0.0.1:8081/auth?code=');
  });

  it('returns not_found for an unknown provider', async () => {
    await expect(getRedirectUrl(form, buildStartInput('other'))).rejects.toThrow('not_found');
  });

  it('applies signInsPerIp', async () => {
    await server.runSql(
      `insert into rate_limits values ('signInsPerIp:127.0.0.9', 599, now() + interval '1 hour')`,
    );
    const input = { ...buildStartInput(), remoteAddress: '127.0.0.9' };
    for (const status of [200, 429])
      expect(
        await server.signedOut.getOutcome(socialAuthRoutes.startSocialSignIn, input),
      ).toMatchObject({ status });
  });
});

describe('callback', () => {
  it('creates an account without a profile for a new address', async () => {
    const redirectUrl = await getRedirectUrl({ email: 'yeni@example.com' });
    expect(redirectUrl).toMatch(/^derkenar:\/\/auth\?code=[\w-]{43}$/);
    const { token, user } = await exchangeCode(redirectUrl);
    expect(user).toBeNull();
    expect(redirectUrl).not.toContain(token);
  });

  it('links a verified address to its account, and keeps the link when the address changes', async () => {
    const [reader, otherReader] = [await server.createReader(), await server.createReader()];
    const readerForm = { email: reader.email.toUpperCase() };
    const { token } = await exchangeCode(await getRedirectUrl(readerForm));
    expect(await createApiClient(server.app, token).call(userRoutes.getCurrentUser)).toMatchObject({
      id: reader.id,
    });
    claimOverrides = { email: otherReader.email };
    expect((await exchangeCode(await getRedirectUrl(readerForm))).user?.id).toBe(reader.id);
  });

  it('keeps equal subjects of two providers apart', async () => {
    const reader = await server.createReader();
    claimOverrides = { sub: '1' };
    await getRedirectUrl({ email: reader.email });
    expect(
      (await exchangeCode(await getRedirectUrl(form, buildStartInput('apple')))).user,
    ).toBeNull();
  });

  it.each([
    {},
    { email_verified: 'false' },
    { email_verified: undefined },
    { email_verified: true, email: undefined },
  ])('links nothing without a verified address: %o', async claims => {
    const reader = await server.createReader();
    claimOverrides = claims;
    expect(await getRedirectUrl({ email: reader.email, unverified: 'on' })).toBe(
      'derkenar://auth?error=email_not_verified',
    );
    expect(
      await server.runSql('select from identities where account_id = $1', [reader.id]),
    ).toEqual([]);
  });

  it.each([{ nonce: 'other' }, { aud: 'other' }, { iss: 'https://other.example' }, { exp: 1 }])(
    'refuses an ID token with %j, and logs no secret',
    async claims => {
      claimOverrides = claims;
      const { callbackUrl } = await submitSignInForm(form);
      expect((await sendCallback(callbackUrl)).headers.location).toBe(FAILURE_URL);
      for (const secret of [form.email, ...callbackUrl.searchParams.values()])
        expect(logLines.join()).not.toContain(secret);
    },
  );

  it('refuses the authorization code of another sign-in', async () => {
    const [first, second] = [await submitSignInForm(form), await submitSignInForm(form)];
    first.callbackUrl.searchParams.set('code', String(second.callbackUrl.searchParams.get('code')));
    expect((await sendCallback(first.callbackUrl)).headers.location).toBe(FAILURE_URL);
  });

  it('reports a cancellation in OAuth’s and in Apple’s form', async () => {
    expect(await getRedirectUrl({ cancel: '' })).toBe('derkenar://auth?error=cancelled');
    const { callbackUrl } = await submitSignInForm({ cancel: '' }, buildStartInput('apple'));
    callbackUrl.searchParams.set('error', 'user_cancelled_authorize');
    expect((await sendCallback(callbackUrl)).headers.location).toBe(
      'derkenar://auth?error=cancelled',
    );
  });

  it('accepts a state once, and only from its own provider', async () => {
    const { callbackUrl } = await submitSignInForm(form);
    expect(
      (await sendCallback(new URL(callbackUrl.href.replace('/local/', '/apple/')))).statusCode,
    ).toBe(400);
    expect((await sendCallback(callbackUrl)).statusCode).toBe(303);
    const replay = await sendCallback(callbackUrl);
    expect([replay.statusCode, replay.headers.location]).toEqual([400, undefined]);
    expect(replay.body).toContain('Bu girişin süresi doldu');
  });

  it('requests only the tokens once the provider’s metadata and keys are cached', async () => {
    await getRedirectUrl(form);
    const { callbackUrl } = await submitSignInForm(form);
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    expect((await sendCallback(callbackUrl)).headers.location).toContain('code=');
    expect(fetchSpy.mock.calls.map(([url]) => url)).toEqual([
      `${provider.environment.OIDC_LOCAL_ISSUER}/token`,
    ]);
  });

  it('refuses a deleted account', async () => {
    const reader = await server.createReader();
    await reader.call(userRoutes.deleteAccount);
    expect(await getRedirectUrl({ email: reader.email })).toBe(
      'derkenar://auth?error=account_deleted',
    );
  });
});

describe('exchange', () => {
  it('accepts a code once, and only with its verifier', async () => {
    const redirectUrl = await getRedirectUrl(form);
    await expect(exchangeCode(redirectUrl, 'w'.repeat(43))).rejects.toThrow(
      'social_sign_in_failed',
    );
    const results = await Promise.allSettled([
      exchangeCode(redirectUrl),
      exchangeCode(redirectUrl),
    ]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses expired states and codes, and purges them', async () => {
    const redirectUrl = await getRedirectUrl(form);
    const [{ callbackUrl }] = await Promise.all([submitSignInForm(form), submitSignInForm(form)]);
    const tables = ['authorization_requests', 'exchange_codes'];
    for (const table of tables) await server.runSql(`update ${table} set expires_at = now()`);
    expect((await sendCallback(callbackUrl)).headers.location).toBe(FAILURE_URL);
    await expect(exchangeCode(redirectUrl)).rejects.toThrow('social_sign_in_failed');
    for (const job of socialAuthJobs) await job.run(server.context);
    for (const table of tables) expect(await server.runSql(`select from ${table}`)).toEqual([]);
  });
});

describe('a provider configured like Apple', () => {
  it('uses form_post, reads email_verified as a string, and needs the address only once', async () => {
    const reader = await server.createReader();
    claimOverrides = { email_verified: 'true' };
    const { authorizationUrl, callbackUrl } = await submitSignInForm(
      { email: reader.email },
      buildStartInput('apple'),
    );
    expect(authorizationUrl).toMatch(/scope=openid%20email.*response_mode=form_post/);
    await sendCallback(callbackUrl);
    claimOverrides = { email: undefined, email_verified: undefined };
    const { user } = await exchangeCode(
      await getRedirectUrl({ email: reader.email }, buildStartInput('apple')),
    );
    expect(user?.id).toBe(reader.id);
  });

  it('sends an unexpired client secret before and after the cached client expires', async () => {
    const secrets: string[] = [];
    vi.useFakeTimers({ toFake: ['Date'] });
    for (const elapsedMinutes of [0, 55, 55]) {
      vi.advanceTimersByTime(elapsedMinutes * 60 * 1000);
      appleProvider.service.once('beforeResponse', (_response, request) =>
        secrets.push(request.body.client_secret),
      );
      expect(await getRedirectUrl(form, buildStartInput('apple'))).toContain('code=');
      await expect(jwtVerify(String(secrets.at(-1)), appleKeys.publicKey)).resolves.toBeDefined();
    }
    expect(new Set(secrets).size).toBe(2);
  });

  it('signs the client secret, encrypts the refresh token, and keeps it until it is revoked', async () => {
    const reader = await server.createReader();
    const selectIdentities = () =>
      server.runSql('select * from identities where account_id = $1', [reader.id]);
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    appleProvider.service.once(
      'beforeResponse',
      response => (response.body.refresh_token = 'refresh token'),
    );
    await getRedirectUrl({ email: reader.email }, buildStartInput('apple'));
    expect(JSON.stringify(await selectIdentities())).not.toContain('refresh token');

    appleProvider.service.once('beforeRevoke', response => (response.statusCode = 503));
    await expect(revokeIdentities(server.context, reader.id)).rejects.toThrow();
    expect(await selectIdentities()).toHaveLength(1);
    await revokeIdentities(server.context, reader.id);
    expect(await selectIdentities()).toEqual([]);

    const bodies = fetchSpy.mock.calls.flatMap(([, options]) =>
      options?.body instanceof URLSearchParams ? [Object.fromEntries(options.body)] : [],
    );
    const revocation = { token: 'refresh token', token_type_hint: 'refresh_token' };
    expect(bodies).toMatchObject([
      { redirect_uri: 'https://derkenar.example/auth/providers/apple/callback' },
      revocation,
      revocation,
    ]);
    for (const body of bodies) {
      const { protectedHeader } = await jwtVerify(String(body.client_secret), appleKeys.publicKey, {
        issuer: 'TEAM123456',
        subject: 'app.derkenar.signin',
        audience: appleProvider.environment.OIDC_LOCAL_ISSUER,
        requiredClaims: ['iat', 'exp'],
      });
      expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
    }
  });
});
