import type { poll as turkish } from '../tr/poll';

export const poll: typeof turkish = {
  name: 'Poll',
  title: 'Polls',
  voteCount_one: '{{count, number}} vote',
  voteCount_other: '{{count, number}} votes',
  minutesLeft_one: '{{count, number}} minute left',
  minutesLeft_other: '{{count, number}} minutes left',
  hoursLeft_one: '{{count, number}} hour left',
  hoursLeft_other: '{{count, number}} hours left',
  daysLeft_one: '{{count, number}} day left',
  daysLeft_other: '{{count, number}} days left',
  closed: 'Closed',
  winner: 'Winner',
  ownVote: 'Your vote',
  offline: 'The poll will load when you’re back online.',
  loadFailed: 'The poll couldn’t be loaded.',
  startBook: 'Make it the club’s book',
  isCurrentBook: 'The club is reading it',
  event: {
    create: 'Turn into an event',
    created: 'Event created. Members will be notified within a few minutes.',
    exists: 'Event created',
    open: 'Open the event',
  },
  replaceBook: {
    title: 'Change the club’s book now?',
    message:
      'The schedule for {{title}} is still running. It will end, and the book will move to the club’s past books.',
    action: 'Change',
  },
  close: {
    action: 'Close poll',
    title: 'Close this poll?',
    message: 'Voting ends, and the poll can’t be reopened.',
  },
  empty: {
    title: 'No polls yet',
    message: 'Admins can put the next book, a meeting date or anything else to a vote.',
  },
  form: {
    title: 'New poll',
    submit: 'Start the poll',
    question: 'Question',
    kinds: {
      books: 'Books',
      dates: 'Dates',
      texts: 'Free text',
    },
    defaultQuestions: {
      books: 'Which shall we read next?',
      dates: 'When shall we meet?',
    },
    add: {
      books: 'Add a book',
      dates: 'Add a date',
      texts: 'Add an option',
    },
    options: 'Options',
    option: {
      label: 'Option {{number}}',
      date: 'Date of option {{number}}',
      time: 'Time of option {{number}}',
    },
    removeOption: 'Remove option {{number}}',
    hasClosingTime: 'Set a closing time',
    hasClosingTimeHint: 'Without one, the poll stays open until you close it.',
    closesAt: {
      label: 'Closes',
      date: 'Closing date',
      time: 'Closing time',
    },
    channel: 'Post it in',
    created: 'The poll is open, and members were notified.',
  },
  nominations: {
    title: 'Nominations',
    hint: 'What shall we read next?',
    add: 'Nominate a book',
    nominatedBy: 'Nominated by',
    withdraw: 'Remove nomination',
    withdrawTitle: 'Remove this nomination?',
    startPoll: 'Put them to a vote',
    emptyTitle: 'No nominations yet',
    emptyMessage:
      'Nominate a book you’d like to read with the club. Admins put the nominations to a vote.',
  },
};
