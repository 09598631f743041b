import { setTimeout } from 'node:timers/promises';
import type { BookSummary } from '@derkenar/contract';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Executor } from '../../../core/database';
import { joinWordPrefixes, splitSearchWords, truncateText } from '../../../core/prefixSearch';
import { defineOptionalRowQuery, defineQuery, type Params } from '../../../core/query';
import { runBulkTransaction, withBulkClient } from '../catalogSession';
import { getEditionOrder, isBookListed } from '../fields';
import { appendValue } from '../multimap';
import { normalizeCached } from '../normalizeCached';
import { parseTitle } from '../works/titles';

// These keep a row within PostgreSQL's limits for a btree entry and a tsvector.
const MAX_KEY_LENGTH = 200;
const MAX_WORDS_PER_WORK = 5000;
// The queue is partitioned by work id, so that concurrent indexers never write the same work.
const QUEUE_PARTITIONS = [0, 1];
const QUEUE_POLL_INTERVAL_MS = 50;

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
export const enqueueWorksForIndexing = defineQuery(
  ({ workIds }: Params<{ workIds: string[] }>) => sql`
    insert into work_search_queue (work_ids)
    select array_agg(id) from unnest(${workIds}::bigint[]) as id group by id % ${QUEUE_PARTITIONS.length}`,
);

// A server's job and an import can both be indexing.
const lockPartition = defineQuery(
  ({ partition }: Params<{ partition: number }>) =>
    sql`select pg_advisory_xact_lock(hashtext('work_search_queue'), ${partition})`,
);

const dequeueWorks = defineOptionalRowQuery(
  ({ partition }: Params<{ partition: number }>) => sql<{ workIds: string[] }>`
    delete from work_search_queue
    where id = (select min(id) from work_search_queue where work_ids[1] % ${QUEUE_PARTITIONS.length} = ${partition})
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
const insertLexiconWords = defineQuery(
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

async function indexWorks(executor: Executor, workIds: string[]): Promise<void> {
  const editionsByWork = new Map<string, Edition[]>();
  for (const edition of await selectListedEditions(executor, { workIds })) {
    appendValue(editionsByWork, edition.workId, edition);
  }
  const prefixesByWord = new Map<string, string>();
  const rows = Array.from(editionsByWork.values(), editions => {
    const defaultEdition = editions[0] as Edition;
    const allWords = editions
      .map(edition => edition.words)
      .join(' ')
      .split(' ');
    const words = [...new Set(allWords)].slice(0, MAX_WORDS_PER_WORK);
    const authorSpellings = new Set(editions.map(edition => normalizeCached(edition.authors)));
    for (const word of words) {
      if (!prefixesByWord.has(word)) prefixesByWord.set(word, joinWordPrefixes([word]));
    }
    return {
      work_id: defaultEdition.workId,
      default_book_id: defaultEdition.id,
      catalog_score: computeCatalogScore(editions),
      title: truncateText(parseTitle(defaultEdition.title).mainTitle, MAX_KEY_LENGTH),
      authors: truncateText([...authorSpellings].join(' '), MAX_KEY_LENGTH),
      search_vector: words.map(word => prefixesByWord.get(word)).join(' '),
    };
  });
  await saveSearchRows(executor, {
    rows: JSON.stringify(rows),
    unlistedWorkIds: workIds.filter(workId => !editionsByWork.has(workId)),
  });
  await insertLexiconWords(executor, { words: [...prefixesByWord.keys()].join(' ') });
}

/** Rebuilds the search rows of a partition's oldest queue entry. Returns false if it has none. */
function indexNextQueuedWorks(client: pg.Client, partition: number): Promise<boolean> {
  return runBulkTransaction(client, async () => {
    await lockPartition(client, { partition });
    const entry = await dequeueWorks(client, { partition });
    if (entry) await indexWorks(client, entry.workIds);
    return entry !== undefined;
  });
}

/** Empties the queue. */
export async function indexQueuedWorks(
  client: pg.Client,
  partitions = QUEUE_PARTITIONS,
): Promise<void> {
  for (const partition of partitions) while (await indexNextQueuedWorks(client, partition));
}

/** Indexes works, on a connection for each partition, while `enqueueWorks` runs and until none is left. */
export async function runWithIndexing(
  databaseUrl: string,
  enqueueWorks: () => Promise<void>,
): Promise<void> {
  const enqueueing = enqueueWorks();
  const completion = Promise.allSettled([enqueueing]).then(() => true);
  const indexers = QUEUE_PARTITIONS.map(partition =>
    withBulkClient(databaseUrl, async client => {
      for (let isComplete = false; !isComplete;) {
        isComplete = await Promise.race([completion, setTimeout(QUEUE_POLL_INTERVAL_MS, false)]);
        await indexQueuedWorks(client, [partition]);
      }
    }),
  );
  // Wait for all of them, so that none outlives the caller's catalogue lock.
  for (const result of await Promise.allSettled([enqueueing, ...indexers])) {
    if (result.status === 'rejected') throw result.reason;
  }
}
