import type { book as turkish } from '../tr/book';

export const book: typeof turkish = {};
