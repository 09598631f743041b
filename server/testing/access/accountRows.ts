import { randomUUID } from 'node:crypto';
import { authRoutes, notificationRoutes, socialAuthRoutes, systemRoutes } from '@derkenar/contract';
import { followUser } from '../content';
import { PUBLIC, whenBlocked, type AccessRow } from './scenario';

export const rows: AccessRow[] = [
  { route: systemRoutes.getHealth, outcomes: PUBLIC },
  { route: systemRoutes.getOpenApiDocument, outcomes: PUBLIC },
  {
    route: authRoutes.requestSignInCode,
    prepare: async () => ({ body: { email: `${randomUUID()}@example.com` } }),
    outcomes: PUBLIC,
  },
  {
    route: authRoutes.verifySignInCode,
    async prepare({ server, viewer: { email } }) {
      await server.signedOut.call(authRoutes.requestSignInCode, { body: { email } });
      return {
        body: {
          email,
          code: server.sentMails.find(mail => mail.to === email)?.text.match(/\d{6}/)?.[0],
        },
      };
    },
    outcomes: PUBLIC,
  },
  { route: authRoutes.signOut, outcomes: { noProfile: 'ok' } },
  {
    route: authRoutes.listSessions,
    prepare: async ({ owner }) => ({
      marker: (await owner.call(authRoutes.listSessions)).items[0].id,
    }),
    otherwise: 'filtered',
    outcomes: { owner: 'ok' },
  },
  {
    route: authRoutes.revokeSession,
    prepare: async ({ owner }) => ({
      params: (await owner.call(authRoutes.listSessions)).items[0],
    }),
    otherwise: 404,
    outcomes: { owner: 'ok' },
  },
  { route: socialAuthRoutes.listIdentityProviders, outcomes: PUBLIC },
  {
    route: socialAuthRoutes.startSocialSignIn,
    prepare: async () => ({
      params: { providerId: 'unknown' },
      body: { codeChallenge: 'a'.repeat(43), redirectUri: 'derkenar://auth' },
    }),
    otherwise: 404,
    outcomes: { signedOut: 404, noProfile: 404 },
  },
  {
    route: socialAuthRoutes.completeSocialSignIn,
    prepare: async () => ({ body: { code: 'unknown', codeVerifier: 'a'.repeat(43) } }),
    otherwise: 422,
    outcomes: { signedOut: 422, noProfile: 422 },
  },
  {
    route: notificationRoutes.listNotifications,
    async prepare({ owner, viewer }) {
      if (owner !== viewer) await followUser(owner, viewer);
      return { marker: owner.handle };
    },
    outcomes: { ...whenBlocked('filtered'), owner: 'filtered' },
  },
  { route: notificationRoutes.getUnreadNotificationCount },
  {
    route: notificationRoutes.markNotificationsRead,
    prepare: async () => ({ body: { upToId: '1' } }),
  },
  { route: notificationRoutes.getNotificationSettings },
  {
    route: notificationRoutes.updateNotificationSettings,
    prepare: async () => ({ body: { disabledTypes: ['like'] } }),
  },
];
