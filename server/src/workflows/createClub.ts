import { clubRoutes, type Locale } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../core/context';
import { getRequestLocale } from '../core/http/locale';
import type { Router } from '../core/http/router';
import { runIdempotentWrite } from '../core/idempotency';
import { findCreatedClub } from '../domains/clubs/queries';
import { addClub, getClub } from '../domains/clubs/service';
import { addChannel } from '../domains/messages/conversations/channels';

const FIRST_CHANNEL_NAMES: Record<Locale, string> = { tr: 'genel', en: 'general' };

export function registerCreateClubRoute(router: Router, context: ServerContext): void {
  const { database } = context;
  router.handle(clubRoutes.createClub, ({ viewer, body, request }) => {
    const idempotencyKey = body.idempotencyKey ?? randomUUID();
    return runIdempotentWrite({
      write: () =>
        database.runTransaction(async transaction => {
          const clubId = await addClub(context, transaction, viewer, { ...body, idempotencyKey });
          await addChannel(context, transaction, clubId, {
            name: FIRST_CHANNEL_NAMES[getRequestLocale(request)],
          });
          return getClub(transaction, viewer, clubId);
        }),
      findExisting: () => findCreatedClub(database, { viewerId: viewer.id, idempotencyKey }),
    });
  });
}
