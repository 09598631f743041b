// Edits and merges editions. Call these under `lockCuration`.
import { isDeepStrictEqual } from 'node:util';
import { bookFieldsSchema, type BookFields } from '@derkenar/contract';
import type { Transaction } from '../../../core/database';
import { db, defineQuery, type Params } from '../../../core/query';
import { attachBookCover } from '../covers';
import { lockEditions } from '../lookup';
import { matchBooks } from '../matching';
import { recountRequests } from '../requestCounts';
import { MERGE_QUERIES, selectStoredBook, type MergedPair } from './queries';
import { identifyWork, mergeWorks, moveEditions, refreshWorks } from './works';
import { deleteBookContributors, isEmptyValue, writeBook } from './writeBook';

const FIELD_NAMES = bookFieldsSchema.keyof().options;
const WORK_FIELD_NAMES = ['title', 'subtitle', 'authors'];

/** Returns the `values` that differ from those of `book`. */
export function pickChangedFields(
  book: BookFields,
  values: Partial<BookFields>,
): Partial<BookFields> {
  return Object.fromEntries(
    FIELD_NAMES.filter(
      name => values[name] !== undefined && !isDeepStrictEqual(values[name], book[name]),
    ).map(name => [name, values[name]]),
  );
}

/**
 * Stores a moderator's values, which no import then changes, and lists the book. If the book is
 * unlisted and the catalogue holds that edition, it changes nothing and returns that edition's id.
 */
export async function saveModeratedBook(
  transaction: Transaction,
  bookId: string,
  values: Partial<BookFields>,
  coverMediaId?: string,
): Promise<string> {
  const [edition] = await lockEditions(transaction, [bookId]);
  const current = await selectStoredBook(transaction, edition);
  const changes = pickChangedFields(current, values);
  const book = { ...current, ...changes };
  const [match] = await matchBooks(transaction, [{ book }]);
  if (!current.isListed && match?.editionId) return match.editionId;

  const setNames = current.isListed
    ? Object.keys(changes)
    : FIELD_NAMES.filter(name => !isEmptyValue(book[name]));
  const moderatedFields = new Set([
    ...book.moderatedFields,
    ...setNames,
    ...(coverMediaId ? ['cover'] : []),
  ]);
  await writeBook(transaction, { ...book, moderatedFields: [...moderatedFields] });
  if (!current.isListed) await recountRequests(transaction, [current.requestKey]);
  if (coverMediaId) await attachBookCover(transaction, { bookId: book.id, mediaId: coverMediaId });
  if (book.workEditionCount <= 1 && setNames.some(name => WORK_FIELD_NAMES.includes(name))) {
    if (match?.workId && match.workId !== book.workId)
      await mergeWorks(transaction, book.workId, match.workId);
    else await identifyWork(transaction, book.workId, book);
  }
  await refreshWorks(transaction, [book.workId]);
  return book.id;
}

/** Unlike a plain update, this lock makes writes that refer to the book wait. */
const lockBookExclusively = defineQuery(({ id }: Params<{ id: string }>) =>
  db.selectFrom('books').select('id').where('id', '=', id).forUpdate(),
);

const clearCover = defineQuery(({ id }: Params<{ id: string }>) =>
  db.updateTable('books').set({ cover_media_id: null }).where('id', '=', id),
);

/** Redirects the source to the target, whose gaps a listed source fills. Both works must be locked. */
export async function redirectEdition(transaction: Transaction, pair: MergedPair): Promise<void> {
  const [, source, target] = await Promise.all([
    lockBookExclusively(transaction, { id: pair.sourceId }),
    selectStoredBook(transaction, { id: pair.sourceId }),
    selectStoredBook(transaction, { id: pair.targetId }),
    MERGE_QUERIES.books.markMerged(transaction, pair),
    deleteBookContributors(transaction, { id: pair.sourceId }),
  ]);
  if (source.isListed) {
    const gapNames = FIELD_NAMES.filter(
      name => isEmptyValue(target[name]) && !target.moderatedFields.includes(name),
    );
    await writeBook(transaction, {
      ...target,
      ...Object.fromEntries(gapNames.map(name => [name, source[name]])),
    });
    if (source.coverMediaId && !target.coverMediaId) {
      await clearCover(transaction, source);
      await attachBookCover(transaction, { bookId: target.id, mediaId: source.coverMediaId });
    }
  } else {
    await recountRequests(transaction, [source.requestKey]);
  }
  await moveEditions(transaction, [source.id], {
    sourceId: source.workId,
    targetId: target.workId,
  });
}
