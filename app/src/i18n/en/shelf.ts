import type { shelf as turkish } from '../tr/shelf';

export const shelf: typeof turkish = {};
