// What an actor may do in a conversation that they can see.
import { MAX_REQUEST_MESSAGES, type ConversationDetail } from '@derkenar/contract';
import { RequestError } from '../core/errors';
import type { Viewer } from '../core/session';
import { assertCanPublish } from './authorization';

type Access = Pick<ConversationDetail, 'writeRestriction' | 'isAdmin'> & { clubId: string | null };

/** Members can react in an announcement channel, where they cannot write. */
export function assertCanReact(viewer: Viewer, { writeRestriction }: Access): void {
  assertCanPublish(viewer);
  if (writeRestriction && writeRestriction !== 'announcement') throw new RequestError('forbidden');
}

export function assertCanWrite(viewer: Viewer, { writeRestriction }: Access): void {
  assertCanPublish(viewer);
  if (writeRestriction) throw new RequestError('forbidden');
}

export function assertCanPin(viewer: Viewer, access: Access): void {
  assertCanWrite(viewer, access);
  if (access.clubId && !access.isAdmin) throw new RequestError('forbidden');
}

/** For a message that goes to the other reader's request inbox. */
export function assertFitsRequest({
  sentCount,
  hasPhoto,
}: {
  sentCount: number;
  hasPhoto: boolean;
}): void {
  if (hasPhoto) throw new RequestError('request_photo_refused');
  if (sentCount >= MAX_REQUEST_MESSAGES) throw new RequestError('request_limit_reached');
}
