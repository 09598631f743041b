import type { ProhibitedTerm, TermMatch } from '@derkenar/contract';
import { getCharacter } from './characters';
import { getJoinedTerms, isPlainSpelling, splitJoinedWords } from './joinedWords';
import { canStartKey, createPrefixFilter } from './prefixFilter';
import { isWordBoundary, splitRuns, type Run } from './runs';
import { compileTerm, findMatchEnd, type CompiledTerm } from './spelling';
import { getStems } from './suffixes';
import { createTrie, insertKey, walkTrie, type TrieNode } from './trie';

/** Returns the matches in `text`, which must be in NFC, ordered by position. */
export type FindMatches = (text: string, options?: { isName?: boolean }) => TermMatch[];

interface Occurrence {
  term: CompiledTerm;
  start: number;
  end: number;
}

type Match = Occurrence & Pick<TermMatch, 'level'>;

const ASTERISK = getCharacter(0x2a);
const LEVEL_PRECEDENCE = { allow: 0, refuse: 1, flag: 2 };

// A term with more letters does not arise by chance.
const MAX_CHANCE_LETTER_COUNT = 4;
const IDENTIFIER_WINDOW_LENGTH = 20;
const MIN_HEXADECIMAL_ID_LENGTH = 8;

/** True for a short match inside a longer mix of letters and digits, such as an id in a link. */
function isInsideIdentifier(text: string, { start, end }: Occurrence): boolean {
  const word = text.slice(start, end);
  const letterCount = word.replace(/\P{L}/gu, '').length;
  const isHexadecimal = /^[\da-f-]+$/i.test(word);
  if (!isHexadecimal && letterCount > MAX_CHANCE_LETTER_COUNT) return false;
  if (isHexadecimal && /\d/.test(word) && word.length >= MIN_HEXADECIMAL_ID_LENGTH) return true;
  const prefix = /[a-z\d-]*$/i.exec(
    text.slice(Math.max(0, start - IDENTIFIER_WINDOW_LENGTH), start),
  );
  const suffix = /^[a-z\d-]*/i.exec(text.slice(end, end + IDENTIFIER_WINDOW_LENGTH));
  const surroundings = `${prefix?.[0]}${suffix?.[0]}`;
  const hasDigit = /\d/.test(surroundings);
  const hasLetter = /[a-z]/i.test(surroundings);
  const isWeakMatch = /\d/.test(word) && (isHexadecimal || letterCount < MAX_CHANCE_LETTER_COUNT);
  return isWeakMatch ? hasDigit || hasLetter : hasDigit && hasLetter;
}

/** Drops each occurrence inside an exception, or inside a match of at least its own level. */
function selectMatches(occurrences: Occurrence[]): Match[] {
  occurrences.sort(
    (left, right) =>
      left.start - right.start ||
      right.end - left.end ||
      LEVEL_PRECEDENCE[left.term.level] - LEVEL_PRECEDENCE[right.term.level],
  );
  const coveredEnds = { refuse: 0, flag: 0 };
  const matches: Match[] = [];
  for (const { term, start, end } of occurrences) {
    const { level } = term;
    if (level !== 'allow' && end > coveredEnds[level]) {
      matches.push({ level, term, start, end });
    }
    coveredEnds.flag = Math.max(coveredEnds.flag, end);
    if (level !== 'flag') coveredEnds.refuse = Math.max(coveredEnds.refuse, end);
  }
  return matches;
}

interface TermIndex {
  trie: TrieNode<CompiledTerm>;
  filter: Uint8Array;
}

function createTermIndex(terms: CompiledTerm[]): TermIndex {
  const entries = terms.flatMap(term =>
    Array.from(getStems(term.letters, term.matchMode), stem => ({ stem, term })),
  );
  const trie = createTrie<CompiledTerm>();
  for (const { stem, term } of entries) insertKey(trie, stem, term);
  return { trie, filter: createPrefixFilter(entries.map(({ stem }) => stem)) };
}

/** The terms of `wordIndex` match from the start of a word, and those of `innerIndex` from any other letter. */
function createScanner(
  wordIndex: TermIndex,
  innerIndex: TermIndex,
  { matchesJoinedTerms }: { matchesJoinedTerms: boolean },
): (text: string, runs: Run[]) => Match[] {
  return (text, runs) => {
    const occurrences: Occurrence[] = [];
    function addOccurrence(term: CompiledTerm, startIndex: number, stemEnd: number): void {
      if (term.isJoined && !matchesJoinedTerms) return;
      const endIndex = findMatchEnd(term, runs, startIndex, stemEnd);
      if (endIndex === undefined) return;
      if (term.isJoined && !isPlainSpelling(term, runs, startIndex, endIndex)) return;
      const occurrence = {
        term,
        start: (runs[startIndex] as Run).start,
        end: (runs[endIndex - 1] as Run).end,
      };
      if (!isInsideIdentifier(text, occurrence)) occurrences.push(occurrence);
    }
    for (let index = 0; index < runs.length; index += 1) {
      // A leading asterisk is emphasis, not a masked vowel.
      if (runs[index]?.character === ASTERISK) continue;
      const { trie, filter } = isWordBoundary(runs, index) ? wordIndex : innerIndex;
      if (canStartKey(filter, runs, index)) walkTrie(trie, runs, index, addOccurrence);
    }
    return selectMatches(occurrences);
  };
}

export function createMatcher(terms: ProhibitedTerm[]): FindMatches {
  const allTerms = terms.map(compileTerm);
  const substringTerms = allTerms.filter(term => term.matchMode === 'substring');
  const { prefixTerms, suffixTerms } = getJoinedTerms(allTerms);
  // A prefix variant adds no key to its term's, so both scanners share the largest index.
  const wordIndex = createTermIndex([...allTerms, ...prefixTerms]);
  const scanText = createScanner(wordIndex, createTermIndex(substringTerms), {
    matchesJoinedTerms: false,
  });
  const scanJoinedWords = createScanner(
    wordIndex,
    createTermIndex([...substringTerms, ...suffixTerms]),
    { matchesJoinedTerms: true },
  );

  return (text, { isName = false } = {}) =>
    selectMatches([
      ...scanText(text, splitRuns(text)),
      ...splitJoinedWords(text, isName).flatMap(runs => scanJoinedWords(text, runs)),
    ]).map(({ level, term, start, end }) => ({
      level,
      term: term.text,
      word: text.slice(start, end),
      start,
      end,
    }));
}
