import type { chat as turkish } from '../tr/chat';

export const chat: typeof turkish = {};
