// Spoiler marks on posts, comments and messages, and the progress that they are compared with.
import {
  getSpoilerView,
  type Spoiler,
  type SpoilerFields,
  type SpoilerInput,
  type WorkProgress,
} from '@derkenar/contract';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Executor } from '../../core/database';
import {
  db,
  defineOptionalRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../core/query';
import type { Viewer } from '../../core/session';
import { getBookSummaryFields } from './fields';
import { assertPageInBook, requireBook } from './lookup';

export const findWorkProgress = defineOptionalRowQuery(
  ({ userId, workId }: Params<{ userId: string; workId: string }>) =>
    db
      .selectFrom('books')
      .innerJoin('shelf_items', 'shelf_items.book_id', 'books.id')
      .select(
        selectFields<WorkProgress>({
          book: jsonBuildObject(getBookSummaryFields('books')),
          currentPage: sql`shelf_items.current_page`,
          hasFinished: sql`bool_or(shelf_items.shelf = 'read' or exists (
          select from readings where user_id = ${userId} and book_id = books.id and outcome = 'finished'
        )) over ()`,
        }),
      )
      .where('books.work_id', '=', workId)
      .where('shelf_items.user_id', '=', userId)
      .orderBy(sql`shelf_items.shelf = 'reading'`, 'desc')
      .orderBy('shelf_items.updated_at', 'desc')
      .limit(1),
);

/** Returns a function that tells whether a mark is masked for `viewer`. It reads each work's progress once. */
export function createMaskCheck(
  executor: Executor,
  viewer: Viewer,
): (spoiler: Spoiler) => Promise<boolean> {
  const progressByWorkId = new Map<string | null, WorkProgress | undefined>();
  return async spoiler => {
    const { workId } = spoiler;
    if (workId && !progressByWorkId.has(workId))
      progressByWorkId.set(workId, await findWorkProgress(executor, { userId: viewer.id, workId }));
    return getSpoilerView(spoiler, progressByWorkId.get(workId) ?? null).isMasked;
  };
}

/** An edit that names neither field keeps the stored mark, and with it the mark's edition. */
export function hasSpoilerInput({ isSpoiler, spoilerPage }: SpoilerInput): boolean {
  return isSpoiler !== undefined || spoilerPage !== undefined;
}

export interface SpoilerMark {
  isSpoiler: boolean;
  spoilerBookId?: string;
  spoilerPage?: number | null;
  spoilerFraction?: number;
}

/** Places a writer's mark in their own edition of the book `contextBookId`. */
export async function resolveSpoilerMark(
  executor: Executor,
  writer: Viewer,
  { isSpoiler, spoilerPage }: SpoilerInput,
  contextBookId?: string | null,
): Promise<SpoilerMark> {
  if (!isSpoiler && !spoilerPage) return { isSpoiler: false };
  if (!contextBookId) return { isSpoiler: true, spoilerPage };
  const contextBook = await requireBook(executor, contextBookId);
  const progress = await findWorkProgress(executor, {
    userId: writer.id,
    workId: contextBook.workId,
  });
  const book = progress?.book ?? contextBook;
  assertPageInBook(book, spoilerPage, 'spoilerPage');
  const spoilerFraction = spoilerPage && book.pageCount ? spoilerPage / book.pageCount : undefined;
  return { isSpoiler: true, spoilerBookId: book.id, spoilerPage, spoilerFraction };
}

interface SpoilerColumns {
  is_spoiler: Expression<boolean>;
  spoiler_book_id: Expression<string>;
  spoiler_page: Expression<number | null>;
  spoiler_fraction: Expression<number>;
}

export function getSpoilerColumns(mark: Params<SpoilerMark>): SpoilerColumns {
  return {
    is_spoiler: mark.isSpoiler,
    spoiler_book_id: mark.spoilerBookId,
    spoiler_page: mark.spoilerPage,
    spoiler_fraction: mark.spoilerFraction,
  };
}

export function getSpoilerFields(itemAlias: string): Fields<SpoilerFields> {
  const item = sql.table(itemAlias);
  return {
    spoilerPage: sql`${item}.spoiler_page`,
    spoiler: sql`case when ${item}.is_spoiler then json_build_object(
      'bookId', ${item}.spoiler_book_id::text,
      'workId', (select work_id::text from books where books.id = ${item}.spoiler_book_id),
      'page', ${item}.spoiler_page, 'fraction', ${item}.spoiler_fraction
    ) end`,
  };
}
