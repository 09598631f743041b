import type { Page, Reading, ReadingDates, ShelfChange } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { createFieldError, requireFound } from '../../../core/errors';
import { readPage } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import type { ShelfItemKey } from '../queries';
import {
  closeReading,
  deleteEndedReading,
  findEntryState,
  insertMissingReading,
  selectReadingPage,
  updateReadingDates,
  upsertDateRead,
  type ReadingKey,
} from './queries';

type ReadingParams = Omit<ReadingKey, 'userId'>;

/**
 * Runs `saveEntry`, and starts or ends a reading to match. A repeat of `change` adds nothing.
 * Needs the edition's lock.
 */
export async function recordReading(
  transaction: Transaction,
  key: ShelfItemKey,
  { shelf, startedOn, dateRead }: ShelfChange,
  saveEntry: () => Promise<unknown>,
): Promise<void> {
  const finishedKey = { ...key, outcome: 'finished' as const };
  const previous = startedOn || dateRead ? await findEntryState(transaction, key) : undefined;
  const wasRead = previous?.shelf === 'read';
  if (shelf === 'reading' && startedOn && wasRead) {
    // A rating alone puts a book on Read, and neither ends nor records its reading.
    await closeReading(transaction, finishedKey);
    await insertMissingReading(transaction, finishedKey);
  }
  await saveEntry();
  // Returning to Read with another date is a reread, also if its start was not recorded.
  const endsReread =
    shelf === 'read' &&
    !wasRead &&
    dateRead &&
    previous?.dateRead &&
    dateRead !== previous.dateRead;
  if (shelf === 'reading' || endsReread) {
    await insertMissingReading(transaction, { ...key, outcome: 'in_progress', startedOn });
  }
  if (shelf === 'read') await closeReading(transaction, finishedKey);
  if (shelf === 'not_finished') await closeReading(transaction, { ...key, outcome: shelf });
  if (dateRead !== undefined) await upsertDateRead(transaction, { ...key, dateRead });
}

export function listReadings(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  cursor: string | undefined,
): Promise<Page<Reading>> {
  return readPage(cursor, beforeId =>
    selectReadingPage(database, { userId: viewer.id, bookId, beforeId }),
  );
}

export function updateReading(
  { database }: ServerContext,
  viewer: Viewer,
  params: ReadingParams,
  dates: ReadingDates,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const { outcome } = requireFound(
      await updateReadingDates(transaction, { ...params, ...dates, userId: viewer.id }),
    );
    if (outcome === 'in_progress' && dates.finishedOn)
      throw createFieldError('finishedOn', { code: 'invalid_value' });
  });
}

export async function removeReading(
  { database }: ServerContext,
  viewer: Viewer,
  params: ReadingParams,
): Promise<void> {
  await database.runTransaction(transaction =>
    deleteEndedReading(transaction, { ...params, userId: viewer.id }),
  );
}
