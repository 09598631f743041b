import type { ProhibitedTerm } from '@derkenar/contract';
import { isWordBoundary, type Run } from './runs';

const MAX_SUFFIX_RUNS = 24;

// The suffixes of a Turkish noun in their order, without diacritics. `A` is a/e, and `H` is ı/i/u/ü.
const TURKISH_SUFFIX_SLOTS = {
  diminutive: 'cH[kg]|cH',
  derivation: 'lH[kg]|lH|sHz|cA(sHnA)?|msH',
  plural: 'lAr',
  possessive: 'H?[mn](Hz)?|s?H',
  case: '[yn]?[aeiu]|n?[dt]An?|n?Hn|y?lA|n?cA',
  relative: 'ki',
  question: 'mH',
  tense: 'y?([dt]H[mnk]?|mHs|sA[mnk]?)',
  person: 'y?H[mz]|sHn(Hz)?|nHz|lAr',
  copula: '[dt]Hr(lAr)?|y?ken',
};
const TURKISH_SUFFIXES = Object.values(TURKISH_SUFFIX_SLOTS)
  .map(slot => `(${slot.replaceAll('A', '[ae]').replaceAll('H', '[iu]')})?`)
  .join('');

const SUFFIX_PATTERNS: Record<ProhibitedTerm['matchMode'], RegExp> = {
  word: /^$/,
  turkish: new RegExp(`^${TURKISH_SUFFIXES}$`),
  english: /^[sz]?$/,
  prefix: /^/,
  substring: /^/,
};

/** Returns `letters` and the form that they take before a suffix: `salak`, `salağ`. */
export function getStems(letters: string, matchMode: ProhibitedTerm['matchMode']): Set<string> {
  const stems = new Set([letters]);
  // The k of a one-syllable word does not soften.
  if (matchMode === 'turkish' && /([aeıioöuü].*){2}/.test(letters))
    stems.add(letters.replace(/k$/, 'ğ'));
  if (matchMode === 'english')
    stems.add(letters.replace(/(ch|sh|s|x)$/, '$1e').replace(/y$/, 'ie'));
  return stems;
}

/**
 * Returns the index after the last run of the word whose stem ends before `stemEnd`, or undefined
 * if `matchMode` does not accept the rest of that word.
 */
export function findWordEnd(
  runs: Run[],
  stemEnd: number,
  matchMode: ProhibitedTerm['matchMode'],
): number | undefined {
  const pattern = SUFFIX_PATTERNS[matchMode];
  const lastStemRun = runs[stemEnd - 1] as Run;
  // One run can hold both the last letter of the stem and the first of the suffix.
  const sharedLetter = lastStemRun.count > 1 ? lastStemRun.character.baseLetter : '';
  let suffix = '';
  let wordEnd: number | undefined;
  for (let index = stemEnd; index <= stemEnd + MAX_SUFFIX_RUNS; index += 1) {
    const endsWithSymbol = index > stemEnd && runs[index - 1]?.character.kind === 'symbol';
    if (
      !endsWithSymbol &&
      isWordBoundary(runs, index) &&
      (pattern.test(suffix) || pattern.test(sharedLetter + suffix))
    ) {
      wordEnd = index;
    }
    const run = runs[index];
    if (run?.separator !== 'none') return wordEnd;
    suffix += run.character.baseLetter;
  }
  return pattern.test(suffix) ? stemEnd + MAX_SUFFIX_RUNS : wordEnd;
}
