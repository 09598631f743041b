export const notificationKeys = {
  list: ['notifications', 'list'] as const,
  unreadCount: ['notifications', 'unreadCount'] as const,
  settings: ['notifications', 'settings'] as const,
  permission: ['notifications', 'permission'] as const,
};
