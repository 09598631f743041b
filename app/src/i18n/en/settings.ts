import type { settings as turkish } from '../tr/settings';

export const settings: typeof turkish = {};
