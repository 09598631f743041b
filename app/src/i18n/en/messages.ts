import type { messages as turkish } from '../tr/messages';

export const messages: typeof turkish = {};
