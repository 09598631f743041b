import type { profile as turkish } from '../tr/profile';

export const profile: typeof turkish = {
  title: 'Profile',
  share: 'Share profile',
  options: 'Profile options',
  followsYou: 'Follows you',
  muted: 'Muted',
  request: 'Wants to follow you',
  blocked: '{{name}} is blocked.',
  tabs: { review: 'Reviews', text: 'Posts', quotation: 'Quotes' },
  empty: {
    review: {
      title: 'No reviews yet',
      own: 'Rate a book you’ve read and say what you thought.',
      other: 'When this reader reviews a book, it will appear here.',
      action: 'Write a review',
    },
    text: {
      title: 'No posts yet',
      own: 'Share a line that stayed with you, or a photo.',
      other: 'When this reader posts something, it will appear here.',
      action: 'Write a post',
    },
    quotation: {
      title: 'No quotes yet',
      own: 'Collect the lines you underline here.',
      other: 'When this reader shares a quote, it will appear here.',
      action: 'Add a quote',
    },
  },
  locked: {
    title: 'This account is private',
    message: 'Ask to follow to see their shelves, reviews and posts.',
    requested: 'You’ll see their shelves, reviews and posts once they approve your request.',
  },
  notFound: {
    title: 'This profile isn’t available',
    message: 'The handle may have changed, or the account may be closed.',
  },
};
