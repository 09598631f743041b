import type { ClubReading, Page, PastClubBook, ScheduleInput } from '@derkenar/contract';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../../core/context';
import { RequestError } from '../../core/errors';
import { enqueueJob } from '../../core/jobs';
import { readPage } from '../../core/pagination';
import type { Viewer } from '../../core/session';
import { assertClubMember } from '../../policy/authorization';
import { assertPageInBook, requireBook } from '../books/lookup';
import { announceClubChange, beginClubChange, getClubState, lockClub } from '../clubs/access';
import { updateProgressSharing } from '../clubs/memberships/queries';
import { refreshMemberClubTotals } from '../clubTotals/service';
import { announceSectionsJob } from './jobs';
import {
  deletePastBook,
  deleteSections,
  insertSection,
  selectClubReading,
  selectPastBookPage,
} from './queries';

export async function getClubReading(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
): Promise<ClubReading> {
  assertClubMember(await getClubState(database, viewer, clubId));
  return selectClubReading(database, { viewerId: viewer.id, clubId });
}

export function setProgressSharing(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  sharesProgress: boolean,
): Promise<ClubReading> {
  return database.runTransaction(async transaction => {
    assertClubMember(await lockClub(transaction, viewer, clubId));
    await Promise.all([
      updateProgressSharing(transaction, { clubId, userId: viewer.id, sharesProgress }),
      refreshMemberClubTotals(transaction, viewer.id, [clubId]),
    ]);
    return selectClubReading(transaction, { viewerId: viewer.id, clubId });
  });
}

export function saveSchedule(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  { sections, channelId }: ScheduleInput,
): Promise<ClubReading> {
  return context.database.runTransaction(async transaction => {
    const { currentBookId } = await beginClubChange(context, transaction, viewer, clubId);
    if (!currentBookId) throw new RequestError('no_current_book');
    const book = await requireBook(transaction, currentBookId);
    for (const [index, section] of sections.entries())
      assertPageInBook(book, section.lastPage, `sections.${index}.lastPage`);
    const previousRows = await deleteSections(transaction, { clubId });
    const savedRows = await Promise.all(
      sections.map(section => {
        const isHandled = previousRows.some(
          row => row.isHandled && isDeepStrictEqual(row.section, section),
        );
        return insertSection(transaction, { ...section, clubId, channelId, isHandled });
      }),
    );
    if (savedRows.some(row => row.isDue))
      await enqueueJob(transaction, announceSectionsJob, undefined);
    announceClubChange(context, transaction, clubId);
    return selectClubReading(transaction, { viewerId: viewer.id, clubId });
  });
}

export function removePastClubBook(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  entryId: string,
): Promise<void> {
  return context.database.runTransaction(async transaction => {
    await beginClubChange(context, transaction, viewer, clubId);
    await deletePastBook(transaction, { clubId, entryId });
    announceClubChange(context, transaction, clubId);
  });
}

export async function listPastClubBooks(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  cursor: string | undefined,
): Promise<Page<PastClubBook>> {
  assertClubMember(await getClubState(database, viewer, clubId));
  return readPage(cursor, beforeId => selectPastBookPage(database, { clubId, beforeId }));
}
