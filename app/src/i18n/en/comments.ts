import type { comments as turkish } from '../tr/comments';

export const comments: typeof turkish = {};
