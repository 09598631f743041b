import { relationshipRoutes, type RouteDefinition } from '@derkenar/contract';
import type { ApiClient } from '../apiClient';
import { blockUser, followUser, setPrivate } from '../content';
import type { TestReader, TestServer } from '../testServer';

export interface Scenario {
  server: TestServer;
  /** The reader whose items the request names. */
  owner: TestReader;
  /** The reader who sends the request. For the kind `owner`, the same reader. */
  viewer: TestReader;
  bookId: string;
}

/** Each kind's set-up. It runs after a row has built its items, and can replace the client. */
export const VIEWER_KINDS = {
  signedOut: async ({ server }) => server.signedOut,
  noProfile: ({ server }) => server.signIn(),
  owner: async () => {},
  stranger: async () => {},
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
  async suspended({ server, viewer }) {
    await server.runSql(`UPDATE users SET status = 'suspended' WHERE id = $1`, [viewer.id]);
  },
  async moderator({ server, viewer }) {
    await server.runSql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [viewer.id]);
  },
} satisfies Record<string, (scenario: Scenario) => Promise<ApiClient | void>>;

export type ViewerKind = keyof typeof VIEWER_KINDS;

/** A refusal's status; `ok` for success; `filtered` for success without the row's `marker`. */
export type Outcome = number | 'ok' | 'filtered';
export type Outcomes = Partial<Record<ViewerKind, Outcome>>;

export interface AccessRow {
  route: RouteDefinition;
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
