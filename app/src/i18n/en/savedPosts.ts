import type { savedPosts as turkish } from '../tr/savedPosts';

export const savedPosts: typeof turkish = {
  title: 'Saved',
  add: 'Save the post',
  remove: 'Remove from Saved',
  added: 'Added to Saved.',
  removed: 'Removed from Saved.',
  empty: {
    title: 'Nothing saved yet',
    message: 'Tap the bookmark on a post you want to come back to. Only you see what you save.',
    action: 'Browse the feed',
  },
};
