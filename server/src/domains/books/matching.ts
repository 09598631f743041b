// Finds the catalogue's books for values that a reader gave.
import { normalizeSearchText, type BookFields } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor } from '../../core/database';
import { defineQuery, type Params } from '../../core/query';
import { getEditionOrder, isBookListed } from './fields';
import { computeEditionKey, computeWorkKey } from './keys';
import { findMatchingWork, getWorkIdentity, type WorkIdentity } from './works/identity';

export interface CatalogMatch {
  /** The listed edition with that ISBN, or with that title, authors, publisher and year. */
  editionId: string | null;
  /** The only work with that title and author. */
  workId: string | null;
  /** Several works have that title and author. */
  isAmbiguous: boolean;
}

type EditionCandidate = Pick<BookFields, 'isbn13' | 'subtitle' | 'translators'> & { id: string };
type WorkCandidate = Omit<WorkIdentity, 'titleAndSurname'> & { id: string; key: string };

const CLOSEST_EDITION_COUNT = 3;

const selectCandidates = defineQuery(
  ({ entries }: Params<{ entries: string }>) => sql<{
    isbnMatchId: string | null;
    editions: EditionCandidate[];
    works: WorkCandidate[];
  }>`
    select
      (select coalesce(merged_into_id, id) from books where isbn13 = entry.isbn13 and is_listed) as "isbnMatchId",
      to_json(array(
        select (
          select json_build_object('id', coalesce(merged_into_id, id)::text, 'isbn13', isbn13, 'subtitle', subtitle, 'translators', translator_names)
          from books where id = book_id
        ) from edition_keys where edition_key = entry."editionKey"
      )) as editions,
      to_json(array(
        select json_build_object('id', coalesce(merged_into_id, id)::text, 'key', match_key::text, 'givenNames', given_names, 'qualifier', qualifier)
        from works where match_key = any(entry."workKeys")
      )) as works
    from json_to_recordset(${entries}) as entry (index integer, isbn13 text, "editionKey" bigint, "workKeys" bigint[])
    order by entry.index`,
);

/** The second identity reads "Title: Subtitle", as exports write a book that has a subtitle. */
function listIdentities(book: BookFields): WorkIdentity[] {
  const [, title, subtitle] = /^([^:]+): (.+)$/.exec(book.title) ?? [];
  return [book, ...(title && subtitle && !book.subtitle ? [{ ...book, title, subtitle }] : [])].map(
    getWorkIdentity,
  );
}

function listWorkIds(
  identity: WorkIdentity,
  candidates: WorkCandidate[],
  needsQualifier: boolean,
): string[] {
  const key = computeWorkKey(identity);
  const works = candidates.filter(
    work =>
      work.key === key &&
      findMatchingWork(identity, [work]) &&
      (!needsQualifier || work.qualifier === identity.qualifier),
  );
  const equalWorks = works.filter(
    work => work.qualifier === identity.qualifier && work.givenNames === identity.givenNames,
  );
  return [...new Set((equalWorks.length > 0 ? equalWorks : works).map(work => work.id))];
}

function isCompatibleEdition(book: BookFields, edition: EditionCandidate): boolean {
  return (['isbn13', 'subtitle', 'translators'] as const).every(field => {
    const [first, second] = [book, edition].map(values =>
      normalizeSearchText(String(values[field] ?? '')),
    );
    return !first || !second || first === second;
  });
}

/** Returns each of `entries` with its match. It never chooses between different books. */
export async function matchBooks<Entry extends { book: BookFields }>(
  executor: Executor,
  entries: Entry[],
): Promise<(Entry & CatalogMatch)[]> {
  const identities = entries.map(({ book }) => listIdentities(book));
  const candidates = await selectCandidates(executor, {
    entries: JSON.stringify(
      entries.map(({ book }, index) => ({
        index,
        isbn13: book.isbn13,
        editionKey: computeEditionKey(book),
        workKeys: identities[index]?.map(computeWorkKey),
      })),
    ),
  });
  return entries.map((entry, index) => {
    const { isbnMatchId, editions = [], works = [] } = candidates[index] ?? {};
    const [editionId = null, otherEditionId] = new Set(
      editions.filter(edition => isCompatibleEdition(entry.book, edition)).map(({ id }) => id),
    );
    const [workId = null, otherWorkId] =
      identities[index]
        ?.map((identity, position) => listWorkIds(identity, works, position > 0))
        .find(ids => ids.length > 0) ?? [];
    return {
      ...entry,
      editionId: isbnMatchId ?? (otherEditionId ? null : editionId),
      workId: otherWorkId ? null : workId,
      isAmbiguous: otherWorkId !== undefined,
    };
  });
}

interface ClosestEdition {
  id: string;
  isShelved: boolean;
}

const selectClosestEditions = defineQuery(
  ({ entries }: Params<{ entries: string }>) => sql<{ editions: ClosestEdition[] }>`
    select to_json(array(
      select json_build_object('id', id::text, 'isShelved', shelved.book_id is not null)
      from books left join lateral (
        select book_id from shelf_items where user_id = entry."userId" and book_id = books.id limit 1
      ) as shelved on true
      where work_id = entry."workId" and ${isBookListed('books')}
      order by shelved.book_id is null,
        (lower(split_part(publisher_name, ' ', 1)) = lower(split_part(entry.publisher, ' ', 1))) is not true,
        (year = entry.year) is not true, ${getEditionOrder('books')}
      limit ${CLOSEST_EDITION_COUNT}
    )) as editions
    from json_to_recordset(${entries}) as entry (index integer, "userId" bigint, "workId" bigint, publisher text, year integer)
    order by entry.index`,
);

/** Returns for each entry the best editions of its work: the reader's own, then by publisher and year. */
export async function listClosestEditions(
  executor: Executor,
  entries: { book: BookFields; userId: string; workId: string | null }[],
): Promise<ClosestEdition[][]> {
  const rows = await selectClosestEditions(executor, {
    entries: JSON.stringify(
      entries.map(({ book: { publisher, year }, userId, workId }, index) => ({
        index,
        userId,
        workId,
        publisher,
        year,
      })),
    ),
  });
  return rows.map(row => row.editions);
}
