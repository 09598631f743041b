import { sql } from 'kysely';
import type { ServerContext } from '../../core/context';
import { defineQuery, selectFields, type Params } from '../../core/query';
import type { Viewer } from '../../core/session';
import { isPublicPost } from '../../policy/visibility';
import { formatCsv, type CsvValue } from './formatCsv';

const DATE_FORMAT = 'YYYY/MM/DD';

/** Goodreads' columns, then ours. */
const COLUMNS = {
  'Book Id': sql`books.id`,
  Title: sql`title`,
  Author: sql`author_names[1]`,
  'Additional Authors': sql`array_to_string(author_names[2:], '; ')`,
  ISBN13: sql`coalesce(isbn13, claimed_isbn13)`,
  'My Rating': sql`coalesce(rating, 0)`,
  Publisher: sql`publisher_name`,
  'Number of Pages': sql`page_count`,
  'Year Published': sql`year`,
  'Date Read': sql`to_char(date_read, ${DATE_FORMAT})`,
  'Date Added': sql`to_char(item.created_at, ${DATE_FORMAT})`,
  'Exclusive Shelf': sql`case shelf when 'want' then 'to-read' when 'reading' then 'currently-reading'
    when 'not_finished' then 'did-not-finish' else shelf end`,
  'My Review': sql`review.text`,
  'Private Notes': sql`note`,
  Subtitle: sql`subtitle`,
  Translators: sql`array_to_string(translator_names, '; ')`,
  'Dates Read': sql`finished.dates`,
  'Review Date': sql`to_char(review.published_at, ${DATE_FORMAT})`,
  'Current Page': sql`current_page`,
  'Derkenar Private': sql`is_private::text`,
};

/** Of a book's reviews only the newest public one, so that an import never publishes a club's. */
const selectExportRows = defineQuery(
  ({ userId }: Params<{ userId: string }>) => sql<Record<string, CsvValue>>`
    select ${sql.join(selectFields(COLUMNS))}
    from shelf_items as item join books on books.id = item.book_id
    left join (
      select distinct on (book_id) book_id, text, published_at from posts
      where author_id = ${userId} and kind = 'review' and ${isPublicPost('posts')} order by book_id, id desc
    ) as review on review.book_id = item.book_id
    left join (
      select book_id,
        string_agg(concat_ws('-', to_char(started_on, ${DATE_FORMAT}), to_char(finished_on, ${DATE_FORMAT})), ', ' order by id) as dates
      from readings where user_id = ${userId} and outcome = 'finished' and finished_on is not null group by book_id
    ) as finished on finished.book_id = item.book_id
    where item.user_id = ${userId} order by item.created_at desc, item.book_id`,
);

export async function exportShelves(
  { database, rateLimiter }: ServerContext,
  viewer: Viewer,
): Promise<string> {
  await rateLimiter.consume(database, 'shelfFiles', viewer.id);
  const rows = await selectExportRows(database, { userId: viewer.id });
  return formatCsv([Object.keys(COLUMNS), ...rows.map(row => Object.values(row))]);
}
