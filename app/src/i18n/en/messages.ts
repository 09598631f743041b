import type { messages as turkish } from '../tr/messages';

export const messages: typeof turkish = {
  newMessage: 'New message',
  messageReader: 'Message',
  inbox: { primary: 'Chats', requests: 'Requests' },
  requestsNotice:
    'Messages from readers you don’t follow wait here. They won’t see that you’ve read them until you accept.',
  search: 'Search chats',
  noResults: {
    title: 'No chats found',
    message: 'Type the name or handle of the reader you chatted with.',
  },
  noRequests: {
    title: 'No message requests',
    message: 'When a reader you don’t follow writes to you, the message waits here.',
  },
  readReceipts: {
    label: 'Read receipts',
    description: 'In one-to-one chats, the other reader sees when you’ve read their message.',
  },
  alert: {
    channelName: 'Messages',
    body_one: '{{count, number}} new message',
    body_other: '{{count, number}} new messages',
  },
  empty: {
    title: 'No messages yet',
    message: 'Your conversations will appear here. Write to a reader who loves the same books.',
    action: 'Start a chat',
  },
};
