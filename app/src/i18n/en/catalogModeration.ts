import type { catalogModeration as turkish } from '../tr/catalogModeration';

export const catalogModeration: typeof turkish = {
  lists: {
    label: 'List',
    suggestions: 'Suggestions',
    missing: 'Most requested',
  },
  kinds: {
    missing_book: 'Missing book',
    edit: 'Edit',
  },
  current: 'Current',
  proposed: 'Proposed',
  noValue: 'Empty',
  acceptCover: 'Use this cover',
  approve: 'Approve',
  reject: 'Reject',
  correct: 'Correct',
  rejectQuestion: 'Reject this suggestion?',
  rejectMessage: 'The reader will be told. This can’t be undone.',
  approved: 'Suggestion approved.',
  rejected: 'Suggestion rejected.',
  correction: {
    title: 'Correct book',
    intro: 'What you save shows in the Library for everyone at once.',
    approve: 'Save and approve',
    saved: 'Book saved.',
  },
  noSuggestions: {
    title: 'No pending suggestions',
    message: 'Books and edits that readers suggest are listed here.',
  },
  noMissing: {
    title: 'No missing books',
    message: 'Unlisted books that readers suggest or import are listed here.',
  },
  readerCount_one: '{{count, number}} reader wants it',
  readerCount_other: '{{count, number}} readers want it',
  addToCatalog: 'Add to catalogue',
  merge: {
    title: 'Merge',
    actions: {
      work: 'Merge into another work',
      edition: 'Merge duplicate edition',
      contributor: 'Merge into another person',
      publisher: 'Merge into another publisher',
    },
    intro: 'Which record should absorb “{{name}}”? Shelves, ratings and reviews are kept.',
    search: 'Search for the record to keep',
    question: 'Merge them?',
    source: 'Absorbed: {{name}}',
    target: 'Kept: {{name}}',
    reversible: 'You can split the editions again later.',
    irreversible: 'This can’t be undone.',
    done: 'Records merged.',
  },
  split: {
    title: 'Split editions',
    intro: 'Choose the editions that are really another work. At least one must stay.',
    submit: 'Make a separate work',
    done: 'The chosen editions are now a separate work.',
  },
};
