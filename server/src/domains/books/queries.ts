import { MAX_RATING, RATING_STEP, type BookDetail, type BookTranslation } from '@derkenar/contract';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import { db, selectFields, type Params } from '../../core/query';
import { isBookRestricted, isBookVisible } from '../../policy/bookVisibility';
import { getShelfEntryFields } from '../../policy/shelfEntry';
import {
  getBookFields,
  getEditionOrder,
  isBookListed,
  resolveBookId,
  selectBookSummary,
  selectFromViewerEntry,
} from './fields';
import { defineRatedQuery, type RatedRow } from './ratedQuery';

type BookDetailRow = Omit<RatedRow<BookDetail>, 'workRatingAverage'> & { workRatingSum: number };

/** The id of a merged book gives the book that it was merged into. */
export const selectBookDetail = defineRatedQuery(
  ({ viewerId, bookId }: Params<{ viewerId: string; bookId: string }>) =>
    db
      .selectFrom('books')
      .innerJoin('works', 'works.id', 'books.work_id')
      .select(
        selectFields<BookDetailRow>({
          ...getBookFields(viewerId),
          ratingHistogram: sql`coalesce(books.rating_histogram, array_fill(0, array[${MAX_RATING / RATING_STEP}]))`,
          isListed: sql`books.is_listed`,
          isRestricted: isBookRestricted('books'),
          rejection: sql`case when not books.is_listed then (
            select case status when 'rejected' then
              json_build_object('reason', case user_id when ${viewerId} then reason end) end
            from book_suggestions where book_id = books.id and kind = 'missing_book' order by created_at desc limit 1
          ) end`,
          publisherId: sql`books.publisher_id`,
          contributors: sql`to_json(array(
            select json_build_object('id', contributor_id::text, 'role', role,
              'name', (case role when 'author' then books.author_names else books.translator_names end)[position + 1])
            from book_contributors where book_id = books.id order by role, position
          ))`,
          workRatingSum: sql`works.rating_sum`,
          workRatingCount: sql`works.rating_count`,
          shelfEntry: selectFromViewerEntry(
            viewerId,
            jsonBuildObject(getShelfEntryFields(viewerId, 'shelf_items')),
          ),
        }),
      )
      .where('books.id', '=', resolveBookId(bookId))
      .where(isBookVisible(viewerId, 'books')),
);

export const selectBooksByIsbn = defineRatedQuery(
  ({ viewerId, isbn13 }: Params<{ viewerId: string; isbn13: string }>) =>
    db
      .selectFrom('books')
      .select(selectFields(getBookFields(viewerId)))
      .where(
        'books.id',
        '=',
        sql<string>`(select coalesce(merged_into_id, id) from books where isbn13 = ${isbn13})`,
      )
      .where(isBookListed('books')),
);

export const selectEditions = defineRatedQuery(
  ({ viewerId, workId, offset }: Params<{ viewerId: string; workId: string; offset: number }>) =>
    db
      .selectFrom('books')
      .select(selectFields(getBookFields(viewerId)))
      .where('books.work_id', '=', workId)
      .where(isBookListed('books'))
      .orderBy(sql`books.year desc nulls last, books.id`)
      .limit(PAGE_QUERY_LIMIT)
      .offset(offset),
);

export const selectTranslations = defineRatedQuery(
  ({ workId }: Params<{ workId: string }>) => sql<RatedRow<BookTranslation>>`
    select edition_count as "editionCount", rating_count as "ratingCount", rating_sum as "ratingSum",
      ${selectBookSummary(sql`translation.book_id`)} as book,
      (
        select json_agg(json_build_object('id', id::text, 'name', name) order by name)
        from contributors where id = any(translator_ids)
      ) as translators
    from (
      select array(
          select contributor_id from book_contributors where book_id = books.id and role = 'translator' order by 1
        ) as translator_ids,
        count(*)::int as edition_count, sum(rating_sum) as rating_sum, sum(rating_count)::int as rating_count,
        (array_agg(id order by ${getEditionOrder('books')}))[1] as book_id
      from books where work_id = ${workId} and ${isBookListed('books')} group by 1
    ) as translation
    where translator_ids <> '{}'
    order by rating_count desc, edition_count desc, book_id`,
);
