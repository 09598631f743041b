import { z } from 'zod';
import { deviceNameSchema, signInResultSchema } from './auth';
import { createPageSchema } from './common';
import { defineRoutes } from './route';

const identityProviderSchema = z.object({ id: z.string(), name: z.string() });
export type IdentityProviderSummary = z.infer<typeof identityProviderSchema>;

const providerParamsSchema = z.object({ providerId: z.string().regex(/^[a-z0-9]{1,30}$/) });

export const socialAuthRoutes = defineRoutes({
  listIdentityProviders: {
    method: 'GET',
    path: '/auth/providers',
    summary: 'List the configured OpenID Connect providers',
    access: 'public',
    response: createPageSchema(identityProviderSchema),
  },
  startSocialSignIn: {
    method: 'POST',
    path: '/auth/providers/:providerId/start',
    summary: 'Get the provider’s sign-in address for the system browser',
    access: 'public',
    params: providerParamsSchema,
    body: z.object({
      /** Base64url SHA-256 of the app's PKCE verifier. */
      codeChallenge: z.string().regex(/^[\w-]{43}$/),
      /** Where the browser returns, with `code` or `error` in the query. Must be allowed by the server. */
      redirectUri: z.string().max(200),
    }),
    response: z.object({ authorizationUrl: z.string() }),
  },
  completeSocialSignIn: {
    method: 'POST',
    path: '/auth/exchange',
    summary: 'Exchange a single-use code and its PKCE verifier for a session token',
    access: 'public',
    body: z.object({
      code: z.string().regex(/^[\w-]{1,200}$/),
      codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
      deviceName: deviceNameSchema,
    }),
    response: signInResultSchema,
  },
});
