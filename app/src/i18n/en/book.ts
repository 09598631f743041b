import type { book as turkish } from '../tr/book';

export const book: typeof turkish = {
  title: 'Book',
  share: 'Share book',
  translatedBy: 'Translated by',
  pageCount_one: '{{count, number}} page',
  pageCount_other: '{{count, number}} pages',
  isbn: 'ISBN {{isbn}}',
  rating: {
    count_one: '{{count, number}} rating',
    count_other: '{{count, number}} ratings',
    average: 'Average {{average}}, {{ratings}}',
    allEditions: 'All editions {{average}} · {{ratings}}',
    range: 'Ratings of {{minimum}}–{{maximum}}',
    none: 'No ratings yet',
    beFirst: 'Be the first to rate this edition.',
    own: 'My rating',
  },
  blurb: { title: 'Back cover', missing: 'This book has no blurb yet.' },
  editions: {
    title: 'Editions',
    withTranslations: 'Editions and translations',
    current: 'This edition',
    failed: 'Couldn’t load the other editions.',
  },
  reviews: {
    title: 'Reviews',
    write: 'Write a review',
    emptyTitle: 'No reviews yet',
    emptyMessage: 'Leave the first note in this book’s margin.',
    emptyAction: 'Write the first review',
  },
  notFound: {
    title: 'Book not found',
    message: 'The link may be wrong, or this book is no longer in the Library.',
    action: 'Search the Library',
  },
};
