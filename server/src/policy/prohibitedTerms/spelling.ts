// The trie compares letters only. These rules decide whether their spelling counts as the term.
import type { ProhibitedTerm } from '@derkenar/contract';
import { isWordBoundary, splitRuns, type Run } from './runs';
import { findWordEnd } from './suffixes';

// Shorter terms arise by chance from neighbouring words, or inside a word that is spelled out.
const MIN_FRAGMENTED_LENGTH = 6;
const MIN_EMBEDDED_LENGTH = 4;

export interface CompiledTerm extends ProhibitedTerm {
  /** The folded text, with one space between words. */
  spelling: string;
  letters: string;
  wordCount: number;
  /** True for a variant from `getJoinedTerms`. */
  isJoined?: boolean;
}

function getSpelling(runs: Run[]): string {
  return runs
    .map(run => (run.separator === 'none' ? '' : ' ') + run.character.value.repeat(run.count))
    .join('')
    .trimStart();
}

// Each change of the list rebuilds the matcher from the same starting terms.
const compiledTermCache = new WeakMap<ProhibitedTerm, CompiledTerm>();

export function compileTerm(term: ProhibitedTerm): CompiledTerm {
  const cachedTerm = compiledTermCache.get(term);
  if (cachedTerm) return cachedTerm;
  const spelling = getSpelling(splitRuns(term.text));
  const words = spelling.split(' ');
  const letters = words.join('');
  const compiledTerm = { spelling, letters, wordCount: words.length, ...term };
  compiledTermCache.set(term, compiledTerm);
  return compiledTerm;
}

/** An exception matches in any case, but in no disguise: `book` must not exempt `boook`. */
function isLiteralSpelling(stemRuns: Run[], { spelling }: CompiledTerm): boolean {
  const actualSpelling = getSpelling(stemRuns);
  return (
    actualSpelling.length === spelling.length &&
    spelling.split('').every((letter, index) => {
      const actualLetter = actualSpelling[index];
      if (actualLetter === 'I') return letter === 'i' || letter === 'ı';
      return actualLetter === letter || (actualLetter === 'ğ' && letter === 'k');
    })
  );
}

function isSingleLetter(runs: Run[], index: number): boolean {
  return (
    runs[index]?.character.kind === 'letter' &&
    isWordBoundary(runs, index) &&
    isWordBoundary(runs, index + 1)
  );
}

/** Returns the index after the match of `term` whose stem is `runs[startIndex..stemEnd)`, if it is one. */
export function findMatchEnd(
  term: CompiledTerm,
  runs: Run[],
  startIndex: number,
  stemEnd: number,
): number | undefined {
  const lastRun = runs[stemEnd - 1] as Run;
  if ('!*|'.includes(lastRun.character.value)) return undefined;
  const stemRuns = runs.slice(startIndex, stemEnd);
  if (term.level === 'allow')
    return isLiteralSpelling(stemRuns, term)
      ? findWordEnd(runs, stemEnd, term.matchMode)
      : undefined;
  // "51k" is a number.
  if (stemRuns.filter(run => run.character.kind === 'letter').length < Math.min(2, stemRuns.length))
    return undefined;
  const wordEnd = findWordEnd(runs, stemEnd, term.matchMode);
  if (wordEnd === undefined) return undefined;

  const wordCount = 1 + stemRuns.slice(1).filter(run => run.separator === 'space').length;
  if (wordCount <= term.wordCount) return wordEnd;
  if (!isWordBoundary(runs, startIndex)) return undefined;

  const isSpelledOut = stemRuns.every((_run, offset) =>
    isWordBoundary(runs, startIndex + offset + 1),
  );
  if (isSpelledOut) {
    const isEmbedded = isSingleLetter(runs, startIndex - 1) || isSingleLetter(runs, stemEnd);
    return isEmbedded && term.letters.length < MIN_EMBEDDED_LENGTH ? undefined : wordEnd;
  }
  // The parts of an English compound are ordinary words: "wet back".
  const canBeFragmented =
    term.level === 'refuse' &&
    term.matchMode !== 'english' &&
    term.letters.length >= MIN_FRAGMENTED_LENGTH;
  return canBeFragmented ? findWordEnd(runs, stemEnd, 'turkish') : undefined;
}
