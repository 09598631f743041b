import type { ProhibitedTermInput } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor } from '../../core/database';
import { defineQuery, type Params } from '../../core/query';

export type TermOverride = ProhibitedTermInput & { isRemoved: boolean };

export interface CatalogTitle {
  title: string;
  /** The normalized title without notes on the edition. Null until the book is indexed. */
  mainTitle: string | null;
}

const isListed = sql`books.is_listed and books.merged_into_id is null`;

/** An unnamed statement: the named ones are those of requests and jobs, and this one runs on a timer. */
export async function selectListVersion(executor: Executor): Promise<number> {
  const { rows } = await executor.query({
    text: 'select coalesce(sum(revision), 0)::integer as version from prohibited_term_overrides',
  });
  return (rows[0] as { version: number }).version;
}

export const selectOverrides = defineQuery(
  () => sql<TermOverride & { revision: number }>`
    select text, level, match_mode as "matchMode", is_removed as "isRemoved", revision
    from prohibited_term_overrides`,
);

export const selectAttachedTitles = defineQuery(
  ({ bookId }: Params<{ bookId: string }>) => sql<CatalogTitle>`
    select books.title, work_search.title as "mainTitle"
    from books left join work_search using (work_id)
    where books.id = ${bookId} and ${isListed}`,
);

/** `titleKeys` are normalized titles without their spaces, as in `work_search_title_idx`. */
export const selectMultiWordTitles = defineQuery(
  ({ titleKeys }: Params<{ titleKeys: string[] }>) => sql<CatalogTitle>`
    select matches.* from unnest(${titleKeys}::text[]) as title_key
    cross join lateral (
      select books.title, work_search.title as "mainTitle"
      from work_search join books on books.id = work_search.default_book_id
      where replace(work_search.title, ' ', '') = title_key
        and work_search.title like '% %' and ${isListed}
      limit 5
    ) as matches`,
);
