import { statisticsRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { deleteGoal, upsertGoal } from './queries';
import { getStatistics } from './service';

export function registerStatisticsRoutes(router: Router, context: ServerContext): void {
  router.handle(statisticsRoutes.getStatistics, ({ viewer, query }) =>
    getStatistics(context, viewer, query.year || undefined),
  );
  router.handle(statisticsRoutes.setGoal, async ({ viewer, params, body }) => {
    await upsertGoal(context.database, {
      userId: viewer.id,
      year: params.year,
      bookCount: body.bookCount,
    });
  });
  router.handle(statisticsRoutes.removeGoal, async ({ viewer, params }) => {
    await deleteGoal(context.database, { userId: viewer.id, year: params.year });
  });
}
