import type { clubs as turkish } from '../tr/clubs';

export const clubs: typeof turkish = {
  empty: {
    title: 'No clubs yet',
    message: 'The book clubs you join will appear here. Until then, pick your next book.',
    action: 'Browse books',
  },
};
