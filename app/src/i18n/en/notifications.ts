import type { notifications as turkish } from '../tr/notifications';

export const notifications: typeof turkish = {
  unread: 'New',
  channelName: 'Likes, comments and follows',
  actors: {
    conjunction: 'and',
    others_one: 'and {{count, number}} other',
    others_other: 'and {{count, number}} others',
  },
  actions: {
    like: 'liked your post',
    comment: 'commented on your post',
    reply: 'replied to your comment',
    mention: 'mentioned you',
    follow: 'started following you',
    follow_request: 'asked to follow you',
    follow_approved: 'approved your follow request',
  },
  waitingRequests_one: '{{count, number}} reader is waiting for your approval',
  waitingRequests_other: '{{count, number}} readers are waiting for your approval',
  empty: {
    title: 'All quiet for now',
    message: 'Likes, comments and new followers will appear here.',
  },
  offer: {
    title: 'Don’t miss a reply',
    message: 'Let your phone tell you when something is new.',
    action: 'Allow',
  },
  permission: {
    label: 'Phone notifications',
    granted: 'On',
    requestable: 'Off. Tap to allow them.',
    denied: 'Off. You can turn them on in your phone’s settings.',
    footnote: 'While the app is closed, notifications can come late, or only when you open it.',
  },
  sections: { posts: 'Posts', follows: 'Follows', email: 'Email' },
  types: {
    like: 'Likes',
    comment: 'Comments',
    reply: 'Replies',
    mention: 'Mentions',
    follow: 'New followers',
    follow_request: 'Follow requests',
    follow_approved: 'Approved requests',
  },
  emailSummary: {
    label: 'Email summary',
    footnote:
      'If you have not seen a mention after 30 minutes, we tell you by email. It comes at most twice a day, and never includes what was written.',
  },
};
