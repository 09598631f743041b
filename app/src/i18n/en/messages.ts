import type { messages as turkish } from '../tr/messages';

export const messages: typeof turkish = {
  empty: {
    title: 'No messages yet',
    message:
      'Your conversations will appear here. Start by finding readers who love the same books.',
    action: 'Discover readers',
  },
};
