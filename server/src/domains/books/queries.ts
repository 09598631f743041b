import { MAX_RATING, RATING_STEP, type BookDetail } from '@derkenar/contract';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Params,
} from '../../core/query';
import { getShelfEntryFields } from '../../policy/shelfEntry';
import { getBookFields, getRatingAverage, isBookListed, selectFromViewerEntry } from './fields';

const booksWithWorks = db.selectFrom('books').innerJoin('works', 'works.id', 'books.work_id');

/** The id of a merged book gives the book that it was merged into. */
export const findBookDetail = defineOptionalRowQuery(
  ({ viewerId, bookId }: Params<{ viewerId: string; bookId: string }>) =>
    booksWithWorks
      .select(
        selectFields<BookDetail>({
          ...getBookFields(viewerId),
          ratingHistogram: sql`coalesce(books.rating_histogram, array_fill(0, array[${MAX_RATING / RATING_STEP}]))`,
          workRatingAverage: getRatingAverage('works'),
          workRatingCount: sql`works.rating_count`,
          shelfEntry: selectFromViewerEntry(
            viewerId,
            jsonBuildObject(getShelfEntryFields('shelf_items')),
          ),
        }),
      )
      .where(
        'books.id',
        '=',
        sql<string>`(select coalesce(merged_into_id, id) from books where id = ${bookId})`,
      ),
);

export const selectBooksByIsbn = defineQuery(
  ({ viewerId, isbn13 }: Params<{ viewerId: string; isbn13: string }>) =>
    booksWithWorks
      .select(selectFields(getBookFields(viewerId)))
      .where('books.isbn13', '=', isbn13)
      .where(isBookListed('books')),
);

export const selectEditions = defineQuery(
  ({ viewerId, workId, offset }: Params<{ viewerId: string; workId: string; offset: number }>) =>
    booksWithWorks
      .select(selectFields(getBookFields(viewerId)))
      .where('books.work_id', '=', workId)
      .where(isBookListed('books'))
      .orderBy(sql`books.year desc nulls last, books.id`)
      .limit(PAGE_QUERY_LIMIT)
      .offset(offset),
);
