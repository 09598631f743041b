import type { post as turkish } from '../tr/post';

export const post: typeof turkish = {};
