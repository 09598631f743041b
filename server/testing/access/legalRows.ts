import { legalRoutes } from '@derkenar/contract';
import { PUBLIC, type AccessRow } from './scenario';

export const rows: AccessRow[] = [
  {
    route: legalRoutes.getLegalDocument,
    prepare: async () => ({ params: { name: 'privacy' } }),
    outcomes: PUBLIC,
  },
];
