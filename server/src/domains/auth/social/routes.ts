import { socialAuthRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { getClientAddress } from '../../../core/http/clientAddress';
import { getRequestLocale } from '../../../core/http/locale';
import type { Router } from '../../../core/http/router';
import { registerCallbackRoute } from './callbackRoute';
import { completeSocialSignIn, startSocialSignIn } from './service';

export async function registerSocialAuthRoutes(
  router: Router,
  context: ServerContext,
): Promise<void> {
  const items = context.identityProviders.providers.map(({ id, name }) => ({ id, name }));
  router.handle(socialAuthRoutes.listIdentityProviders, () =>
    Promise.resolve({ items, nextCursor: null }),
  );
  router.handle(socialAuthRoutes.startSocialSignIn, ({ params, body, request }) =>
    startSocialSignIn(context, {
      ...params,
      ...body,
      locale: getRequestLocale(request),
      clientAddress: getClientAddress(request),
    }),
  );
  router.handle(socialAuthRoutes.completeSocialSignIn, ({ body, request }) =>
    completeSocialSignIn(context, { ...body, locale: getRequestLocale(request) }),
  );
  await registerCallbackRoute(router.app, context);
}
