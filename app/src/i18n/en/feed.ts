import type { feed as turkish } from '../tr/feed';

export const feed: typeof turkish = {
  tabs: { following: 'Following', explore: 'Explore' },
  searchReaders: 'Search readers',
  offline: 'You’re seeing posts that were loaded earlier.',
  newPosts: 'New posts',
  empty: {
    following: {
      title: 'Your feed is waiting',
      message: 'Posts from the readers you follow and the clubs you join appear here.',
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
    importBooks: 'Bring your reading history',
    importBooksDescription: 'From Goodreads, StoryGraph or your own spreadsheet.',
    createClub: 'Start your own club',
    createClubDescription: 'Read, meet and talk together.',
    invite: 'Invite your friends',
    inviteDescription: 'Send them the link to your profile.',
  },
};
