import { hash, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { html, renderHtmlPage } from '@derkenar/server/core/http/htmlPage';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

interface OpenIdProviderOptions {
  /** The address to listen on. It must include 127.0.0.1, where the server calls the provider. */
  host: string;
  /** The host at which a browser reaches the sign-in page. */
  publicHost: string;
  /** 0 selects a free port. */
  port: number;
}

export interface OpenIdProvider {
  /** The `OIDC_*` variables that configure a server for this provider, whose id is `local`. */
  environment: Record<string, string>;
  /** Emits the events through which a test inspects requests and alters responses. */
  service: OAuth2Service;
  stop(): Promise<void>;
}

/** The server's page headers would block the form's redirect to another origin, and detach the opener. */
function registerSignInPage(app: FastifyInstance): void {
  app.get<{ Querystring: Record<string, string> }>('/sign-in', (request, reply) =>
    reply.type('text/html; charset=utf-8').send(
      renderHtmlPage({
        locale: 'en',
        title: 'Local OpenID provider',
        body: html`<form action="/authorize">
          ${Object.entries(request.query).map(
            ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
          )}
          <label>Email address <input type="email" name="email" required autofocus /></label>
          <label><input type="checkbox" name="unverified" /> Mark as unverified</label>
          <button>Sign in</button>
          <button class="secondary" name="cancel" formnovalidate>Cancel</button>
        </form>`,
      }),
    ),
  );
}

/** Issues tokens for the address that the sign-in page submitted. */
function applySignInForm(service: OAuth2Service): void {
  const claimsByCode = new Map<string | null | undefined, object>();
  service.on(
    Events.BeforeAuthorizeRedirect,
    ({ url }: MutableRedirectUri, request: IncomingMessage) => {
      const form = new URL(request.url ?? '', url).searchParams;
      if (form.has('cancel')) {
        url.searchParams.delete('code');
        url.searchParams.set('error', 'access_denied');
        return;
      }
      const email = form.get('email') ?? '';
      claimsByCode.set(url.searchParams.get('code'), {
        sub: hash('sha256', email),
        email,
        email_verified: !form.has('unverified'),
      });
    },
  );
  service.on(
    Events.BeforeTokenSigning,
    (token: MutableToken, request: TokenRequestIncomingMessage) =>
      Object.assign(token.payload, claimsByCode.get(request.body.code)),
  );
}

/** Starts an OpenID provider that signs anybody in as the address that they type. */
export async function startOpenIdProvider({
  host,
  publicHost,
  port,
}: OpenIdProviderOptions): Promise<OpenIdProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  applySignInForm(service);

  const app = Fastify({ forceCloseConnections: true });
  const getOrigin = (hostname: string): string =>
    `http://${hostname}:${(app.server.address() as AddressInfo).port}`;
  registerSignInPage(app);
  // The server accepts plain HTTP only for a loopback issuer, and a phone needs publicHost.
  app.get('/.well-known/openid-configuration', () => ({
    issuer: issuer.url,
    authorization_endpoint: `${getOrigin(publicHost)}/sign-in`,
    token_endpoint: `${issuer.url}/token`,
    revocation_endpoint: `${issuer.url}/revoke`,
    jwks_uri: `${issuer.url}/jwks`,
    response_types_supported: ['code'],
    response_modes_supported: ['query'],
    subject_types_supported: ['public'],
    id_token_signing_alg_values_supported: ['RS256'],
    token_endpoint_auth_methods_supported: ['client_secret_post'],
    code_challenge_methods_supported: ['S256'],
  }));
  app.addHook('onRequest', (request, reply, done) => {
    if (request.is404) {
      reply.hijack();
      service.requestHandler(request.raw, reply.raw);
    }
    done();
  });
  await app.listen({ host, port });
  issuer.url = getOrigin('127.0.0.1');

  return {
    environment: {
      OIDC_LOCAL_NAME: 'OpenID',
      OIDC_LOCAL_ISSUER: issuer.url,
      OIDC_LOCAL_CLIENT_ID: 'derkenar',
      OIDC_LOCAL_CLIENT_SECRET: randomUUID(),
    },
    service,
    stop: () => app.close(),
  };
}
