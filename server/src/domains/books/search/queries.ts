import { PAGE_SIZE, type Book } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor } from '../../../core/database';
import { omitShortTerms } from '../../../core/prefixSearch';
import { defineQuery, defineRowQuery, selectFields, type Params } from '../../../core/query';
import { getBookFields, getEditionOrder, isBookListed, matchesBookSearch } from '../fields';
import { defineRatedQuery, type RatedRow } from '../ratedQuery';
import type { Candidate } from './ranking';
import { TIERS } from './tiers';

/** Matches are ranked in consecutive windows of this size, so that no search reads them all. */
export const WINDOW_SIZE = 3 * PAGE_SIZE;

// Popularity differs little within a later tier, so its matches are read in storage order.
const SORTED_TIER_COUNT = 2;

interface WindowValues {
  text: string;
  prefixQuery: string;
  offset: number;
}

const candidateColumns = sql`work_id as "workId", default_book_id as "defaultBookId", title, authors, popularity`;
const popularityOrder = sql`order by popularity desc, work_id`;

const selectWindow = defineQuery(
  ({ text, prefixQuery, indexQuery, offset }: Params<WindowValues & { indexQuery: string }>) => {
    const tierQueries = TIERS.map(
      // OFFSET 0 keeps the planner from reading a whole tier through the popularity index.
      tier => sql`(
        select ${candidateColumns} from (
          select * from work_search
          where tier = ${tier} and search_vector @@ ${indexQuery}::tsquery and title <> ${text} offset 0
        ) as matches
        where search_vector @@ ${prefixQuery}::tsquery
        ${tier < SORTED_TIER_COUNT ? popularityOrder : sql``}
      )`,
    );
    return sql<Candidate>`
      (
        select ${candidateColumns} from work_search
        where replace(title, ' ', '') = replace(${text}, ' ', '') and title = ${text} ${popularityOrder}
      )
      union all ${sql.join(tierQueries, sql` union all `)}
      limit ${WINDOW_SIZE + 1} offset ${offset}`;
  },
);

/** Reads a window and one more row: exact titles, then tier after tier until the limit is reached. */
export function selectCandidates(executor: Executor, values: WindowValues): Promise<Candidate[]> {
  return selectWindow(executor, { ...values, indexQuery: omitShortTerms(values.prefixQuery) });
}

/** `compactTitles` are normalized titles without their spaces. */
export const selectCandidatesByTitle = defineQuery(
  ({ compactTitles }: Params<{ compactTitles: string[] }>) => sql<Candidate>`
    select ${candidateColumns} from unnest(${compactTitles}::text[]) as compact_title
    cross join lateral (
      select * from work_search where replace(title, ' ', '') = compact_title ${popularityOrder} limit 5
    ) as matches
    ${popularityOrder} limit ${PAGE_SIZE}`,
);

/** Returns the `words` that are indexed and the `prefixes` that start one. Spaces separate both. */
export const selectKnownLexemes = defineRowQuery(
  ({ words, prefixes }: Params<{ words: string; prefixes: string }>) => sql<{ lexemes: string[] }>`
    select to_json(array(
      select word from search_lexicon where word = any((select string_to_array(${words}, ' '))::text[])
      union all
      select prefix from unnest(string_to_array(${prefixes}, ' ')) as prefix
      where starts_with((select min(word) from search_lexicon where word >= prefix), prefix)
    )) as lexemes`,
);

/** Returns for each work its default edition, or the best one that matches if that one does not. */
export const selectMatchingEditions = defineRatedQuery(
  (
    params: Params<{
      viewerId: string;
      workIds: string[];
      defaultBookIds: string[];
      prefixQuery: string;
    }>,
  ) => {
    const isMatch = matchesBookSearch('books', params.prefixQuery);
    return sql<RatedRow<Book>>`
      select ${sql.join(selectFields(getBookFields(params.viewerId)))}
      from unnest(${params.workIds}::bigint[], ${params.defaultBookIds}::bigint[])
        with ordinality as result (work_id, default_book_id, position)
      cross join lateral (
        (select * from books where id = result.default_book_id and ${isBookListed('books')} and ${isMatch})
        union all
        (
          select * from books where work_id = result.work_id and ${isBookListed('books')}
          order by ${isMatch} desc, ${getEditionOrder('books')} limit 1
        )
        limit 1
      ) as books
      order by result.position`;
  },
);
