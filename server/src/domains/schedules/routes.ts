import { clubReadingRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import {
  getClubReading,
  listPastClubBooks,
  removePastClubBook,
  saveSchedule,
  setProgressSharing,
} from './service';

export function registerScheduleRoutes(router: Router, context: ServerContext): void {
  router.handle(clubReadingRoutes.getClubReading, ({ viewer, params }) =>
    getClubReading(context, viewer, params.id),
  );
  router.handle(clubReadingRoutes.saveSchedule, ({ viewer, params, body }) =>
    saveSchedule(context, viewer, params.id, body),
  );
  router.handle(clubReadingRoutes.setProgressSharing, ({ viewer, params, body }) =>
    setProgressSharing(context, viewer, params.id, body.sharesProgress),
  );
  router.handle(clubReadingRoutes.listPastClubBooks, ({ viewer, params, query }) =>
    listPastClubBooks(context, viewer, params.id, query.cursor),
  );
  router.handle(clubReadingRoutes.removePastClubBook, ({ viewer, params }) =>
    removePastClubBook(context, viewer, params.id, params.entryId),
  );
}
