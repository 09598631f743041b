import type { drafts as turkish } from '../tr/drafts';

export const drafts: typeof turkish = {
  title: 'Drafts',
  saved: 'Saved to Drafts.',
  saveFailed: 'Couldn’t save the draft to your phone. Try freeing up some space.',
  openHint: 'Opens it to keep writing',
  delete: 'Delete the draft',
  empty: {
    title: 'No drafts',
    message: 'Posts you leave unfinished are saved automatically on this phone.',
    action: 'Write a post',
  },
};
