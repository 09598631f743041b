// What an actor may do to an item that they can see.
import type { Membership } from '@derkenar/contract';
import { createFieldError, RequestError } from '../core/errors';
import type { Viewer } from '../core/session';

/** For every write that others can see or that causes a notification. */
export function assertCanPublish(viewer: Viewer): void {
  if (viewer.status === 'suspended') throw new RequestError('account_suspended');
}

export function assertIsAuthor(viewer: Viewer, item: { authorId: string | null }): void {
  if (item.authorId !== viewer.id) throw new RequestError('forbidden');
}

/** The author can delete an item, and so can its club's admins and, for a comment, the post's author. */
export function assertCanDelete(
  viewer: Viewer,
  item: { authorId: string | null; isClubAdmin: boolean; postAuthorId?: string },
): void {
  if (!item.isClubAdmin && item.postAuthorId !== viewer.id) assertIsAuthor(viewer, item);
}

/** For a follow, block, mute or direct conversation. */
export function assertIsOtherUser(viewer: Viewer, userId: string): void {
  if (userId === viewer.id) throw createFieldError('id', { code: 'own_account' });
}

export interface ClubAccess {
  /** Null unless the actor is an active member. */
  role: Membership['role'] | null;
  isArchived: boolean;
}

export function assertClubMember(club: ClubAccess): void {
  if (club.role === null) throw new RequestError('forbidden');
}

export function assertClubAdmin(club: ClubAccess): void {
  if (club.role !== 'admin') throw new RequestError('forbidden');
}

export function assertClubOpen({ isArchived }: Pick<ClubAccess, 'isArchived'>): void {
  if (isArchived) throw new RequestError('club_archived');
}

export function assertCanWriteInClub(viewer: Viewer, club: ClubAccess): void {
  assertCanPublish(viewer);
  assertClubMember(club);
  assertClubOpen(club);
}

export function assertCanManageClub(viewer: Viewer, club: ClubAccess): void {
  assertCanWriteInClub(viewer, club);
  assertClubAdmin(club);
}

export function assertCanJoinClub(
  viewer: Viewer,
  club: ClubAccess,
  membership: Membership | null,
): void {
  assertCanPublish(viewer);
  assertClubOpen(club);
  if (membership?.state === 'removed') throw new RequestError('removed_from_club');
}

export function assertIsModerator(viewer: Viewer): void {
  if (viewer.role !== 'moderator' || viewer.status !== 'active')
    throw new RequestError('forbidden');
}

/** No moderator decides a case about themselves. */
export function assertCanDecideCase(
  moderator: Viewer,
  { authorId }: { authorId: string | null },
): void {
  if (authorId === moderator.id) throw createFieldError('id', { code: 'own_account' });
}

export function assertCanComment(
  viewer: Viewer,
  post: { isArchived: boolean; canComment: boolean },
): void {
  assertCanPublish(viewer);
  assertClubOpen(post);
  if (!post.canComment) throw new RequestError('comments_limited');
}
