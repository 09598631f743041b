import type { clubs as turkish } from '../tr/clubs';

export const clubs: typeof turkish = {};
