import { randomUUID } from 'node:crypto';
import {
  clubRoutes,
  conversationRoutes,
  eventRoutes,
  messageInputSchema,
  type ClubInput,
  type EventInput,
  type MemberChange,
  type MessageInput,
} from '@derkenar/contract';
import { sendMessage } from '../src/domains/messages/sendMessage';
import type { TestReader, TestServer } from './testServer';

/** Creates an open club that `members` join, and returns it with its first channel's id. */
export async function createClub(
  admin: TestReader,
  members: TestReader[] = [],
  input: Partial<ClubInput> = {},
) {
  const club = await admin.call(clubRoutes.createClub, {
    body: { name: 'Okuma Kulübü', description: '', city: 'İstanbul', joinMode: 'open', ...input },
  });
  for (const member of members) await member.call(clubRoutes.joinClub, { params: club });
  const { items } = await admin.call(conversationRoutes.listChannels, { params: club });
  return { ...club, channelId: items[0].id };
}

export function changeMember(
  admin: TestReader,
  club: { id: string },
  member: { id: string },
  body: MemberChange,
) {
  return admin.getOutcome(clubRoutes.updateClubMember, {
    params: { id: club.id, userId: member.id },
    body,
  });
}

/** Sends a message through the service, for a test that needs no socket. */
export function storeMessage(
  { context }: TestServer,
  sender: TestReader,
  channelId: string,
  input: Partial<MessageInput> = {},
) {
  return sendMessage(
    context,
    sender,
    messageInputSchema.parse({
      channelId,
      idempotencyKey: randomUUID(),
      text: 'Merhaba',
      ...input,
    }),
  );
}

export function buildEventInput(
  startsInMinutes: number,
  input: Partial<EventInput> = {},
): EventInput {
  const getInstant = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
  return {
    title: 'Buluşma',
    description: '',
    mode: 'online',
    startsAt: getInstant(startsInMinutes),
    endsAt: getInstant(startsInMinutes + 60),
    ...input,
  };
}

export function createEvent(
  admin: TestReader,
  club: { id: string },
  startsInMinutes = 3000,
  input: Partial<EventInput> = {},
) {
  return admin.call(eventRoutes.createEvent, {
    params: club,
    body: buildEventInput(startsInMinutes, input),
  });
}
