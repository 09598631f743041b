import type { ProhibitedTerm } from '@derkenar/contract';
import type { Executor } from '../../core/database';
import type { Logger } from '../../core/logger';
import type { ProhibitedTerms } from '../../core/prohibitedTerms';
import { checkText } from './checkText';
import { createMatcher, type FindMatches } from './matcher';
import { selectListVersion, selectOverrides } from './queries';
import { STARTING_TERMS } from './startingList';

const POLL_INTERVAL_MS = 2000;
const turkishCollator = new Intl.Collator('tr');

interface Snapshot {
  version: number;
  terms: ProhibitedTerm[];
  findMatches: FindMatches;
}

function sortTerms(terms: Iterable<ProhibitedTerm>): ProhibitedTerm[] {
  return [...terms].sort((left, right) => turkishCollator.compare(left.text, right.text));
}

// Sorting a nearly sorted list takes linear time.
const SORTED_STARTING_TERMS = sortTerms(STARTING_TERMS);

async function loadSnapshot(executor: Executor): Promise<Snapshot> {
  const termsByText = new Map(SORTED_STARTING_TERMS.map(term => [term.text, term]));
  let version = 0;
  for (const { isRemoved, revision, ...term } of await selectOverrides(executor)) {
    version += revision;
    if (isRemoved) termsByText.delete(term.text);
    else termsByText.set(term.text, { ...term, source: 'moderator' });
  }
  const terms = sortTerms(termsByText.values());
  return { version, terms, findMatches: createMatcher(terms) };
}

/** Loads the starting list with the moderators' changes applied. */
export async function loadProhibitedTerms(database: Executor): Promise<ProhibitedTerms> {
  let snapshot = await loadSnapshot(database);
  return {
    checkText: (executor, text, options) =>
      checkText(snapshot.findMatches, executor, text, options),
    findMatches: text => snapshot.findMatches(text),
    getTerms: () => snapshot.terms,
    async refresh() {
      // A load is discarded if a concurrent one finished first, since it may be the older of the two.
      while ((await selectListVersion(database)) !== snapshot.version) {
        const previousSnapshot = snapshot;
        const loadedSnapshot = await loadSnapshot(database);
        if (snapshot === previousSnapshot) snapshot = loadedSnapshot;
      }
    },
  };
}

/** Polls for other instances' changes, and returns a function that stops polling. */
export function pollProhibitedTerms(
  prohibitedTerms: ProhibitedTerms,
  logger: Logger,
): () => Promise<void> {
  let pendingRefresh: Promise<void> | undefined;
  const timer = setInterval(() => {
    pendingRefresh ??= prohibitedTerms
      .refresh()
      .catch((error: unknown) => logger.warn({ err: error }, 'prohibited terms refresh failed'))
      .finally(() => (pendingRefresh = undefined));
  }, POLL_INTERVAL_MS).unref();
  return async () => {
    clearInterval(timer);
    await pendingRefresh;
  };
}
