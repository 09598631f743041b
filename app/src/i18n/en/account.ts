import type { account as turkish } from '../tr/account';

export const account: typeof turkish = {
  sections: { data: 'Your data', legal: 'About Derkenar' },
  status: {
    title: 'Account status',
    emptyTitle: 'All is well',
    emptyMessage: 'Nothing of yours is hidden, and your account has no restrictions.',
    readRules: 'Read the rules',
    underReview: 'Under review',
    underReviewMessage: 'Several readers reported this, so it is hidden until a moderator decides.',
    reportedFor: 'Reported for',
  },
  suspended: {
    title: 'Your account is suspended',
    message: 'You can’t post, comment, send messages or join meetings for now.',
    allowed: 'You can still read and manage your shelves.',
    action: 'Reason and appeal',
  },
  hidden: {
    post: 'This post is hidden',
    comment: 'This comment is hidden',
    user: 'Your profile is hidden',
    club: 'This club is hidden',
    itemMessage: 'Other readers can’t see it.',
    userMessage: 'You don’t appear in search, and only you see your name, bio and photo.',
    clubMessage: 'It doesn’t appear in search, and only its members see its name and description.',
  },
  why: 'Why?',
  appeal: {
    action: 'Appeal',
    label: 'Your appeal',
    placeholder: 'Why do you think this decision is wrong?',
    hint: 'You can appeal each decision once.',
    submit: 'Send appeal',
    sent: 'Your appeal was sent.',
    statuses: {
      pending: 'Appeal under review',
      accepted: 'Appeal accepted',
      rejected: 'Appeal rejected',
    },
  },
  export: {
    label: 'Download my data',
    description: 'Your writing and photos, in one archive',
    pending: 'Preparing your archive…',
  },
  downloadFailed:
    'The file could not be downloaded. Check your connection and free space, and try again.',
  deletion: {
    title: 'Delete account',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirm: 'Delete permanently',
    device: 'Your drafts and unsent changes on this phone are deleted too.',
    done: 'Your account has been deleted.',
  },
  commentPolicy: {
    title: 'Who can comment?',
    options: { everyone: 'Everyone', followed: 'People I follow', closed: 'Nobody' },
    saved: 'Comment setting saved.',
    limits: {
      followed: 'Only people the author follows can comment',
      closed: 'Comments on this post are closed',
    },
  },
};
