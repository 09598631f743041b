import { RequestError } from './errors';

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

/** The reader who opened a socket. Their session may have ended since, so `token` must be checked. */
export interface UnverifiedViewer {
  id: string;
  token: unknown;
}

export function requireViewer({ viewer }: Session): Viewer {
  if (!viewer) throw new RequestError('profile_required');
  return viewer;
}
