import type { MergeInput } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor } from '../../core/database';
import { defineOptionalRowQuery, type Query } from '../../core/query';
import { getEditionOrder, resolveBookId } from '../../domains/books/fields';

const titleAndAuthors = sql`title, nullif(array_to_string(author_names, ', '), '')`;

const NAME_QUERIES: Record<
  MergeInput['kind'],
  Query<{ id: string }, { name: string } | undefined>
> = {
  work: defineOptionalRowQuery(
    ({ id }) => sql`
      select concat_ws(' · ', ${titleAndAuthors}) as name from books
      where work_id = ${id} and merged_into_id is null order by ${getEditionOrder('books')} limit 1`,
  ),
  edition: defineOptionalRowQuery(
    ({ id }) => sql`
      select concat_ws(' · ', ${titleAndAuthors}, publisher_name, year, isbn13) as name
      from books where id = ${resolveBookId(id)}`,
  ),
  contributor: defineOptionalRowQuery(
    ({ id }) => sql`select name from contributors where id = ${id}`,
  ),
  publisher: defineOptionalRowQuery(({ id }) => sql`select name from publishers where id = ${id}`),
};

/** Returns the name by which the audit log refers to a catalogue record. A work without editions has none. */
export async function getRecordName(
  executor: Executor,
  kind: MergeInput['kind'],
  id: string,
): Promise<string> {
  return (await NAME_QUERIES[kind](executor, { id }))?.name ?? `#${id}`;
}
