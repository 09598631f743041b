// Names, handles and hashtags join words without a separator.
import { splitRuns, type Run } from './runs';
import type { CompiledTerm } from './spelling';

// Few ordinary words start with a refused term of this length.
const MIN_PREFIX_LENGTH = 6;
const SHORT_PREFIX_SLURS = ['ibne', 'amcık', 'çıfıt', 'bitch', 'nigga'];
// Other slurs also end ordinary words: "adamcık", "yesillik".
const SUFFIX_SLURS = [
  'ibne',
  'kaltak',
  'sürtük',
  'kevaşe',
  'yarrak',
  'göt veren',
  'bitch',
  'nigga',
  'nigger',
];

const TAG_PATTERN = /[#@](?<![\p{L}\p{N}/].)[\p{L}\p{N}_#]+/gu;
const CAMEL_CASE_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/u;

/** Returns the variants of `terms` that match at the start, and at the end, of a longer word. */
export function getJoinedTerms(
  terms: CompiledTerm[],
): Record<'prefixTerms' | 'suffixTerms', CompiledTerm[]> {
  const slurs = terms.filter(term => term.level === 'refuse');
  return {
    prefixTerms: slurs
      .filter(
        ({ letters, matchMode, text }) =>
          matchMode !== 'word' &&
          (letters.length >= MIN_PREFIX_LENGTH || SHORT_PREFIX_SLURS.includes(text)),
      )
      .map(term => ({ ...term, matchMode: 'prefix', isJoined: true })),
    suffixTerms: slurs
      .filter(({ matchMode, text }) => matchMode !== 'word' && SUFFIX_SLURS.includes(text))
      .map(term => ({ ...term, matchMode: 'word', isJoined: true })),
  };
}

/** A joined term counts only in unbroken letters, and not where a letter follows a digit, as in an id. */
export function isPlainSpelling(
  term: CompiledTerm,
  runs: Run[],
  startIndex: number,
  endIndex: number,
): boolean {
  const wordRuns = runs.slice(startIndex, endIndex);
  const separatorCount = wordRuns.slice(1).filter(run => run.separator !== 'none').length;
  const hasLetterAfterDigit = wordRuns.some(
    ({ character, separator }, offset) =>
      character.kind === 'letter' &&
      separator === 'none' &&
      runs[startIndex + offset - 1]?.character.kind === 'digit',
  );
  return separatorCount < term.wordCount && !hasLetterAfterDigit;
}

function splitCamelCaseRuns(text: string, textOffset: number): Run[] {
  let nextOffset = textOffset;
  return text.split(CAMEL_CASE_BOUNDARY).flatMap(part => {
    const offset = nextOffset;
    nextOffset += part.length;
    return splitRuns(part).map(run => ({
      ...run,
      start: run.start + offset,
      end: run.end + offset,
    }));
  });
}

/** Returns the runs of a whole name, or of each hashtag and mention, split at camel case. */
export function splitJoinedWords(text: string, isName: boolean): Run[][] {
  if (isName) return [splitCamelCaseRuns(text, 0)];
  return Array.from(text.matchAll(TAG_PATTERN), tag => splitCamelCaseRuns(tag[0], tag.index));
}
