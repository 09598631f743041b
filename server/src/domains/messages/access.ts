import type { ConversationDetail } from '@derkenar/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor, Transaction } from '../../core/database';
import type { DB } from '../../core/databaseTypes.generated';
import { RequestError } from '../../core/errors';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../core/query';
import type { UnverifiedViewer, Viewer } from '../../core/session';
import { defineAuthenticatedQuery } from '../../policy/authentication';
import { isConversationVisible, isInPrimaryInbox } from '../../policy/chatVisibility';
import type { IdExpression } from '../../policy/visibility';

export interface ConversationAccess extends Pick<
  ConversationDetail,
  'id' | 'writeRestriction' | 'isAdmin' | 'sequence'
> {
  clubId: string | null;
  otherUserId: string | null;
  currentBookId: string | null;
  isAnnouncement: boolean;
  /** The viewer sees only the messages after this id. */
  clearedId: string;
  /** The conversation is in the viewer's request inbox. */
  isOwnRequest: boolean;
  /** The viewer's messages go to the other reader's request inbox. */
  isOtherRequest: boolean;
}

export interface ConversationKey {
  viewerId: string;
  conversationId: string;
}

/** The conversations that the viewer may see, joined as `accessFields` and `lastReadId` need. */
export function selectVisibleConversations(
  viewerId: IdExpression,
): SelectQueryBuilder<DB, 'conversations', object> {
  return db
    .selectFrom('conversations')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.club_id', '=', 'conversations.club_id')
        .on('memberships.user_id', '=', viewerId),
    )
    .leftJoin('conversation_states as state', join =>
      join
        .onRef('state.conversation_id', '=', 'conversations.id')
        .on('state.user_id', '=', viewerId),
    )
    .leftJoin('conversation_states as other_state', join =>
      join
        .onRef('other_state.conversation_id', '=', 'conversations.id')
        .onRef('other_state.user_id', '=', 'state.other_user_id'),
    )
    .where(isConversationVisible(viewerId, 'conversations')) as never;
}

export const accessFields: Fields<ConversationAccess> = {
  id: sql`conversations.id`,
  clubId: sql`conversations.club_id`,
  currentBookId: sql`(select current_book_id from clubs where clubs.id = conversations.club_id)`,
  otherUserId: sql`state.other_user_id`,
  sequence: sql`conversations.sequence`,
  isAdmin: sql`(memberships.role = 'admin') is true`,
  isAnnouncement: sql`conversations.is_announcement`,
  clearedId: sql`coalesce(state.cleared_id, 0)`,
  isOwnRequest: sql`conversations.club_id is null and not ${isInPrimaryInbox('state')}`,
  isOtherRequest: sql`conversations.club_id is null and not ${isInPrimaryInbox('other_state')}`,
  writeRestriction: sql`case
    when conversations.is_archived or (select is_archived from clubs where clubs.id = conversations.club_id) then 'archived'
    when conversations.is_announcement and memberships.role <> 'admin' then 'announcement'
    when (select status = 'deleted' from users where users.id = state.other_user_id) then 'deleted_user'
  end`,
};

function selectAccess({
  viewerId,
  conversationId,
}: Params<ConversationKey>): SelectQueryBuilder<DB, 'conversations', ConversationAccess> {
  return selectVisibleConversations(viewerId)
    .select(selectFields(accessFields))
    .where('conversations.id', '=', conversationId);
}

const findAccess = defineOptionalRowQuery(selectAccess);

const selectAccessAndViewer = defineAuthenticatedQuery(
  ({ viewerId, viewer }, { conversationId }: Params<{ conversationId: string }>) =>
    selectAccess({ viewerId, conversationId }).select(viewer.as('viewer')),
);

const lockConversationRow = defineQuery(({ conversationId }: Params<{ conversationId: string }>) =>
  db.selectFrom('conversations').select('id').where('id', '=', conversationId).forNoKeyUpdate(),
);

/** Waits for the sends in a club's channels, and holds later ones until the transaction ends. */
export const lockClubChannels = defineQuery(({ clubId }: Params<{ clubId: string }>) =>
  db
    .selectFrom('conversations')
    .select('id')
    .where('club_id', '=', clubId)
    .orderBy('id')
    .forNoKeyUpdate(),
);

/** Throws `not_found` unless the viewer may see the conversation. */
export async function getConversationAccess(
  executor: Executor,
  viewer: Viewer,
  conversationId: string,
): Promise<ConversationAccess> {
  const access = await findAccess(executor, { viewerId: viewer.id, conversationId });
  if (!access) throw new ConversationNotFoundError();
  return access;
}

/** Like `getConversationAccess`. The same statement checks the session of an unverified `sender`. */
export async function getSenderAccess(
  executor: Executor,
  sender: Viewer | UnverifiedViewer,
  conversationId: string,
): Promise<ConversationAccess & { viewer: Viewer }> {
  if (!('token' in sender))
    return { ...(await getConversationAccess(executor, sender, conversationId)), viewer: sender };
  const [access] = await selectAccessAndViewer(executor, { token: sender.token, conversationId });
  if (!access) throw new ConversationNotFoundError();
  return access;
}

/** Over HTTP this is `not_found`. A socket's acknowledgement reports it as `forbidden`. */
export class ConversationNotFoundError extends RequestError {
  constructor() {
    super('not_found');
  }
}

/** Like `getConversationAccess`, with the lock under which a change takes its sequence number. */
export async function lockConversation(
  transaction: Transaction,
  viewer: Viewer,
  conversationId: string,
): Promise<ConversationAccess> {
  // The second statement's snapshot is taken after the lock is granted.
  const [, access] = await Promise.all([
    lockConversationRow(transaction, { conversationId }),
    getConversationAccess(transaction, viewer, conversationId),
  ]);
  return access;
}
