// Conditions on a row of `polls`.
import { sql } from 'kysely';

/** The idempotency key of a poll's message. It derives from the poll's id, so an index finds the message. */
export const pollMessageKey = sql<string>`lpad(to_hex(polls.id), 32, '0')::uuid`;

/** A poll is deleted and hidden with its message. A purge of its author empties its question. */
export const isPollPublished = sql<boolean>`(polls.question <> '' and coalesce((
  select status = 'visible' from messages where sender_id = polls.created_by and idempotency_key = ${pollMessageKey}
), true))`;
