import { postCheckRoutes } from '@derkenar/contract';
import type { AccessRow } from './scenario';

export const rows: AccessRow[] = [
  { route: postCheckRoutes.checkPostText, prepare: async () => ({ body: { text: 'Merhaba' } }) },
];
