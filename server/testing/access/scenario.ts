import {
  clubRoutes,
  relationshipRoutes,
  type ClientEventDefinition,
  type MemberChange,
  type RouteDefinition,
} from '@derkenar/contract';
import type { ApiClient } from '../apiClient';
import { changeMember, type createClub } from '../clubs';
import { blockUser, followUser, setPrivate } from '../content';
import type { TestReader, TestServer } from '../testServer';

export interface Scenario {
  server: TestServer;
  /** The reader whose items the request names. */
  owner: TestReader;
  /** The reader who sends the request. For the kind `owner`, the same reader. */
  viewer: TestReader;
  bookId: string;
  /** The owner's approval club, created at the first call. */
  getClub(this: void): ReturnType<typeof createClub>;
}

/** A kind's set-up. It runs after a row has built its items, and can replace the client. */
type ViewerSetUp = (scenario: Scenario) => Promise<ApiClient | void>;

async function suspendViewer({ server, viewer }: Scenario) {
  await server.runSql(`UPDATE users SET status = 'suspended' WHERE id = $1`, [viewer.id]);
}

async function requestMembership({ owner, viewer, getClub }: Scenario, decision?: MemberChange) {
  const club = await getClub();
  await viewer.call(clubRoutes.joinClub, { params: club });
  if (decision) await changeMember(owner, club, viewer, decision);
}

const COMMON_VIEWER_KINDS = {
  signedOut: async ({ server }) => server.signedOut,
  noProfile: ({ server }) => server.signIn(),
  owner: async () => {},
  stranger: async () => {},
  async moderator({ server, viewer }) {
    await server.runSql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [viewer.id]);
  },
} satisfies Record<string, ViewerSetUp>;

export const CLUB_VIEWER_KINDS = {
  ...COMMON_VIEWER_KINDS,
  requested: scenario => requestMembership(scenario),
  member: scenario => requestMembership(scenario, { state: 'active' }),
  admin: scenario => requestMembership(scenario, { state: 'active', role: 'admin' }),
  async removed(scenario) {
    await requestMembership(scenario, { state: 'active' });
    await requestMembership(scenario, { state: 'removed' });
  },
  async blockedMember(scenario) {
    await requestMembership(scenario, { state: 'active' });
    await blockUser(scenario.owner, scenario.viewer);
  },
  async suspendedAdmin(scenario) {
    await requestMembership(scenario, { state: 'active', role: 'admin' });
    await suspendViewer(scenario);
  },
} satisfies Record<string, ViewerSetUp>;

export const VIEWER_KINDS = {
  ...COMMON_VIEWER_KINDS,
  blocksOwner: ({ owner, viewer }) => blockUser(viewer, owner),
  blockedByOwner: ({ owner, viewer }) => blockUser(owner, viewer),
  async strangerToPrivateOwner({ owner }) {
    await setPrivate(owner);
  },
  async requesterOfPrivateOwner({ owner, viewer }) {
    await setPrivate(owner);
    await followUser(viewer, owner);
  },
  async followerOfPrivateOwner({ owner, viewer }) {
    await setPrivate(owner);
    await followUser(viewer, owner);
    await owner.call(relationshipRoutes.approveFollower, { params: { id: viewer.id } });
  },
  suspended: suspendViewer,
} satisfies Record<string, ViewerSetUp>;

type ViewerKind = keyof typeof VIEWER_KINDS | keyof typeof CLUB_VIEWER_KINDS;

/** A refusal's status; `ok` for success; `filtered` for success without the row's `marker`. */
export type Outcome = number | 'ok' | 'filtered';
export type Outcomes = Partial<Record<ViewerKind, Outcome>>;

export interface AccessRow {
  /** For a socket event, `body` is the payload and an outcome is the status of the error code. */
  route: RouteDefinition | ClientEventDefinition;
  /** Crosses the row with `CLUB_VIEWER_KINDS` in place of `VIEWER_KINDS`. */
  isClubRow?: boolean;
  /** Builds the items and the request. A response that is `ok` must contain `marker`. */
  prepare?(scenario: Scenario): Promise<Parameters<ApiClient['send']>[1] & { marker?: string }>;
  /** The outcome of signed-in readers that `outcomes` omits. The default is `ok`. */
  otherwise?: Outcome;
  /** Unless listed, `signedOut` is 401 and `noProfile` 403. */
  outcomes?: Outcomes;
}

export const PUBLIC: Outcomes = { signedOut: 'ok', noProfile: 'ok' };

export function whenBlocked(outcome: Outcome): Outcomes {
  return { blocksOwner: outcome, blockedByOwner: outcome };
}

/** For the viewers who may not see the owner's public-audience content. */
export function whenContentHidden(outcome: Outcome): Outcomes {
  return {
    ...whenBlocked(outcome),
    strangerToPrivateOwner: outcome,
    requesterOfPrivateOwner: outcome,
  };
}

/** A club row that succeeds for active members, apart from `exceptions`. */
export function forMembers(
  outsiderOutcome: Outcome,
  exceptions: Outcomes = {},
): Partial<AccessRow> {
  return {
    isClubRow: true,
    otherwise: outsiderOutcome,
    outcomes: {
      owner: 'ok',
      admin: 'ok',
      member: 'ok',
      blockedMember: 'ok',
      suspendedAdmin: 'ok',
      ...exceptions,
    },
  };
}

export function forAdmins(exceptions: Outcomes = {}): Partial<AccessRow> {
  return { isClubRow: true, otherwise: 403, outcomes: { owner: 'ok', admin: 'ok', ...exceptions } };
}
