import type { TermMatch } from '@derkenar/contract';
import type { Executor } from '../../core/database';
import type { TextCheck, TextCheckOptions } from '../../core/prohibitedTerms';
import type { FindMatches } from './matcher';
import { selectAttachedTitles, selectMultiWordTitles, type CatalogTitle } from './queries';
import { getCandidateKeys, getTitleKey, splitWords } from './titleKeys';

// A text that needs more lookups, one for each distinct title with a refused term, is refused.
const MAX_TITLE_LOOKUPS = 8;

interface TitleTerm {
  titleKey: string;
  term: string;
}

/** Keys ignore diacritics, so a title counts only for the terms that it holds itself. */
function getTitleTerms(findMatches: FindMatches, titles: CatalogTitle[]): TitleTerm[] {
  return titles.flatMap(({ title, mainTitle }) =>
    findMatches(title).flatMap(({ term }) =>
      [title, mainTitle ?? title].map(variant => ({ titleKey: getTitleKey(variant), term })),
    ),
  );
}

function isInTitle(match: TermMatch, candidateKeys: Set<string>, titleTerms: TitleTerm[]): boolean {
  return titleTerms.some(
    ({ titleKey, term }) => term === match.term && candidateKeys.has(titleKey),
  );
}

/** Returns the result of the first match of the highest level. */
export function summarizeMatches(matches: TermMatch[]): TextCheck {
  const match = matches.find(({ level }) => level === 'refuse') ?? matches[0];
  return match ? { level: match.level, word: match.word } : { level: 'allow' };
}

/** Matches `text` and applies the rules for catalogue titles. Text without a match costs no query. */
export async function checkText(
  findMatches: FindMatches,
  executor: Executor,
  text: string,
  { attachedBookId, isName }: TextCheckOptions = {},
): Promise<TextCheck> {
  const normalizedText = text.normalize('NFC');
  const matches = findMatches(normalizedText, { isName });
  const result = summarizeMatches(matches);
  if (isName || result.level === 'allow' || (result.level === 'flag' && !attachedBookId))
    return result;

  const words = splitWords(normalizedText);
  const attachedTerms = attachedBookId
    ? getTitleTerms(findMatches, await selectAttachedTitles(executor, { bookId: attachedBookId }))
    : [];
  const catalogTerms: TitleTerm[] = [];
  let lookupCount = 0;
  let flaggedWord: string | undefined;
  for (const match of matches) {
    if (match.level === 'flag' && flaggedWord) continue;
    const candidateKeys = getCandidateKeys(words, match);
    if (isInTitle(match, candidateKeys, attachedTerms)) continue;
    flaggedWord ??= match.word;
    if (match.level === 'flag' || isInTitle(match, candidateKeys, catalogTerms)) continue;
    if (lookupCount < MAX_TITLE_LOOKUPS) {
      lookupCount += 1;
      const titles = await selectMultiWordTitles(executor, { titleKeys: [...candidateKeys] });
      catalogTerms.push(...getTitleTerms(findMatches, titles));
    }
    if (!isInTitle(match, candidateKeys, catalogTerms))
      return { level: 'refuse', word: match.word };
  }
  return flaggedWord ? { level: 'flag', word: flaggedWord } : { level: 'allow' };
}
