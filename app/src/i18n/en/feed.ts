import type { feed as turkish } from '../tr/feed';

export const feed: typeof turkish = {
  tabs: { following: 'Following', explore: 'Explore' },
  searchReaders: 'Search readers',
  offline: 'You’re seeing the posts loaded last.',
  newPosts: 'New posts',
  empty: {
    following: {
      title: 'Your feed is waiting',
      message: 'Follow a few readers to see their posts and reviews here.',
    },
    explore: {
      title: 'No one has written yet',
      message: 'Public posts appear here. Leave the first note.',
    },
  },
  suggestions: 'Suggested readers',
  nextSteps: {
    title: 'Start here',
    findBook: 'Find a book',
    findBookDescription: 'Shelve it, rate it and read its reviews.',
    writePost: 'Write a post',
    writePostDescription: 'Tell others what you’re reading.',
  },
};
