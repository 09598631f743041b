import { meetingRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { registerMeetingPage } from './pageRoutes';
import { createMeetingToken, endMeeting, listRemovedParticipants, setRestriction } from './service';
import { serveSignalling } from './signalling';

export async function registerMeetingRoutes(router: Router, context: ServerContext): Promise<void> {
  router.handle(meetingRoutes.createMeetingToken, ({ session, params }) =>
    createMeetingToken(context, session, params.id),
  );
  router.handle(meetingRoutes.endMeeting, ({ viewer, params }) =>
    endMeeting(context, viewer, params.id),
  );
  for (const [route, restriction, value] of [
    [meetingRoutes.muteParticipant, 'isMuted', true],
    [meetingRoutes.allowParticipantMicrophone, 'isMuted', false],
    [meetingRoutes.removeParticipant, 'isRemoved', true],
    [meetingRoutes.readmitParticipant, 'isRemoved', false],
  ] as const) {
    router.handle(route, ({ viewer, params: { id, userId } }) =>
      setRestriction(context, viewer, { eventId: id, userId }, restriction, value),
    );
  }
  router.handle(meetingRoutes.listRemovedParticipants, ({ viewer, params, query }) =>
    listRemovedParticipants(context, viewer, params.id, query.cursor),
  );

  await registerMeetingPage(router.app, context);
  router.app.addHook('preClose', serveSignalling(router.app.server, context));
}
