import type { post as turkish } from '../tr/post';

export const post: typeof turkish = {
  outbox: {
    networkError: 'Can’t reach Derkenar. Check your connection and try again.',
    timeout: 'That took too long. Check your connection and try again.',
    unexpectedError: 'Something went wrong. Try again.',
    storageError: 'Couldn’t save to your phone. Free up some space and try again.',
    alreadyPublished: 'This has just been published. You can edit or delete the published one.',
    changeUndone: 'Your change was undone. {{reason}}',
    keptAsDraft: 'Couldn’t publish. What you wrote is kept as a draft. {{reason}}',
  },
};
