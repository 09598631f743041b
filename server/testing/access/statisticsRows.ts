import { readingRoutes, shelfRoutes, statisticsRoutes } from '@derkenar/contract';
import type { AccessRow, Scenario } from './scenario';

const params = { year: 2025 };

async function createReading({ owner, bookId }: Scenario) {
  await owner.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'read', dateRead: '2025-01-01' },
  });
  const { items } = await owner.call(readingRoutes.listReadings, { params: { bookId } });
  return { params: { bookId, id: items[0].id }, body: { startedOn: null, finishedOn: null } };
}

export const rows: AccessRow[] = [
  { route: readingRoutes.listReadings, prepare: createReading },
  {
    route: readingRoutes.updateReading,
    prepare: scenario => createReading({ ...scenario, owner: scenario.viewer }),
  },
  { route: readingRoutes.removeReading, prepare: createReading },
  { route: statisticsRoutes.getStatistics },
  { route: statisticsRoutes.setGoal, prepare: async () => ({ params, body: { bookCount: 12 } }) },
  { route: statisticsRoutes.removeGoal, prepare: async () => ({ params }) },
];
