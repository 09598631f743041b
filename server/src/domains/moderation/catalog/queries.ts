import type { BookSuggestion, MissingBook } from '@derkenar/contract';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
} from '../../../core/query';
import { getAuthorFields } from '../../../policy/userSummary';
import { getEditableFields } from '../../books/fields';
import { getAttachedPhotos } from '../../media/fields';

const { author, authorId } = getAuthorFields('users');

const suggestions = db
  .selectFrom('book_suggestions as suggestion')
  .innerJoin('users', 'users.id', 'suggestion.user_id')
  .select(
    selectFields<BookSuggestion>({
      id: sql`suggestion.id`,
      kind: sql`suggestion.kind`,
      status: sql`suggestion.status`,
      userId: authorId,
      user: author,
      bookId: sql`suggestion.book_id`,
      book: sql`(select ${jsonBuildObject(getEditableFields('books'))} from books where books.id = suggestion.book_id)`,
      fields: sql`suggestion.fields`,
      cover: sql`${getAttachedPhotos('book_suggestion', sql`suggestion.id`)} -> 0`,
      createdAt: sql`suggestion.created_at`,
    }),
  );

interface SuggestionKey {
  userId: string;
  idempotencyKey: string;
}

export const findSuggestion = defineOptionalRowQuery(({ id }: Params<{ id: string }>) =>
  suggestions.where('suggestion.id', '=', id),
);

export const findOwnSuggestion = defineOptionalRowQuery(
  ({ userId, idempotencyKey }: Params<SuggestionKey>) =>
    suggestions.where('user_id', '=', userId).where('idempotency_key', '=', idempotencyKey),
);

export const selectPendingSuggestions = defineQuery(({ afterId }: Params<{ afterId: string }>) =>
  suggestions
    .where('suggestion.status', '=', 'pending')
    .where('suggestion.id', '>', afterId)
    .orderBy('suggestion.id')
    .limit(PAGE_QUERY_LIMIT),
);

export const countPendingSuggestions = defineRowQuery(() =>
  db
    .selectFrom('book_suggestions')
    .select(sql<number>`count(*)::int`.as('pendingCount'))
    .where('status', '=', 'pending'),
);

/** `fields` is JSON whose every text a `TextValidator` has accepted. */
export const insertSuggestion = defineRowQuery(
  (
    params: Params<
      SuggestionKey & Pick<BookSuggestion, 'bookId' | 'kind' | 'status'> & { fields: string }
    >,
  ) =>
    db
      .insertInto('book_suggestions')
      .values({
        user_id: params.userId,
        idempotency_key: params.idempotencyKey,
        book_id: params.bookId,
        kind: params.kind,
        status: params.status,
        fields: params.fields,
      })
      .returning('id'),
);

const pendingSuggestions = db
  .updateTable('book_suggestions')
  .where('status', '=', 'pending')
  .returning(['id', 'user_id as userId', 'book_id as bookId']);

export const markDecided = defineQuery(
  ({
    id,
    status,
    reason,
  }: Params<Pick<BookSuggestion, 'id' | 'status'> & { reason?: string | null }>) =>
    pendingSuggestions.set({ status, reason: sql`nullif(${reason}, '')` }).where('id', '=', id),
);

export const markMissingBookApproved = defineQuery(({ bookId }: Params<{ bookId: string }>) =>
  pendingSuggestions
    .set({ status: 'approved' })
    .where('book_id', '=', bookId)
    .where('kind', '=', 'missing_book'),
);

export const selectMissingBooks = defineQuery(
  ({ offset }: Params<{ offset: number }>) => sql<MissingBook>`
    select reader_count as "readerCount",
      (select ${jsonBuildObject(getEditableFields('books'))} from books where id = book_id) as book
    from (
      select * from book_requests order by reader_count desc, book_id limit ${PAGE_QUERY_LIMIT} offset ${offset}
    ) as page
    order by reader_count desc, book_id`,
);
