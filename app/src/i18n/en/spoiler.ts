import type { spoiler as turkish } from '../tr/spoiler';

export const spoiler: typeof turkish = {
  name: 'Spoiler',
  nameWithPage: 'Spoiler · p. {{page}}',
  toggle: 'Contains spoilers',
  pageLabel: 'Page of the spoiler',
  wholeBook: 'Whole book',
  hint: {
    page: 'Spoiler: hidden until readers reach this page of {{title}}.',
    wholeBook: 'Spoiler: hidden until readers finish {{title}}.',
    noBook: 'Spoiler: hidden until it is tapped.',
  },
  cover: {
    page: 'From page {{page}} on',
    ownPage: 'You’re on page {{page}}',
    untilFinished: 'Opens when you finish the book',
    untilTapped: 'Tap to see it',
    reveal: 'Show',
  },
};
