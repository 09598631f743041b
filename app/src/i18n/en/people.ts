import type { people as turkish } from '../tr/people';

export const people: typeof turkish = {
  followers: {
    title: 'Followers',
    emptyTitle: 'No followers yet',
    emptyMessage: 'Followers will appear here.',
  },
  following: {
    title: 'Following',
    emptyTitle: 'Not following anyone yet',
    emptyMessage: 'Followed readers will appear here.',
  },
  removeFollower: {
    label: 'Remove from my followers',
    action: 'Remove',
    title: 'Remove this follower?',
    message: '{{name}} will no longer follow you. They won’t be told.',
  },
  requests: {
    title: 'Follow requests',
    approve: 'Approve',
    decline: 'Decline',
    emptyTitle: 'No pending requests',
    emptyMessage: 'While your account is private, readers who ask to follow you wait here.',
  },
  search: {
    label: 'Search readers',
    placeholder: 'Name or handle',
    suggestions: 'Readers to follow',
    promptTitle: 'Who are you looking for?',
    promptMessage: 'Find readers you know by their name or handle.',
    emptyTitle: 'No readers found',
    emptyMessage: 'Check the spelling, or try their handle.',
  },
  privacy: {
    privateAccount: 'Private account',
    description:
      'Only your followers see your posts, reviews and shelves, and you approve new ones.',
    footnote:
      'Your name, photo, city and bio stay visible to everyone. Going public approves any pending follow requests.',
    confirmTitle: 'Make your account public?',
    confirmMessage:
      'Every reader will be able to see your posts, reviews and shelves. All pending follow requests will be approved.',
    confirmLabel: 'Make public',
  },
  blocked: {
    description:
      'You and the readers you block can’t see each other. Unblocking doesn’t restore follows.',
    action: 'Unblock',
    confirmTitle: 'Unblock this reader?',
    confirmMessage: '{{name}} will be able to find your profile again.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'You can block a reader from the menu on their profile or post.',
  },
  muted: {
    title: 'Muted readers',
    description: 'These readers stay out of your feed and notifications. They aren’t told.',
    action: 'Unmute',
    emptyTitle: 'You haven’t muted anyone',
    emptyMessage: 'You can mute a reader from the menu on their profile or post.',
  },
};
