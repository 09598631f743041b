import type { navigation as turkish } from '../tr/navigation';

export const navigation: typeof turkish = {};
