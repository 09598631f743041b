import type { Channel } from '@derkenar/contract';
import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../../core/query';
import { countUnreadMessages, lastReadId } from '../../../policy/chatVisibility';
import type { ValidatedText } from '../../../policy/textValidation';
import { selectVisibleConversations } from '../access';
import { selectMessagePreview } from '../fields';

export const selectChannels = defineQuery(
  ({ viewerId, clubId }: Params<{ viewerId: string; clubId: string }>) => {
    const fields: Fields<Channel> = {
      id: sql`conversations.id`,
      chatGroupId: sql`conversations.id`,
      clubId: sql`conversations.club_id`,
      name: sql`conversations.name`,
      isAnnouncement: sql`conversations.is_announcement`,
      isArchived: sql`conversations.is_archived`,
      createdAt: sql`conversations.created_at`,
      isMuted: sql`state.is_muted is true`,
      unreadCount: countUnreadMessages(viewerId, sql`conversations.id`, lastReadId),
      lastMessage: selectMessagePreview(viewerId, sql`quoted.conversation_id = conversations.id`),
    };
    return selectVisibleConversations(viewerId)
      .select(selectFields(fields))
      .where('conversations.club_id', '=', clubId)
      .orderBy('conversations.is_archived')
      .orderBy('conversations.id');
  },
);

export const insertChannel = defineRowQuery(
  ({
    clubId,
    name,
    isAnnouncement,
  }: Params<{ clubId: string; name: ValidatedText; isAnnouncement: boolean }>) =>
    db
      .insertInto('conversations')
      .values({ club_id: clubId, name, is_announcement: isAnnouncement })
      .returning([
        'id',
        sql<number>`(select count(*)::integer from conversations where club_id = ${clubId})`.as(
          'previousChannelCount',
        ),
      ]),
);

interface ChannelValues {
  id: string;
  name?: ValidatedText;
  isAnnouncement?: boolean;
  isArchived?: boolean;
}

export const updateChannelRow = defineQuery((params: Params<ChannelValues>) =>
  db
    .updateTable('conversations')
    .set({
      name: sql`coalesce(${params.name}, name)`,
      is_announcement: sql`coalesce(${params.isAnnouncement}, is_announcement)`,
      is_archived: sql`coalesce(${params.isArchived}, is_archived)`,
    })
    .where('id', '=', params.id),
);

/** Prefers `channelId`, and otherwise gives the club's first channel that can be written to. */
export const findOpenChannel = defineOptionalRowQuery(
  ({ clubId, channelId }: Params<{ clubId: string; channelId?: string | null }>) =>
    db
      .selectFrom('conversations')
      .innerJoin('clubs', 'clubs.id', 'conversations.club_id')
      .select('conversations.id')
      .where('clubs.id', '=', clubId)
      .where(sql<boolean>`not clubs.is_archived and not conversations.is_archived`)
      .orderBy(sql`conversations.id = ${channelId}`, 'desc')
      .orderBy('conversations.id')
      .limit(1),
);
