import type { composer as turkish } from '../tr/composer';

export const composer: typeof turkish = {};
