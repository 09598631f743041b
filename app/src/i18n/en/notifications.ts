import type { notifications as turkish } from '../tr/notifications';

export const notifications: typeof turkish = {};
