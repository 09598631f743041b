import { statisticsRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { getStatistics, removeGoal, setGoal } from './service';

export function registerStatisticsRoutes(router: Router, context: ServerContext): void {
  router.handle(statisticsRoutes.getStatistics, ({ viewer, query }) =>
    getStatistics(context, viewer, query.year || undefined),
  );
  router.handle(statisticsRoutes.setGoal, ({ viewer, params, body }) =>
    setGoal(context, viewer, params.year, body.bookCount),
  );
  router.handle(statisticsRoutes.removeGoal, ({ viewer, params }) =>
    removeGoal(context, viewer, params.year),
  );
}
