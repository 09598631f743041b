import type { BookFields, BookSuggestion, SuggestionDecision } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { RequestError, requireFound } from '../../core/errors';
import { enqueueJob } from '../../core/jobs';
import type { Viewer } from '../../core/session';
import { saveModeratedBook } from '../../domains/books/curation/editions';
import { resolveEdition } from '../../domains/books/lookup';
import { rejectBook } from '../../domains/books/unlistedBooks';
import { recordModeratorAction } from '../../domains/moderation/auditLog';
import { findSuggestion, markDecided } from '../../domains/moderation/catalog/queries';
import { closeSuggestions } from '../../domains/moderation/catalog/suggestions';
import { assertIsModerator } from '../../policy/authorization';
import { absorbUnlistedBooksJob } from './absorbUnlistedBooks';
import { approveMissingBook, mergeEditions, runCuration } from './mergeBooks';
import { getRecordName } from './recordNames';

async function applyModeratedValues(
  context: ServerContext,
  transaction: Transaction,
  bookId: string,
  values: Partial<BookFields>,
  coverMediaId?: string,
): Promise<void> {
  const { isListed } = await resolveEdition(transaction, bookId);
  const listedId = await saveModeratedBook(transaction, bookId, values, coverMediaId);
  if (!isListed) {
    await mergeEditions(context, transaction, bookId, listedId);
    await approveMissingBook(context, transaction, listedId);
  }
  if (!isListed || values.isbn13)
    await enqueueJob(transaction, absorbUnlistedBooksJob, { listedId });
}

export function saveBook(
  context: ServerContext,
  viewer: Viewer,
  bookId: string,
  values: Partial<BookFields>,
): Promise<void> {
  assertIsModerator(viewer);
  return runCuration(context, async transaction => {
    await applyModeratedValues(context, transaction, bookId, values);
    await recordModeratorAction(transaction, {
      moderatorId: viewer.id,
      action: 'save_book',
      subject: await getRecordName(transaction, 'edition', bookId),
    });
  });
}

/** A rejected missing book stays on its reader's shelves, unlisted. */
export function decideSuggestion(
  context: ServerContext,
  viewer: Viewer,
  id: string,
  { isApproved, fields, acceptsCover, hidesBook, ...decision }: SuggestionDecision,
): Promise<BookSuggestion> {
  assertIsModerator(viewer);
  return runCuration(context, async transaction => {
    const status = isApproved ? 'approved' : 'rejected';
    const reason = isApproved ? null : decision.reason;
    const decidedRows = await markDecided(transaction, { id, status, reason });
    const { bookId, cover, kind, ...suggestion } = requireFound(
      await findSuggestion(transaction, { id }),
    );
    if (decidedRows.length === 0) throw new RequestError('already_decided');
    if (isApproved)
      await applyModeratedValues(
        context,
        transaction,
        bookId,
        { ...suggestion.fields, ...fields },
        acceptsCover ? cover?.id : undefined,
      );
    else if (kind === 'missing_book') await rejectBook(transaction, { id: bookId, hidesBook });
    await closeSuggestions(context, transaction, status, decidedRows);
    await recordModeratorAction(transaction, {
      moderatorId: viewer.id,
      action: isApproved ? 'approve_suggestion' : 'reject_suggestion',
      subject: await getRecordName(transaction, 'edition', bookId),
      affectedUserId: decidedRows[0]?.userId,
      reason,
    });
    return requireFound(await findSuggestion(transaction, { id }));
  });
}
