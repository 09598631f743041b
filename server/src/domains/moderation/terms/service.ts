import {
  normalizeSearchText,
  PAGE_SIZE,
  type Page,
  type ParsedRouteInput,
  type ProhibitedTerm,
  type ProhibitedTermInput,
  type prohibitedTermRoutes,
  type SentenceCheck,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { requireFound } from '../../../core/errors';
import { createPage, decodeOffsetCursor, PAGE_QUERY_LIMIT } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertIsModerator } from '../../../policy/authorization';
import { createTextValidator } from '../../../policy/textValidation';
import { recordModeratorAction } from '../auditLog';
import { upsertOverride } from './queries';

export async function listTerms(
  { prohibitedTerms }: ServerContext,
  viewer: Viewer,
  query: ParsedRouteInput<typeof prohibitedTermRoutes.listTerms>['query'],
): Promise<Page<ProhibitedTerm>> {
  assertIsModerator(viewer);
  const offset = decodeOffsetCursor(query.cursor);
  const searchText = normalizeSearchText(query.q ?? '');
  await prohibitedTerms.refresh();
  const terms = prohibitedTerms
    .getTerms()
    .filter(({ level }) => !query.level || level === query.level)
    .filter(({ text }) => !searchText || normalizeSearchText(text).includes(searchText));
  return createPage(terms.slice(offset, offset + PAGE_QUERY_LIMIT), () => offset + PAGE_SIZE);
}

export async function saveTerm(
  { database, prohibitedTerms }: ServerContext,
  viewer: Viewer,
  input: ProhibitedTermInput,
): Promise<ProhibitedTerm> {
  assertIsModerator(viewer);
  const locale = input.matchMode === 'english' ? 'en' : 'tr';
  const term = {
    ...input,
    text: input.text.replaceAll('İ', 'i').toLocaleLowerCase(locale).normalize('NFC'),
  };
  await database.runTransaction(async transaction => {
    await upsertOverride(transaction, { ...term, isRemoved: false });
    await recordModeratorAction(transaction, {
      moderatorId: viewer.id,
      action: 'save_term',
      subject: term.text,
    });
  });
  await prohibitedTerms.refresh();
  return { ...term, source: 'moderator' };
}

export async function removeTerm(
  { database, prohibitedTerms }: ServerContext,
  viewer: Viewer,
  text: string,
): Promise<void> {
  assertIsModerator(viewer);
  await prohibitedTerms.refresh();
  const term = requireFound(
    prohibitedTerms.getTerms().find(listedTerm => listedTerm.text === text),
  );
  await database.runTransaction(async transaction => {
    await upsertOverride(transaction, { ...term, isRemoved: true });
    await recordModeratorAction(transaction, {
      moderatorId: viewer.id,
      action: 'remove_term',
      subject: term.text,
    });
  });
  await prohibitedTerms.refresh();
}

export async function checkSentence(
  { database, prohibitedTerms }: ServerContext,
  viewer: Viewer,
  text: string,
): Promise<SentenceCheck> {
  assertIsModerator(viewer);
  await prohibitedTerms.refresh();
  const { level } = await prohibitedTerms.checkText(database, text);
  return { level, matches: prohibitedTerms.findMatches(text) };
}

/** Throws the error that publishing `text` would cause, and stores nothing. */
export async function checkPostText(
  context: ServerContext,
  { text, bookId }: { text: string; bookId?: string | null },
): Promise<void> {
  await context.database.runTransaction(transaction =>
    createTextValidator(context, transaction, bookId).validate(text, 'post', 'text'),
  );
}
