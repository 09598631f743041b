/** A signed-in account that has a profile. */
export interface Viewer {
  id: string;
  role: 'reader' | 'moderator';
  status: 'active' | 'suspended';
  followingCount: number;
}

export interface Session {
  id: string;
  accountId: string;
  /** Null before profile setup. */
  viewer: Viewer | null;
}

/** Returns the session of `token`, or throws `unauthorized`. */
export type Authenticate = (token: unknown) => Promise<Session>;
