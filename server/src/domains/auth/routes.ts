import { authRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { getClientAddress } from '../../core/http/clientAddress';
import { getRequestLocale } from '../../core/http/locale';
import type { Router } from '../../core/http/router';
import { listSessions, revokeSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './signInCodes';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.handle(authRoutes.requestSignInCode, ({ body, request }) =>
    sendSignInCode(context, {
      ...body,
      locale: getRequestLocale(request),
      clientAddress: getClientAddress(request),
    }),
  );
  router.handle(authRoutes.verifySignInCode, ({ body, request }) =>
    verifySignInCode(context, { ...body, locale: getRequestLocale(request) }),
  );
  router.handle(authRoutes.signOut, ({ session }) => revokeSession(context, session, session.id));
  router.handle(authRoutes.listSessions, ({ session, query }) =>
    listSessions(context, session, query.cursor),
  );
  router.handle(authRoutes.revokeSession, ({ session, params }) =>
    revokeSession(context, session, params.id),
  );
}
