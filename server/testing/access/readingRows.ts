import {
  clubReadingRoutes,
  clubRoutes,
  pollRoutes,
  postRoutes,
  spoilerRoutes,
} from '@derkenar/contract';
import { createPost } from '../content';
import {
  forAdmins,
  forMembers,
  whenContentHidden,
  type AccessRow,
  type Scenario,
} from './scenario';

const POLL = {
  question: 'Hangisi?',
  options: [{ text: 'Bu' }, { startsAt: '2099-01-01T17:00:00Z' }],
};

function prepareClubRequest(body?: object) {
  return async ({ owner, getClub, bookId }: Scenario) => {
    const params = { id: (await getClub()).id, bookId };
    await owner.call(clubRoutes.updateClub, { params, body: { currentBookId: bookId } });
    await owner.call(pollRoutes.nominateBook, { params });
    return { params, body };
  };
}

async function createPoll({ owner, getClub }: Scenario) {
  return {
    params: await owner.call(pollRoutes.createPoll, { params: await getClub(), body: POLL }),
  };
}

async function createSavedQuotation({ owner, viewer, bookId }: Scenario) {
  const post = await createPost(owner, { bookId, quotation: { text: 'Bir satır' } });
  await viewer.call(postRoutes.savePost, { params: post });
  return { params: { id: bookId }, marker: post.id };
}

const preparePostRequest = async ({ owner }: Scenario) => ({ params: await createPost(owner) });
const refusesMembers = { member: 403, blockedMember: 403, suspendedAdmin: 403 };

export const rows: AccessRow[] = [
  { route: pollRoutes.createPoll, prepare: prepareClubRequest(POLL), ...forAdmins() },
  { route: pollRoutes.listPolls, prepare: prepareClubRequest(), ...forMembers(403) },
  { route: pollRoutes.getPoll, prepare: createPoll, ...forMembers(404) },
  {
    route: pollRoutes.castVote,
    async prepare(scenario) {
      const { params } = await createPoll(scenario);
      return { params, body: { optionId: params.options[0].id } };
    },
    ...forMembers(404, { suspendedAdmin: 403 }),
  },
  { route: pollRoutes.closePoll, prepare: createPoll, ...forMembers(404, refusesMembers) },
  {
    route: pollRoutes.createPollEvent,
    async prepare(scenario) {
      const { params } = await createPoll(scenario);
      return { params, body: { optionId: params.options[1].id } };
    },
    ...forMembers(404, refusesMembers),
  },
  {
    route: pollRoutes.listNominations,
    prepare: async scenario => ({
      ...(await prepareClubRequest()(scenario)),
      marker: scenario.owner.id,
    }),
    ...forMembers(403, { blockedMember: 'filtered' }),
  },
  {
    route: pollRoutes.nominateBook,
    prepare: prepareClubRequest(),
    ...forMembers(403, { suspendedAdmin: 403 }),
  },
  {
    route: pollRoutes.withdrawNomination,
    prepare: prepareClubRequest(),
    ...forAdmins({ blockedMember: 'ok' }),
  },
  { route: clubReadingRoutes.getClubReading, prepare: prepareClubRequest(), ...forMembers(403) },
  { route: clubReadingRoutes.listPastClubBooks, prepare: prepareClubRequest(), ...forMembers(403) },
  {
    route: clubReadingRoutes.setProgressSharing,
    prepare: prepareClubRequest({ sharesProgress: false }),
    ...forMembers(403),
  },
  {
    route: clubReadingRoutes.saveSchedule,
    prepare: prepareClubRequest({ sections: [] }),
    ...forAdmins(),
  },
  {
    route: clubReadingRoutes.removePastClubBook,
    prepare: async ({ getClub }) => ({ params: { id: (await getClub()).id, entryId: '1' } }),
    ...forAdmins(),
  },
  { route: spoilerRoutes.getWorkProgress, prepare: async () => ({ params: { id: '1' } }) },
  {
    route: postRoutes.listBookQuotations,
    prepare: createSavedQuotation,
    outcomes: whenContentHidden('filtered'),
  },
  {
    route: postRoutes.listSavedPosts,
    prepare: createSavedQuotation,
    outcomes: whenContentHidden('filtered'),
  },
  { route: postRoutes.savePost, prepare: preparePostRequest, outcomes: whenContentHidden(404) },
  { route: postRoutes.unsavePost, prepare: preparePostRequest },
];
