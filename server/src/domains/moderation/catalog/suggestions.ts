import {
  idSchema,
  PAGE_SIZE,
  type BookFields,
  type BookSuggestion,
  type BookSuggestionInput,
  type MissingBook,
  type Page,
  type TextKind,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { RequestError, requireFound } from '../../../core/errors';
import { runIdempotentWrite } from '../../../core/idempotency';
import { createPage, decodeCursor, decodeOffsetCursor } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertCanPublish, assertIsModerator } from '../../../policy/authorization';
import { createTextValidator, type TextValidator } from '../../../policy/textValidation';
import { pickChangedFields } from '../../books/curation/editions';
import { selectStoredBook } from '../../books/curation/queries';
import { lockEditions, requireBook } from '../../books/lookup';
import { matchBooks } from '../../books/matching';
import { EMPTY_BOOK, saveUnlistedBooks } from '../../books/unlistedBooks';
import { attachPhotos, discardPhotos } from '../../media/attachments';
import { enqueueNotifications } from '../../notifications/enqueue';
import {
  countPendingSuggestions,
  findOwnSuggestion,
  findSuggestion,
  insertSuggestion,
  selectMissingBooks,
  selectPendingSuggestions,
} from './queries';

const TEXT_FIELDS: [keyof BookFields, TextKind][] = [
  ['title', 'bookTitle'],
  ['subtitle', 'bookTitle'],
  ['authors', 'catalogName'],
  ['translators', 'catalogName'],
  ['publisher', 'catalogName'],
  ['blurb', 'blurb'],
];

type NewSuggestion = Pick<BookSuggestion, 'kind' | 'status' | 'bookId' | 'fields'>;

async function validateFields(
  { validate }: TextValidator,
  fields: Partial<BookFields>,
): Promise<void> {
  for (const [name, kind] of TEXT_FIELDS) {
    for (const text of [fields[name] ?? []].flat())
      await validate(String(text), kind, `fields.${name}`);
  }
}

async function prepareEdit(
  transaction: Transaction,
  bookId: string,
  input: BookSuggestionInput,
): Promise<NewSuggestion> {
  const book = await selectStoredBook(transaction, await requireBook(transaction, bookId));
  const fields = pickChangedFields(book, input.fields);
  if (Object.keys(fields).length === 0 && !input.coverMediaId) throw new RequestError('no_changes');
  return { kind: 'edit', status: 'pending', bookId: book.id, fields };
}

async function prepareMissingBook(
  transaction: Transaction,
  viewer: Viewer,
  input: BookSuggestionInput,
): Promise<NewSuggestion> {
  const fields = pickChangedFields(EMPTY_BOOK, input.fields);
  const entry = { book: { ...EMPTY_BOOK, ...fields } };
  const [match] = await matchBooks(transaction, [entry]);
  const bookIds = match?.editionId
    ? [match.editionId]
    : await saveUnlistedBooks(transaction, viewer.id, [entry]);
  const { id: bookId, isListed } = requireFound((await lockEditions(transaction, bookIds))[0]);
  return { kind: 'missing_book', status: isListed ? 'approved' : 'pending', bookId, fields };
}

async function storeSuggestion(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  input: BookSuggestionInput,
): Promise<BookSuggestion> {
  assertCanPublish(viewer);
  const { bookId, coverMediaId, idempotencyKey } = input;
  await context.rateLimiter.consume(transaction, 'bookSuggestions', viewer.id);
  const suggestion = await (bookId
    ? prepareEdit(transaction, bookId, input)
    : prepareMissingBook(transaction, viewer, input));
  const validator = createTextValidator(context, transaction, suggestion.bookId);
  await validateFields(validator, suggestion.fields);
  if (!bookId) await validator.recordFlag({ targetType: 'book', targetId: suggestion.bookId });
  const { id } = await insertSuggestion(transaction, {
    ...suggestion,
    userId: viewer.id,
    idempotencyKey,
    fields: JSON.stringify(suggestion.fields),
  });
  if (coverMediaId && suggestion.status === 'pending')
    await attachPhotos(transaction, {
      parentType: 'book_suggestion',
      parentId: id,
      uploaderId: viewer.id,
      mediaIds: [coverMediaId],
    });
  return requireFound(await findSuggestion(transaction, { id }));
}

export function createSuggestion(
  context: ServerContext,
  viewer: Viewer,
  input: BookSuggestionInput,
): Promise<BookSuggestion> {
  const { database } = context;
  return runIdempotentWrite({
    write: () =>
      database.runTransaction(transaction => storeSuggestion(context, transaction, viewer, input)),
    findExisting: () => findOwnSuggestion(database, { ...input, userId: viewer.id }),
  });
}

export async function listPendingSuggestions(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<BookSuggestion> & { pendingCount: number }> {
  assertIsModerator(viewer);
  const rows = await selectPendingSuggestions(database, {
    afterId: decodeCursor(cursor, idSchema) ?? '0',
  });
  return { ...createPage(rows, row => row.id), ...(await countPendingSuggestions(database)) };
}

export async function listMissingBooks(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<MissingBook>> {
  assertIsModerator(viewer);
  const offset = decodeOffsetCursor(cursor);
  return createPage(await selectMissingBooks(database, { offset }), () => offset + PAGE_SIZE);
}

/** Tells the readers of suggestions that were just decided, and discards the photos that no book took. */
export async function closeSuggestions(
  context: ServerContext,
  transaction: Transaction,
  status: 'approved' | 'rejected',
  suggestions: { id: string; userId: string; bookId: string }[],
): Promise<void> {
  for (const { id, userId, bookId } of suggestions) {
    await Promise.all([
      discardPhotos(transaction, { parentType: 'book_suggestion', parentId: id }),
      enqueueNotifications(context, transaction, [userId], {
        type: `suggestion_${status}`,
        bookId,
      }),
    ]);
  }
}
