import { clubRoutes, meetingRoutes } from '@derkenar/contract';
import { changeMember, createEvent } from '../clubs';
import { forMembers, type AccessRow, type Scenario } from './scenario';

async function prepareMeetingRequest({ owner, getClub }: Scenario) {
  return { params: await createEvent(owner, await getClub(), 5) };
}

async function prepareParticipantRequest(scenario: Scenario) {
  const club = await scenario.getClub();
  const participant = await scenario.server.createReader();
  await participant.call(clubRoutes.joinClub, { params: club });
  await changeMember(scenario.owner, club, participant, { state: 'active' });
  return {
    params: { id: (await prepareMeetingRequest(scenario)).params.id, userId: participant.id },
  };
}

const NON_ADMINS = { member: 403, blockedMember: 403 };

export const rows: AccessRow[] = [
  {
    route: meetingRoutes.createMeetingToken,
    prepare: prepareMeetingRequest,
    ...forMembers(404, { suspendedAdmin: 403 }),
  },
  {
    route: meetingRoutes.endMeeting,
    prepare: prepareMeetingRequest,
    ...forMembers(404, { ...NON_ADMINS, suspendedAdmin: 403 }),
  },
  ...[
    meetingRoutes.muteParticipant,
    meetingRoutes.allowParticipantMicrophone,
    meetingRoutes.removeParticipant,
    meetingRoutes.readmitParticipant,
  ].map(route => ({
    route,
    prepare: prepareParticipantRequest,
    ...forMembers(404, { ...NON_ADMINS, suspendedAdmin: 403 }),
  })),
  {
    route: meetingRoutes.listRemovedParticipants,
    prepare: prepareMeetingRequest,
    ...forMembers(404, NON_ADMINS),
  },
];
