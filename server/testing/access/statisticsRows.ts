import { statisticsRoutes } from '@derkenar/contract';
import type { AccessRow } from './scenario';

const params = { year: 2025 };

export const rows: AccessRow[] = [
  { route: statisticsRoutes.getStatistics },
  { route: statisticsRoutes.setGoal, prepare: async () => ({ params, body: { bookCount: 12 } }) },
  { route: statisticsRoutes.removeGoal, prepare: async () => ({ params }) },
];
