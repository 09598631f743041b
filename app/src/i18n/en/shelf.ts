import type { shelf as turkish } from '../tr/shelf';

export const shelf: typeof turkish = {
  title: 'Shelves',
  own: { read: 'Read', reading: 'Reading', want: 'Want to read', not_finished: 'Not finished' },
  other: { read: 'Read', reading: 'Reading', want: 'Wants to read', not_finished: 'Not finished' },
  addBook: 'Add a book',
  search: 'Search this shelf',
  offline: 'Your changes will be saved when you’re back online.',
  options: 'Shelf options',
  moveTo: 'Move to {{shelf}}',
  sort: 'Sort',
  sorts: {
    updatedAt: 'Recently updated',
    dateRead: 'Date read',
    rating: 'Rating',
    title: 'Title',
    author: 'Author',
  },
  dateRead: {
    title: 'Date read',
    question: 'When did you finish it?',
    add: 'Add date',
    today: 'Today',
    pick: 'Another day',
    skip: 'Add without a date',
    clear: 'Remove the date',
  },
  note: {
    title: 'Private note',
    add: 'Add a private note',
    edit: 'Edit private note',
    hint: 'Only you can see this note.',
  },
  privacy: {
    tag: 'Private',
    notice: 'Only you see it on your shelf',
    hide: 'Make private',
    hideDescription: 'Only you will see this book on your shelf.',
    show: 'Make visible',
    showDescription: 'Anyone who can see your shelves will see this book.',
  },
  remove: {
    label: 'Remove from my shelves',
    title: 'Remove from your shelves?',
    message:
      '“{{title}}” will leave your library. Your rating, date read and private note go with it.',
    done: 'Removed from your shelves.',
  },
  empty: {
    title: 'This shelf is still empty',
    read: 'Add the books you’ve finished, and your ratings and dates will gather here.',
    reading: 'What are you reading these days? Find it in the Library and shelve it.',
    not_finished: 'Books that you stop reading are kept here.',
    want: 'Set aside the books that catch your eye, so you remember them later.',
    other: 'Books will appear here when this reader shelves them.',
    action: 'Go to the Library',
  },
  noMatch: {
    title: 'Not on this shelf',
    message: 'Check the spelling, or look on the other shelves.',
  },
};
