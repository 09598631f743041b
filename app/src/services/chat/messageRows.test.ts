import { buildMessageRows, type ChatMessage } from './messageRows';

function listMarkedIds(messageIds: string[], hasOlder: boolean): string[] {
  const messages = messageIds.map(
    id =>
      ({ id, senderId: '2', status: 'visible', sentAt: '2025-03-01T10:00:00.000Z' }) as ChatMessage,
  );
  const unread = { lastReadId: '10', unreadCount: 40 };
  return buildMessageRows(messages, { accountId: '1', hasOlder, otherLastReadId: null, unread })
    .filter(row => row.unreadCount > 0)
    .map(row => row.message.id);
}

test('shows the unread marker only in a range that holds the first unread message', () => {
  expect(listMarkedIds(['10', '11', '12'], true)).toEqual(['11']);
  expect(listMarkedIds(['11', '12'], false)).toEqual(['11']);
  expect(listMarkedIds(['49', '50'], true)).toEqual([]);
});
