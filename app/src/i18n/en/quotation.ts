import type { quotation as turkish } from '../tr/quotation';

export const quotation: typeof turkish = {
  name: 'Quote',
  listTitle: 'Quotes',
  composerTitle: 'New quote',
  add: 'Add a quote',
  remove: 'Make it a plain post',
  textLabel: 'Quote text',
  placeholder: 'The lines you underlined…',
  notePlaceholder: 'Add a note in the margin, if you like.',
  page: 'p.\u00a0{{page}}',
  pageLabel: 'Page',
  pageInputLabel: 'Page of the quote',
  pageOutOfRange: 'The page can be {{lastPage, number}} at most.',
  empty: {
    title: 'No quotes yet',
    message: 'Be the first to share the lines you underlined in this book.',
  },
};
