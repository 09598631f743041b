import type { meeting as turkish } from '../tr/meeting';

export const meeting: typeof turkish = {};
