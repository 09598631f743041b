import {
  isMalformedIsbn,
  normalizeSearchText,
  PAGE_SIZE,
  parseIsbn,
  type Book,
  type Page,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Executor } from '../../../core/database';
import { createPage, decodeOffsetCursor } from '../../../core/pagination';
import { buildPrefixQuery } from '../../../core/prefixSearch';
import type { Viewer } from '../../../core/session';
import { selectBooksByIsbn } from '../queries';
import { findCorrections } from './corrections';
import {
  selectCandidates,
  selectCandidatesByTitle,
  selectMatchingEditions,
  WINDOW_SIZE,
} from './queries';
import { computeRelevance, rankCandidates, type Candidate } from './ranking';

const MAX_RANKED_CORRECTION_COUNT = 20;

interface Matches {
  candidates: Candidate[];
  /** Chooses the edition of each work. */
  prefixQuery: string;
}

/** Adds to `literalMatches` the works that `text` matches after a correction, in a single window. */
async function addCorrectedMatches(
  executor: Executor,
  text: string,
  literalMatches: Matches,
): Promise<Matches> {
  const corrections = await findCorrections(executor, text);
  const texts = [text, ...corrections.texts];
  const titleMatches = await selectCandidatesByTitle(executor, {
    compactTitles: [...new Set(texts.map(title => title.replaceAll(' ', '')))],
  });
  let { candidates, prefixQuery } = literalMatches;
  const correctedQuery = buildPrefixQuery(text, corrections.alternatives);
  if (candidates.length === 0 && correctedQuery && correctedQuery !== prefixQuery) {
    prefixQuery = correctedQuery;
    candidates = await selectCandidates(executor, { text, prefixQuery, offset: 0 });
  }
  const titleMatchIds = new Set(titleMatches.map(({ workId }) => workId));
  const otherMatches = rankCandidates(
    candidates.filter(({ workId }) => !titleMatchIds.has(workId)),
    texts.slice(0, MAX_RANKED_CORRECTION_COUNT),
  );
  return { candidates: [...titleMatches, ...otherMatches].slice(0, WINDOW_SIZE), prefixQuery };
}

/** Returns the ranked window that starts at `offset`, and the first row of the next if any. */
async function findMatches(
  executor: Executor,
  text: string,
  prefixQuery: string,
  offset: number,
): Promise<Matches> {
  const candidates = await selectCandidates(executor, { text, prefixQuery, offset });
  const mayHaveTypo =
    offset === 0 &&
    candidates.length <= WINDOW_SIZE - PAGE_SIZE &&
    candidates.every(candidate => computeRelevance(text, candidate) === 0);
  if (mayHaveTypo) return addCorrectedMatches(executor, text, { candidates, prefixQuery });
  return {
    candidates: [
      ...rankCandidates(candidates.slice(0, WINDOW_SIZE), [text]),
      ...candidates.slice(WINDOW_SIZE),
    ],
    prefixQuery,
  };
}

export async function searchBooks(
  { database }: ServerContext,
  viewer: Viewer,
  query: { q: string; cursor?: string },
): Promise<Page<Book>> {
  const offset = decodeOffsetCursor(query.cursor);
  const isbn13 = parseIsbn(query.q);
  if (isbn13) {
    return {
      items: await selectBooksByIsbn(database, { viewerId: viewer.id, isbn13 }),
      nextCursor: null,
    };
  }
  const prefixQuery = buildPrefixQuery(query.q);
  if (!prefixQuery || isMalformedIsbn(query.q)) return { items: [], nextCursor: null };

  const offsetInWindow = offset % WINDOW_SIZE;
  const matches = await findMatches(
    database,
    normalizeSearchText(query.q),
    prefixQuery,
    offset - offsetInWindow,
  );
  const { items, nextCursor } = createPage(
    matches.candidates.slice(offsetInWindow),
    () => offset + PAGE_SIZE,
  );
  const books = await selectMatchingEditions(database, {
    viewerId: viewer.id,
    workIds: items.map(({ workId }) => workId),
    defaultBookIds: items.map(({ defaultBookId }) => defaultBookId),
    prefixQuery: matches.prefixQuery,
  });
  return { items: books, nextCursor };
}
