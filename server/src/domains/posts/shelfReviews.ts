// Writes to reviews that a change to their author's shelves causes.
import { sql } from 'kysely';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';
import type { ValidatedText } from '../../policy/textValidation';

export const moveReviews = defineQuery(
  (params: Params<{ userId: string; sourceId: string; targetId: string }>) =>
    db
      .updateTable('posts')
      .set({ book_id: params.targetId })
      .where('book_id', '=', params.sourceId)
      .where('author_id', '=', params.userId)
      .where('kind', '=', 'review'),
);

interface ImportedReview {
  userId: string;
  bookId: string;
  idempotencyKey: string;
  text: string;
}

/** Finds the review from an earlier import, even if it was edited or deleted, or one with its text. */
export const findImportedReview = defineOptionalRowQuery(
  ({ userId, bookId, idempotencyKey, text }: Params<ImportedReview>) => sql`
    select id from posts where idempotency_key = ${idempotencyKey} and author_id = ${userId}
    union all
    select id from posts where book_id = ${bookId} and author_id = ${userId} and text = ${text}`,
);

/** Without `date` the review is dated now. The random offset keeps apart the ids of one date. */
export const insertImportedReview = defineOptionalRowQuery(
  (params: Params<ImportedReview & { text: ValidatedText; date: string | null }>) => sql<{
    id: string;
  }>`
    insert into posts (id, published_at, author_id, book_id, idempotency_key, kind, text, is_imported)
    select create_time_ordered_id(greatest(instant, '2000-01-02') - random() * interval '1 hour'), instant,
      ${params.userId}, ${params.bookId}, ${params.idempotencyKey}, 'review', ${params.text}, true
    from least(${params.date}::date + time '09:00', now()) as instant
    on conflict (idempotency_key, author_id) do nothing
    returning id`,
);
