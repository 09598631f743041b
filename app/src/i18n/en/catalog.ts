import type { catalog as turkish } from '../tr/catalog';

export const catalog: typeof turkish = {
  roles: {
    author: 'Author',
    translator: 'Translator',
    publisher: 'Publisher',
  },
  books: {
    author: 'Written',
    translator: 'Translated',
    publisher: 'Published',
  },
  manyEditions: '{{limit, number}}+ editions',
  credits: 'Credits',
  translations: 'Compare translations',
  currentTranslation: 'This translation',
  options: 'Book options',
  empty: {
    title: 'No books found',
    message: 'The Library has no books under this name.',
  },
  unlisted: {
    title: 'Unlisted book',
    message:
      'You can shelve it and post about it. It stays out of search until a moderator approves it.',
  },
  rejected: {
    title: 'Not added to the catalogue',
    message: 'It stays on your shelves, but out of search.',
  },
  restricted: 'You can keep it on your shelves, but other readers can’t see it.',
  changeEdition: {
    title: 'Change edition',
    intro: 'Choose the edition you read. Your rating, date, note and reviews move with it.',
    question: 'Move to this edition?',
    confirm: 'Move',
    done: 'Moved to the edition you chose.',
  },
  noEditions: {
    title: 'No other edition',
    books: 'Search for the edition above by title, author or ISBN.',
    editions: 'The Library has only one edition of this book. You can suggest yours.',
  },
  noCandidates: {
    title: 'No other record',
    search: 'Search for the other record above.',
  },
};
