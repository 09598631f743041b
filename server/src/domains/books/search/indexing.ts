import type { BookSummary } from '@derkenar/contract';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Executor } from '../../../core/database';
import { joinWordPrefixes, splitSearchWords, truncateText } from '../../../core/prefixSearch';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../../core/query';
import { runBulkTransaction } from '../catalogSession';
import { getEditionOrder, isBookListed } from '../fields';
import { appendValue } from '../multimap';
import { normalizeCached } from '../normalizeCached';
import { parseTitle } from '../works/titles';

// These keep a row within PostgreSQL's limits for a btree entry and a tsvector.
const MAX_KEY_LENGTH = 200;
const MAX_WORDS_PER_WORK = 5000;

interface Edition {
  id: string;
  workId: string;
  title: string;
  authors: string;
  year: number | null;
  words: string;
}

/** Returns the value of `books.search_words`. */
export function buildSearchWords(
  book: Pick<BookSummary, 'title' | 'subtitle' | 'authors' | 'translators'>,
): string {
  const texts = [book.title, book.subtitle ?? '', ...book.authors, ...book.translators];
  return splitSearchWords(texts.map(normalizeCached).join(' ')).join(' ');
}

/** Call it in the transaction that changes the works' books. */
export const enqueueWorksForIndexing = defineQuery(({ workIds }: Params<{ workIds: string[] }>) =>
  db.insertInto('work_search_queue').values({ work_ids: workIds }),
);

const dequeueWorks = defineOptionalRowQuery(
  () => sql<{ workIds: string[] }>`
    delete from work_search_queue where id = (select min(id) from work_search_queue)
    returning to_json(work_ids::text[]) as "workIds"`,
);

const selectListedEditions = defineQuery(
  ({ workIds }: Params<{ workIds: string[] }>) => sql<Edition>`
    select id, work_id as "workId", title, array_to_string(author_names, ' ') as authors, year,
      array_to_string(tsvector_to_array(search_words), ' ') as words
    from books where work_id = any(${workIds}) and ${isBookListed('books')}
    order by work_id, ${getEditionOrder('books')}`,
);

const saveSearchRows = defineQuery(
  (params: Params<{ rows: string; words: string; unlistedWorkIds: string[] }>) => sql`
    with deleted as (
      delete from work_search where work_id = any(${params.unlistedWorkIds})
    ), lexicon as (
      insert into search_lexicon select unnest(string_to_array(${params.words}, ' ')) on conflict do nothing
    )
    insert into work_search (work_id, default_book_id, catalog_score, title, authors, search_vector)
    select work_id, default_book_id, catalog_score, title, authors, search_vector
    from json_populate_recordset(null::work_search, ${params.rows})
    on conflict (work_id) do update
    set (default_book_id, catalog_score, title, authors, search_vector) =
      (excluded.default_book_id, excluded.catalog_score, excluded.title, excluded.authors, excluded.search_vector)`,
);

/** Estimates popularity without reader activity: by edition count, then by the newest year. */
function computeCatalogScore(editions: Edition[]): number {
  const newestYear = editions.reduce((year, edition) => Math.max(year, edition.year ?? 0), 1980);
  return Math.log(editions.length) + (newestYear - 1980) / 200;
}

async function indexWorks(executor: Executor, workIds: string[]): Promise<void> {
  const editionsByWork = new Map<string, Edition[]>();
  for (const edition of await selectListedEditions(executor, { workIds })) {
    appendValue(editionsByWork, edition.workId, edition);
  }
  const lexicon = new Set<string>();
  const rows = Array.from(editionsByWork.values(), editions => {
    const defaultEdition = editions[0] as Edition;
    const allWords = editions
      .map(edition => edition.words)
      .join(' ')
      .split(' ');
    const words = [...new Set(allWords)].slice(0, MAX_WORDS_PER_WORK);
    const authorSpellings = new Set(editions.map(edition => normalizeCached(edition.authors)));
    for (const word of words) lexicon.add(word);
    return {
      work_id: defaultEdition.workId,
      default_book_id: defaultEdition.id,
      catalog_score: computeCatalogScore(editions),
      title: truncateText(parseTitle(defaultEdition.title).mainTitle, MAX_KEY_LENGTH),
      authors: truncateText([...authorSpellings].join(' '), MAX_KEY_LENGTH),
      search_vector: joinWordPrefixes(words),
    };
  });
  await saveSearchRows(executor, {
    rows: JSON.stringify(rows),
    words: [...lexicon].join(' '),
    unlistedWorkIds: workIds.filter(workId => !editionsByWork.has(workId)),
  });
}

/** Rebuilds the search rows of the oldest queue entry. Returns false if the queue is empty. */
export function indexNextQueuedWorks(client: pg.Client): Promise<boolean> {
  return runBulkTransaction(client, async () => {
    const entry = await dequeueWorks(client);
    if (entry) await indexWorks(client, entry.workIds);
    return entry !== undefined;
  });
}

export async function indexQueuedWorks(client: pg.Client): Promise<void> {
  while (await indexNextQueuedWorks(client));
}
