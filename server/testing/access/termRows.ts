import { prohibitedTermRoutes } from '@derkenar/contract';
import type { AccessRow } from './scenario';

const MODERATORS_ONLY = { otherwise: 403, outcomes: { moderator: 'ok' } } as const;

export const rows: AccessRow[] = [
  { route: prohibitedTermRoutes.listTerms, ...MODERATORS_ONLY },
  {
    route: prohibitedTermRoutes.saveTerm,
    prepare: async () => ({ body: { text: 'zırtapoz', level: 'flag' } }),
    ...MODERATORS_ONLY,
  },
  {
    route: prohibitedTermRoutes.removeTerm,
    prepare: async () => ({ query: { text: 'salak' } }),
    ...MODERATORS_ONLY,
  },
  {
    route: prohibitedTermRoutes.checkSentence,
    prepare: async () => ({ body: { text: 'Merhaba' } }),
    ...MODERATORS_ONLY,
  },
];
