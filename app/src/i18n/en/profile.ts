import type { profile as turkish } from '../tr/profile';

export const profile: typeof turkish = {};
