export const userKeys = {
  all: ['users'] as const,
  current: ['users', 'current'] as const,
  suggestions: ['users', 'suggestions'] as const,
  blocked: ['users', 'blocked'] as const,
  muted: ['users', 'muted'] as const,
  /** Every query that holds one `User`. */
  profiles: ['users', 'profile'] as const,
  profile: (userId: string) => ['users', 'profile', 'id', userId] as const,
  profileByHandle: (handle: string) => ['users', 'profile', 'handle', handle] as const,
  /** Every paged query of `UserListItem`. */
  lists: ['users', 'list'] as const,
  search: (text: string) => ['users', 'list', 'search', text] as const,
  followers: (userId: string) => ['users', 'list', 'followers', userId] as const,
  following: (userId: string) => ['users', 'list', 'following', userId] as const,
  followRequests: ['users', 'list', 'followRequests'] as const,
  postLikes: (postId: string) => ['users', 'list', 'postLikes', postId] as const,
};
