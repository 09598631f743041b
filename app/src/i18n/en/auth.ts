import type { auth as turkish } from '../tr/auth';

export const auth: typeof turkish = {};
