import type { library as turkish } from '../tr/library';

export const library: typeof turkish = {};
