import type pg from 'pg';
import { appendValue } from '../../domains/books/multimap';
import { findMatchingWork, mergeWorkDetails } from '../../domains/books/works/identity';
import type { KeyedRecord } from './batches';
import { copyRows } from './copyRows';
import type { Edition } from './matchEditions';
import {
  assignIds,
  lockWorks,
  selectWorksByKeys,
  updateWorkDetails,
  type StoredBook,
  type StoredWork,
} from './queries';

function getTargetId(work: StoredWork): string {
  return work.mergedIntoId ?? work.id;
}

/** Sets the `workId` of new editions, and stores their works. Returns the ids of the older ones. */
export async function assignWorks(client: pg.ClientBase, editions: Edition[]): Promise<string[]> {
  if (editions.length === 0) return [];
  const entries = editions.map(({ book, records }) => ({
    book,
    record: records.find(({ workKey }) => workKey) ?? (records[0] as KeyedRecord),
  }));
  const worksByKey = new Map<string | null, StoredWork[]>();
  const keys = entries.map(({ record }) => record.workKey).filter(key => key !== null);
  for (const work of await selectWorksByKeys(client, { keys }))
    appendValue(worksByKey, work.matchKey, work);

  const booksByWork = new Map<StoredWork, StoredBook[]>();
  const changedWorks = new Set<StoredWork>();
  for (const { book, record } of entries) {
    const { workKey, workDetails } = record;
    let work = findMatchingWork(workDetails, worksByKey.get(workKey) ?? []);
    if (work) {
      const details = mergeWorkDetails(work, workDetails);
      const isChanged =
        details.givenNames !== work.givenNames || details.qualifier !== work.qualifier;
      if (work.id && isChanged) changedWorks.add(work);
      Object.assign(work, details);
    } else {
      work = {
        id: '',
        mergedIntoId: null,
        matchKey: workKey,
        givenNames: workDetails.givenNames,
        qualifier: workDetails.qualifier,
      };
      if (workKey) appendValue(worksByKey, workKey, work);
    }
    appendValue(booksByWork, work, book);
  }

  const works = [...booksByWork.keys()];
  const joinedWorkIds = works.filter(work => work.id).map(getTargetId);
  const newWorks = works.filter(work => !work.id);
  await assignIds(client, 'works', newWorks);
  for (const [work, books] of booksByWork)
    for (const book of books) book.workId = getTargetId(work);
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
  if (changedWorks.size > 0) {
    await lockWorks(client, { ids: Array.from(changedWorks, work => work.id) });
    await updateWorkDetails(client, { works: JSON.stringify([...changedWorks]) });
  }
  return joinedWorkIds;
}
