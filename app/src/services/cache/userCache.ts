import type {
  CurrentUser,
  RouteResponse,
  User,
  UserListItem,
  clubRoutes,
} from '@derkenar/contract';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';
import { mapItems, type PagedData } from './pagedData';

type Suggestions = RouteResponse<typeof clubRoutes.getSuggestions>;

export const userKeys = {
  current: ['users', 'current'] as const,
  suggestions: ['users', 'suggestions'] as const,
  blocked: ['users', 'blocked'] as const,
  muted: ['users', 'muted'] as const,
  /** Every query that holds one `User`. */
  profiles: ['users', 'profile'] as const,
  profile: (userId: string) => ['users', 'profile', 'id', userId] as const,
  profileByHandle: (handle: string) => ['users', 'profile', 'handle', handle] as const,
  isKnownHandle: (handle: string) => ['users', 'isKnownHandle', handle] as const,
  /** Every paged query of `UserListItem`. */
  lists: ['users', 'list'] as const,
  search: (text: string) => ['users', 'list', 'search', text] as const,
  followers: (userId: string) => ['users', 'list', 'followers', userId] as const,
  following: (userId: string) => ['users', 'list', 'following', userId] as const,
  followRequests: ['users', 'list', 'followRequests'] as const,
  postLikes: (postId: string) => ['users', 'list', 'postLikes', postId] as const,
};

/** Maps a reader's profile, whether it was fetched by id or by handle. Undefined evicts it. */
export function updateProfile(
  userId: string,
  mapUser: (user: User) => User | undefined,
): CacheUpdate {
  return defineUpdate<User>(userKeys.profiles, user => (user.id === userId ? mapUser(user) : user));
}

export function updateCurrentUser(
  getFields: (user: CurrentUser) => Partial<CurrentUser>,
): CacheUpdate {
  return defineUpdate<CurrentUser>(userKeys.current, user => ({ ...user, ...getFields(user) }));
}

/** Maps a reader's row in every list and in the suggestions. Null removes it. */
export function updateUserRows(
  userId: string,
  mapUser: (user: UserListItem) => UserListItem | null,
): CacheUpdate[] {
  const mapRow: typeof mapUser = user => (user.id === userId ? mapUser(user) : user);
  return [
    defineUpdate<PagedData<UserListItem>>(userKeys.lists, data => mapItems(data, mapRow)),
    defineUpdate<Suggestions>(userKeys.suggestions, data => ({
      ...data,
      users: data.users.map(mapRow).filter(user => user !== null),
    })),
  ];
}

export function removeUserRow(queryKey: readonly string[], userId: string): CacheUpdate {
  return defineUpdate<PagedData<{ id: string }>>(queryKey, data =>
    mapItems(data, user => (user.id === userId ? null : user)),
  );
}
