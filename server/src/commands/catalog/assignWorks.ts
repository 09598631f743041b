import type pg from 'pg';
import { appendValue } from '../../domains/books/multimap';
import { findMatchingWork, mergeWorkDetails } from '../../domains/books/works/identity';
import { copyRows } from './copyRows';
import type { Edition } from './matchEditions';
import { assignIds, selectWorksByKeys, type StoredBook, type StoredWork } from './queries';

/** Sets the `workId` of new editions, and inserts new works. Returns the stored works that they join. */
export async function assignWorks(client: pg.Client, editions: Edition[]): Promise<StoredWork[]> {
  const entries = editions.flatMap(({ book, records }) => {
    const record = records.find(({ workKey }) => workKey) ?? records[0];
    return record ? { book, record } : [];
  });
  const worksByKey = new Map<string | null, StoredWork[]>();
  const keys = entries.flatMap(({ record }) => record.workKey ?? []);
  for (const work of await selectWorksByKeys(client, { keys }))
    appendValue(worksByKey, work.matchKey, work);

  const booksByWork = new Map<StoredWork, StoredBook[]>();
  for (const { book, record } of entries) {
    const { workKey, workIdentity } = record;
    let work = findMatchingWork(workIdentity, worksByKey.get(workKey) ?? []);
    if (work) {
      Object.assign(work, mergeWorkDetails(work, workIdentity));
    } else {
      work = {
        id: '',
        matchKey: workKey,
        givenNames: workIdentity.givenNames,
        qualifier: workIdentity.qualifier,
      };
      if (workKey) appendValue(worksByKey, workKey, work);
    }
    appendValue(booksByWork, work, book);
  }

  const works = [...booksByWork.keys()];
  const joinedWorks = works.filter(work => work.id);
  const newWorks = works.filter(work => !work.id);
  await assignIds(client, 'works', newWorks);
  for (const [work, books] of booksByWork) for (const book of books) book.workId = work.id;
  await copyRows(
    client,
    'works',
    newWorks.map(work => ({
      id: work.id,
      match_key: work.matchKey,
      given_names: work.givenNames,
      qualifier: work.qualifier,
      edition_count: booksByWork.get(work)?.length,
    })),
  );
  return joinedWorks;
}
