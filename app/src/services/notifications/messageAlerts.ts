import { compareIds, type UnreadMessageCounts } from '@derkenar/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TFunction } from 'i18next';
import type { LocalAlert } from '../platform/localNotifications';

export const MESSAGE_ALERT_ID_PREFIX = 'message:';
const CURSORS_KEY = 'message-alert-cursors';

type UnreadConversation = UnreadMessageCounts['conversations'][number];

/** Returns the conversations with a message newer than at the last call. The first returns none. */
export async function advanceMessageCursors(
  conversations: UnreadConversation[],
): Promise<UnreadConversation[]> {
  const cursors = JSON.parse((await AsyncStorage.getItem(CURSORS_KEY)) ?? 'null') as Record<
    string,
    string
  > | null;
  const entries = conversations.map(({ id, newestMessageId }) => [id, newestMessageId]);
  await AsyncStorage.setItem(CURSORS_KEY, JSON.stringify(Object.fromEntries(entries)));
  return conversations.filter(
    ({ id, newestMessageId }) => cursors && compareIds(newestMessageId, cursors[id] ?? '0') > 0,
  );
}

export function removeMessageCursors(): Promise<void> {
  return AsyncStorage.removeItem(CURSORS_KEY);
}

/** The messages of a conversation share one alert. */
export function getMessageAlertId({ id }: UnreadConversation): string {
  return MESSAGE_ALERT_ID_PREFIX + id;
}

/** It holds no message text, since a lock screen shows it. */
export function buildMessageAlert(
  conversation: UnreadConversation,
  accountId: string,
  t: TFunction,
): LocalAlert {
  const { id, title, clubName, unreadCount } = conversation;
  return {
    id: getMessageAlertId(conversation),
    channel: { id: 'messages', name: t('messages.alert.channelName'), isUrgent: true },
    title: clubName ? `${clubName} · #${title}` : (title ?? t('post.deletedAuthor')),
    body: t('messages.alert.body', { count: unreadCount }),
    data: { accountId, target: { name: 'Conversation', params: { conversationId: id } } },
  };
}
