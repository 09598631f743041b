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
import { RequestError, requireFound } from '../../../core/errors';
import { createPage, decodeOffsetCursor, PAGE_QUERY_LIMIT } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { upsertOverride } from './queries';

function assertIsModerator(viewer: Viewer): void {
  if (viewer.role !== 'moderator' || viewer.status !== 'active')
    throw new RequestError('forbidden');
}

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
  await upsertOverride(database, { ...term, isRemoved: false });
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
  await upsertOverride(database, { ...term, isRemoved: true });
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
