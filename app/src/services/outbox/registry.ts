import type { z } from 'zod';
import type { Entry, Operation } from './operation';
import { createComment } from './operations/createComment';
import { createPost } from './operations/createPost';
import { sendMessage } from './operations/sendMessage';
import { setLike } from './operations/setLike';
import { setRating } from './operations/setRating';
import { setSaved } from './operations/setSaved';
import { setShelf } from './operations/setShelf';

/** The keys are stored with each entry, so they cannot be renamed. */
const OPERATIONS = {
  createComment,
  createPost,
  sendMessage,
  setLike,
  setRating,
  setSaved,
  setShelf,
};

export type OperationKind = keyof typeof OPERATIONS;
export type PayloadOf<Kind extends OperationKind> = z.output<
  (typeof OPERATIONS)[Kind]['payloadSchema']
>;
export type OutboxEntry = Entry<unknown> & { kind: OperationKind };
export type EntryOf<Kind extends OperationKind> = Entry<PayloadOf<Kind>> & { kind: Kind };

export const OPERATION_KINDS = Object.keys(OPERATIONS) as OperationKind[];

export function isEntryOf<Kind extends OperationKind>(
  entry: OutboxEntry,
  kind: Kind,
): entry is EntryOf<Kind> {
  return entry.kind === kind;
}

/** The cast is sound because every payload is parsed by the schema of its entry's kind. */
export function getOperation(kind: OperationKind): Operation<unknown, unknown> {
  return OPERATIONS[kind] as unknown as Operation<unknown, unknown>;
}
