import { getPathFromState, getStateFromPath } from '@react-navigation/native';

const LINK_CONFIG = {
  screens: {
    PostDetail: 'posts/:postId',
    BookDetail: 'books/:bookId',
    Profile: 'users/:handle',
    ClubHome: 'clubs/:clubId',
    ClubInvite: 'invites/:token',
    Event: 'events/:eventId',
  },
};

// The system delivers only the links that app.config.ts claims, so the host needs no check.
const LINK_PATTERN = /^(?:derkenar:\/\/\/?|[^?#]*\/open\/)([\w/-]+)(?:[?#]|$)/;

/** A screen that a link can open. */
export type LinkTarget =
  | { name: 'PostDetail'; params: { postId: string } }
  | { name: 'BookDetail'; params: { bookId: string } }
  | { name: 'Profile'; params: { handle: string } }
  | { name: 'ClubHome'; params: { clubId: string } }
  | { name: 'ClubInvite'; params: { token: string } }
  | { name: 'Event'; params: { eventId: string } };

/** Returns the screen of a `derkenar://…` or `<PUBLIC_URL>/open/…` link, or null for any other. */
export function parseDeepLink(url: string): LinkTarget | null {
  const path = LINK_PATTERN.exec(url)?.[1];
  const route = path && getStateFromPath(path, LINK_CONFIG)?.routes[0];
  return route ? ({ name: route.name, params: route.params } as LinkTarget) : null;
}

export function buildShareUrl(apiUrl: string, target: LinkTarget): string {
  return `${apiUrl}/open${getPathFromState({ routes: [target] }, LINK_CONFIG)}`;
}
