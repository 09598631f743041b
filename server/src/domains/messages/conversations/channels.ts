import {
  MAX_CHANNELS_PER_CLUB,
  type Channel,
  type ChannelChange,
  type ChannelInput,
  type Page,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { isUniqueViolation, type Transaction } from '../../../core/database';
import { createFieldError, requireFound } from '../../../core/errors';
import type { Viewer } from '../../../core/session';
import { assertClubMember } from '../../../policy/authorization';
import { createTextValidator } from '../../../policy/textValidation';
import { announceClubChange, beginClubChange, getClubState } from '../../clubs/access';
import { getConversationAccess } from '../access';
import { insertChannel, selectChannels, updateChannelRow } from './channelQueries';

export async function listChannels(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
): Promise<Page<Channel>> {
  assertClubMember(await getClubState(database, viewer, clubId));
  return {
    items: await selectChannels(database, { viewerId: viewer.id, clubId }),
    nextCursor: null,
  };
}

/** Stores a channel under the club's lock, and returns its id. */
export async function addChannel(
  context: ServerContext,
  transaction: Transaction,
  clubId: string,
  { name, isAnnouncement = false }: ChannelInput,
): Promise<string> {
  const { id, previousChannelCount } = await insertChannel(transaction, {
    clubId,
    name: await createTextValidator(context, transaction).validate(name, 'channelName', 'name'),
    isAnnouncement,
  });
  if (previousChannelCount >= MAX_CHANNELS_PER_CLUB) {
    throw createFieldError('name', { code: 'too_many_channels', max: MAX_CHANNELS_PER_CLUB });
  }
  return id;
}

/** Runs an admin's write, which resolves to a channel's id, and returns that channel. */
async function saveChannel(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  write: (transaction: Transaction) => Promise<string>,
): Promise<Channel> {
  try {
    return await context.database.runTransaction(async transaction => {
      await beginClubChange(context, transaction, viewer, clubId);
      const id = await write(transaction);
      announceClubChange(context, transaction, clubId);
      const channels = await selectChannels(transaction, { viewerId: viewer.id, clubId });
      return requireFound(channels.find(channel => channel.id === id));
    });
  } catch (error) {
    throw isUniqueViolation(error, 'conversations_club_id_name_key')
      ? createFieldError('name', { code: 'channel_name_taken' })
      : error;
  }
}

export function createChannel(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  input: ChannelInput,
): Promise<Channel> {
  return saveChannel(context, viewer, clubId, transaction =>
    addChannel(context, transaction, clubId, input),
  );
}

export async function updateChannel(
  context: ServerContext,
  viewer: Viewer,
  id: string,
  change: ChannelChange,
): Promise<Channel> {
  const { clubId } = await getConversationAccess(context.database, viewer, id);
  return saveChannel(context, viewer, requireFound(clubId ?? undefined), async transaction => {
    const name =
      change.name === undefined
        ? undefined
        : await createTextValidator(context, transaction).validate(
            change.name,
            'channelName',
            'name',
          );
    await updateChannelRow(transaction, { ...change, id, name });
    return id;
  });
}
