import { clubRoutes, commentRoutes, eventRoutes, postRoutes } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { buildEventInput, createEvent } from '../clubs';
import { createComment, createPost } from '../content';
import { forAdmins, forMembers, type AccessRow, type Scenario } from './scenario';

function prepareClubRequest(body?: object): AccessRow['prepare'] {
  return async ({ getClub }) => ({ params: await getClub(), body });
}

function prepareEventRequest(body?: object): AccessRow['prepare'] {
  return async ({ owner, getClub }) => ({
    params: await createEvent(owner, await getClub()),
    body,
  });
}

async function createInvite({ owner, getClub }: Scenario) {
  const club = await getClub();
  const { id, token } = await owner.call(clubRoutes.createClubInvite, { params: club });
  return { params: { id: club.id, inviteId: id, token } };
}

async function createClubPost({ owner, getClub }: Scenario) {
  const post = await createPost(owner, { clubId: (await getClub()).id, text: randomUUID() });
  return { params: post, marker: post.text };
}

async function createClubComment(scenario: Scenario) {
  return {
    params: await createComment(scenario.owner, (await createClubPost(scenario)).params.id),
  };
}

const eventAdminOnly = forMembers(404, { member: 403, blockedMember: 403, suspendedAdmin: 403 });

export const rows: AccessRow[] = [
  {
    route: clubRoutes.createClub,
    prepare: async () => ({
      body: { name: 'Kulüp', description: '', city: 'Van', joinMode: 'open' },
    }),
    outcomes: { suspended: 403 },
  },
  { route: clubRoutes.listClubs },
  {
    route: clubRoutes.listJoinedClubs,
    prepare: async ({ getClub }) => ({ marker: (await getClub()).id }),
    ...forMembers('filtered', { requested: 'ok' }),
  },
  { route: clubRoutes.getClub, prepare: prepareClubRequest(), ...forMembers('ok') },
  {
    route: clubRoutes.updateClub,
    prepare: prepareClubRequest({ name: 'Yeni ad' }),
    ...forAdmins(),
  },
  {
    route: clubRoutes.joinClub,
    prepare: prepareClubRequest(),
    ...forMembers('ok', { removed: 403 }),
  },
  {
    route: clubRoutes.leaveClub,
    prepare: prepareClubRequest(),
    ...forMembers('ok', { owner: 422 }),
  },
  {
    route: clubRoutes.listClubMembers,
    prepare: async ({ owner, getClub }) => ({ params: await getClub(), marker: owner.id }),
    ...forMembers(403, { blockedMember: 'filtered' }),
  },
  {
    route: clubRoutes.updateClubMember,
    prepare: async ({ owner, getClub }) => ({
      params: { id: (await getClub()).id, userId: owner.id },
      body: { role: 'admin' },
    }),
    ...forAdmins(),
  },
  { route: clubRoutes.createClubInvite, prepare: prepareClubRequest(), ...forAdmins() },
  {
    route: clubRoutes.listClubInvites,
    prepare: createInvite,
    ...forAdmins({ suspendedAdmin: 'ok' }),
  },
  {
    route: clubRoutes.revokeClubInvite,
    prepare: createInvite,
    ...forAdmins({ suspendedAdmin: 'ok' }),
  },
  { route: clubRoutes.getInvitedClub, prepare: createInvite, ...forMembers('ok') },

  {
    route: postRoutes.createPost,
    prepare: async ({ getClub }) => ({
      body: { idempotencyKey: randomUUID(), text: 'Not', clubId: (await getClub()).id },
    }),
    ...forMembers(403, { suspendedAdmin: 403 }),
  },
  {
    route: postRoutes.getPost,
    prepare: createClubPost,
    ...forMembers(404, { blockedMember: 404 }),
  },
  {
    route: postRoutes.getFeed,
    prepare: createClubPost,
    ...forMembers('filtered', { blockedMember: 'filtered' }),
  },
  {
    route: postRoutes.getExploreFeed,
    prepare: createClubPost,
    isClubRow: true,
    otherwise: 'filtered',
  },
  {
    route: postRoutes.listClubPosts,
    prepare: async scenario => ({
      ...(await createClubPost(scenario)),
      params: await scenario.getClub(),
    }),
    ...forMembers(403, { blockedMember: 'filtered' }),
  },
  {
    route: postRoutes.deletePost,
    prepare: async scenario => ({ params: (await createClubPost(scenario)).params }),
    ...forMembers(404, { member: 403, blockedMember: 404 }),
  },
  {
    route: commentRoutes.getComment,
    prepare: createClubComment,
    ...forMembers(404, { blockedMember: 404 }),
  },
  {
    route: commentRoutes.deleteComment,
    prepare: createClubComment,
    ...forMembers(404, { member: 403, blockedMember: 404 }),
  },

  {
    route: eventRoutes.createEvent,
    prepare: prepareClubRequest(buildEventInput(60)),
    ...forAdmins(),
  },
  {
    route: eventRoutes.startMeetingNow,
    prepare: prepareClubRequest({ idempotencyKey: randomUUID(), title: 'Sohbet' }),
    ...forAdmins(),
  },
  {
    route: eventRoutes.listClubEvents,
    async prepare({ owner, getClub }) {
      const { club, place } = await createEvent(owner, await getClub(), 60, {
        place: 'Moda Sahnesi',
      });
      return { params: club, marker: place };
    },
    ...forMembers('filtered'),
  },
  {
    route: eventRoutes.listJoinedClubEvents,
    prepare: async ({ owner, getClub }) => ({
      marker: (await createEvent(owner, await getClub())).id,
    }),
    ...forMembers('filtered'),
  },
  { route: eventRoutes.getEvent, prepare: prepareEventRequest(), ...forMembers(404) },
  { route: eventRoutes.listAttendees, prepare: prepareEventRequest(), ...forMembers(404) },
  {
    route: eventRoutes.setRsvp,
    prepare: prepareEventRequest({ answer: 'going' }),
    ...forMembers(404, { suspendedAdmin: 403 }),
  },
  {
    route: eventRoutes.updateEvent,
    prepare: prepareEventRequest(buildEventInput(60)),
    ...eventAdminOnly,
  },
  { route: eventRoutes.cancelEvent, prepare: prepareEventRequest(), ...eventAdminOnly },
];
