import type { bookForm as turkish } from '../tr/bookForm';

export const bookForm: typeof turkish = {
  missing: {
    title: 'Suggest a book',
    action: 'Suggest a missing book',
    prompt: 'Can’t find your book?',
    intro: 'You can shelve it straight away. Once a moderator approves it, everyone can find it.',
    sent: 'Suggestion sent. You can shelve the book now.',
    found: 'This book is already in the Library.',
  },
  edit: {
    title: 'Suggest an edit',
    blurb: 'Suggest a blurb',
    intro: 'Change what is wrong or missing. We’ll tell you when a moderator has reviewed it.',
    sent: 'Thanks, your suggestion is with the moderators.',
  },
  submit: 'Send suggestion',
  fields: {
    title: 'Title',
    subtitle: 'Subtitle',
    authors: 'Author',
    translators: 'Translator',
    publisher: 'Publisher',
    year: 'Year',
    pageCount: 'Pages',
    isbn13: 'ISBN',
    blurb: 'Blurb',
  },
  namesHint: 'Separate several names with commas.',
  cover: {
    label: 'Cover photo',
    hint: 'Photograph the front straight on, in good light.',
    add: 'Add a cover',
    change: 'Change cover',
  },
  similar: {
    title: 'This book may be in the Library',
    message: 'Tap it if it’s the one. If yours is another edition, carry on.',
  },
};
