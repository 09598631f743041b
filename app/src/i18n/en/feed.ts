import type { feed as turkish } from '../tr/feed';

export const feed: typeof turkish = {};
