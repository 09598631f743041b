import { eventRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { listEvents } from './lists';
import { listAttendees, setRsvp } from './rsvps';
import { cancelEvent, createEvent, getEvent, startMeetingNow, updateEvent } from './service';

export function registerEventRoutes(router: Router, context: ServerContext): void {
  router.handle(eventRoutes.createEvent, ({ viewer, params, body }) =>
    createEvent(context, viewer, params.id, body),
  );
  router.handle(eventRoutes.startMeetingNow, ({ viewer, params, body }) =>
    startMeetingNow(context, viewer, params.id, body),
  );
  router.handle(eventRoutes.listClubEvents, ({ viewer, params, query }) =>
    listEvents(context, viewer, params.id, query),
  );
  router.handle(eventRoutes.listJoinedClubEvents, ({ viewer, query }) =>
    listEvents(context, viewer, null, query),
  );
  router.handle(eventRoutes.getEvent, ({ viewer, params }) =>
    getEvent(context.database, viewer, params.id),
  );
  router.handle(eventRoutes.updateEvent, ({ viewer, params, body }) =>
    updateEvent(context, viewer, params.id, body),
  );
  router.handle(eventRoutes.cancelEvent, ({ viewer, params }) =>
    cancelEvent(context, viewer, params.id),
  );
  router.handle(eventRoutes.setRsvp, ({ viewer, params, body }) =>
    setRsvp(context, viewer, params.id, body.answer),
  );
  router.handle(eventRoutes.listAttendees, ({ viewer, params, query }) =>
    listAttendees(context, viewer, params.id, query),
  );
}
