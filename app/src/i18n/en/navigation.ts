import type { navigation as turkish } from '../tr/navigation';

export const navigation: typeof turkish = {
  tabs: { Feed: 'Feed', Library: 'Library', Clubs: 'Clubs', Messages: 'Messages' },
  newPost: 'New post',
  openMenu: 'Open menu',
  menu: {
    title: 'Menu',
    close: 'Close menu',
    myProfile: 'My profile',
    followers_one: 'follower',
    followers_other: 'followers',
    following: 'following',
    myLibrary: 'My library',
    findReaders: 'Find readers',
    notifications: 'Notifications',
    darkTheme: 'Dark theme',
  },
  shareFailed: 'The link could not be shared.',
  crash: {
    title: 'Something unexpected happened',
    message:
      'Derkenar could not open this page. Anything waiting to be sent is still on your phone.',
    restart: 'Restart',
  },
};
