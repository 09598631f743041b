import type { events as turkish } from '../tr/events';

export const events: typeof turkish = {};
