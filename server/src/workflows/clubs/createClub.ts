import type { ClubDetail, ClubInput, Locale } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../core/context';
import { runIdempotentWrite } from '../../core/idempotency';
import type { Viewer } from '../../core/session';
import { findCreatedClub } from '../../domains/clubs/queries';
import { addClub, getClub } from '../../domains/clubs/service';
import { addChannel } from '../../domains/messages/conversations/channels';

const FIRST_CHANNEL_NAMES: Record<Locale, string> = { tr: 'genel', en: 'general' };

/** Creates a club with its first channel, which is named in `locale`. */
export function createClub(
  context: ServerContext,
  viewer: Viewer,
  input: ClubInput & { idempotencyKey?: string },
  locale: Locale,
): Promise<ClubDetail> {
  const { database } = context;
  const idempotencyKey = input.idempotencyKey ?? randomUUID();
  return runIdempotentWrite({
    write: () =>
      database.runTransaction(async transaction => {
        const clubId = await addClub(context, transaction, viewer, { ...input, idempotencyKey });
        await addChannel(context, transaction, clubId, { name: FIRST_CHANNEL_NAMES[locale] });
        return getClub(transaction, viewer, clubId);
      }),
    findExisting: () => findCreatedClub(database, { viewerId: viewer.id, idempotencyKey }),
  });
}
