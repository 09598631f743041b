// What an actor may do to an item that they can see.
import { createFieldError, RequestError } from '../core/errors';
import type { Viewer } from '../core/session';

/** For every write that others can see or that causes a notification. */
export function assertCanPublish(viewer: Viewer): void {
  if (viewer.status === 'suspended') throw new RequestError('account_suspended');
}

export function assertIsAuthor(viewer: Viewer, item: { authorId: string | null }): void {
  if (item.authorId !== viewer.id) throw new RequestError('forbidden');
}

export function assertCanDeleteComment(
  viewer: Viewer,
  comment: { authorId: string; postAuthorId: string },
): void {
  if (comment.postAuthorId !== viewer.id) assertIsAuthor(viewer, comment);
}

/** For a follow, block or mute. */
export function assertIsOtherUser(viewer: Viewer, userId: string): void {
  if (userId === viewer.id) throw createFieldError('id', { code: 'own_account' });
}
