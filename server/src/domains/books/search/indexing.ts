import { normalizeSearchText, type BookSummary } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import type pg from 'pg';
import type { Executor } from '../../../core/database';
import { joinWordPrefixes, splitSearchWords, truncateText } from '../../../core/prefixSearch';
import {
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  type Params,
} from '../../../core/query';
import type { Condition } from '../../../policy/visibility';
import { runBulkTransaction } from '../catalogSession';
import { getEditionOrder, isBookListed } from '../fields';
import { appendValue } from '../multimap';
import { parseTitle } from '../works/titles';

// These keep a row within PostgreSQL's limits for a btree entry and a tsvector.
const MAX_KEY_LENGTH = 200;
const MAX_WORDS_PER_WORK = 5000;

/** The advisory lock that a rebuild of `work_search` holds. No queued work is indexed meanwhile. */
export const REBUILD_LOCK_KEY = `hashtext('work_search_rebuild')`;

interface Edition {
  id: string;
  workId: string;
  title: string;
  authors: string;
  year: number | null;
  words: string;
}

type SearchRow = Record<
  'work_id' | 'default_book_id' | 'title' | 'authors' | 'search_vector',
  string
> & { catalog_score: number };

/** Returns the value of `books.search_words`. */
export function buildSearchWords(
  book: Pick<BookSummary, 'title' | 'subtitle' | 'authors' | 'translators'>,
): string {
  const texts = [book.title, book.subtitle ?? '', ...book.authors, ...book.translators];
  return splitSearchWords(texts.map(normalizeSearchText).join(' ')).join(' ');
}

/** Call it in the transaction that changes the works' books. */
export const enqueueWorksForIndexing = defineQuery(
  ({ workIds }: Params<{ workIds: string[] }>) => sql`
    insert into work_search_queue (work_ids) values (${workIds})`,
);

// A server's job and an import can both be indexing.
const lockQueue = defineRowQuery(
  () => sql<{ isRebuilding: boolean }>`
    select pg_advisory_xact_lock(hashtext('work_search_queue')),
      not pg_try_advisory_xact_lock_shared(${sql.raw(REBUILD_LOCK_KEY)}) as "isRebuilding"`,
);

const dequeueWorks = defineOptionalRowQuery(
  () => sql<{ workIds: string[] }>`
    delete from work_search_queue where id = (select min(id) from work_search_queue)
    returning to_json(work_ids::text[]) as "workIds"`,
);

function selectListedEditions(condition: Condition): RawBuilder<Edition> {
  return sql`
    select id, work_id as "workId", title, array_to_string(author_names, ' ') as authors, year,
      array_to_string(tsvector_to_array(search_words), ' ') as words
    from books where ${condition} and ${isBookListed('books')}
    order by work_id, ${getEditionOrder('books')}`;
}

const selectEditionsOfWorks = defineQuery(({ workIds }: Params<{ workIds: string[] }>) =>
  selectListedEditions(sql`work_id = any(${workIds})`),
);

export const selectEditionsOfWorkRange = defineQuery(
  ({ firstId, lastId }: Params<{ firstId: string; lastId: string }>) =>
    selectListedEditions(sql`work_id between ${firstId} and ${lastId}`),
);

const saveSearchRows = defineQuery(
  (params: Params<{ rows: string; unlistedWorkIds: string[] }>) => sql`
    with deleted as (
      delete from work_search where work_id = any(${params.unlistedWorkIds})
    )
    insert into work_search (work_id, default_book_id, catalog_score, title, authors, search_vector)
    select work_id, default_book_id, catalog_score, title, authors, search_vector
    from json_populate_recordset(null::work_search, ${params.rows})
    on conflict (work_id) do update
    set (default_book_id, catalog_score, title, authors, search_vector) =
      (excluded.default_book_id, excluded.catalog_score, excluded.title, excluded.authors, excluded.search_vector)`,
);

// Sorted, so that two transactions that add the same words cannot deadlock.
export const insertLexiconWords = defineQuery(
  ({ words }: Params<{ words: string }>) => sql`
    insert into search_lexicon
    select word from unnest(string_to_array(${words}, ' ')) as word order by word collate "C"
    on conflict do nothing`,
);

/** Estimates popularity without reader activity: by edition count, then by the newest year. */
function computeCatalogScore(editions: Edition[]): number {
  const newestYear = editions.reduce((year, edition) => Math.max(year, edition.year ?? 0), 1980);
  return Math.log(editions.length) + (newestYear - 1980) / 200;
}

/**
 * Returns a `work_search` row for each work of `listedEditions`, and the space-separated words that
 * the cache `prefixesByWord` lacked.
 */
export function buildSearchRows(
  listedEditions: Edition[],
  prefixesByWord = new Map<string, string>(),
): { rows: SearchRow[]; words: string } {
  const editionsByWork = new Map<string, Edition[]>();
  for (const edition of listedEditions) appendValue(editionsByWork, edition.workId, edition);
  const newWords: string[] = [];

  function getPrefixes(word: string): string {
    let prefixes = prefixesByWord.get(word);
    if (prefixes === undefined) {
      prefixesByWord.set(word, (prefixes = joinWordPrefixes([word])));
      newWords.push(word);
    }
    return prefixes;
  }

  const rows = Array.from(editionsByWork.values(), editions => {
    const defaultEdition = editions[0] as Edition;
    const allWords = editions
      .map(edition => edition.words)
      .join(' ')
      .split(' ');
    const allAuthors = editions.map(edition => normalizeSearchText(edition.authors));
    // Most works have one edition, whose words are already distinct.
    const words = editions.length > 1 ? [...new Set(allWords)] : allWords;
    const authors = editions.length > 1 ? [...new Set(allAuthors)] : allAuthors;
    return {
      work_id: defaultEdition.workId,
      default_book_id: defaultEdition.id,
      catalog_score: computeCatalogScore(editions),
      title: truncateText(parseTitle(defaultEdition.title).mainTitle, MAX_KEY_LENGTH),
      authors: truncateText(authors.join(' '), MAX_KEY_LENGTH),
      search_vector: words.slice(0, MAX_WORDS_PER_WORK).map(getPrefixes).join(' '),
    };
  });
  return { rows, words: newWords.join(' ') };
}

async function indexWorks(executor: Executor, workIds: string[]): Promise<void> {
  const { rows, words } = buildSearchRows(await selectEditionsOfWorks(executor, { workIds }));
  const listedWorkIds = new Set(rows.map(row => row.work_id));
  await saveSearchRows(executor, {
    rows: JSON.stringify(rows),
    unlistedWorkIds: workIds.filter(workId => !listedWorkIds.has(workId)),
  });
  await insertLexiconWords(executor, { words });
}

/** Indexes the works of the oldest queue entry. Returns false if it indexed none. */
function indexNextQueuedWorks(client: pg.Client): Promise<boolean> {
  return runBulkTransaction(client, async () => {
    const { isRebuilding } = await lockQueue(client);
    const entry = isRebuilding ? undefined : await dequeueWorks(client);
    if (entry) await indexWorks(client, entry.workIds);
    return entry !== undefined;
  });
}

/** Empties the queue. During a rebuild it returns at once, and the import empties it afterwards. */
export async function indexQueuedWorks(client: pg.Client): Promise<void> {
  while (await indexNextQueuedWorks(client));
}
