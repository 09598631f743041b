import type { library as turkish } from '../tr/library';

export const library: typeof turkish = {
  searchLabel: 'Search books',
  searchPlaceholder: 'Title, author, ISBN',
  resultCount_one: '{{count, number}} result for “{{query}}”',
  resultCount_other: '{{count, number}} results for “{{query}}”',
  results: 'Results for “{{query}}”',
  editionCount_one: '{{count, number}} edition',
  editionCount_other: '{{count, number}} editions',
  offline: 'Search will work when you’re back online.',
  recent: { title: 'Recent searches', clear: 'Clear', clearLabel: 'Clear recent searches' },
  rows: {
    popular: 'Widely read',
    clubs: 'Read in clubs',
    followed_readers: 'From readers you follow',
    top_rated: 'Highest rated',
  },
  empty: {
    title: 'The shelves are still empty',
    message: 'If your book isn’t here, suggest it. You can shelve and rate it straight away.',
  },
  noMatch: {
    title: 'No books found',
    message: 'Check the spelling, or try the author’s name or the ISBN.',
  },
  malformedIsbn: {
    title: 'That’s not an ISBN',
    message: 'Check the digits. An ISBN has 13, starting with 978 or 979; older books have 10.',
  },
  absentIsbn: {
    title: 'This ISBN isn’t in the Library',
    message:
      'The number is valid, but this edition hasn’t been added yet. Search by title for another.',
  },
};
