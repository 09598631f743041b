import type { people as turkish } from '../tr/people';

export const people: typeof turkish = {};
