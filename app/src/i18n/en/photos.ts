import type { photos as turkish } from '../tr/photos';

export const photos: typeof turkish = {};
