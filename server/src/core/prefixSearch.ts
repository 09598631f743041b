import { normalizeSearchText } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

// Every prefix of a word up to this length is a lexeme, so a prefix search is an exact lookup.
export const MAX_PREFIX_LENGTH = 10;
// Terms with this many characters in total match a small share of the rows.
const MIN_SELECTIVE_LENGTH = 6;

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Returns the words of `normalizedText`, each cut to the longest indexed prefix. */
export function splitSearchWords(normalizedText: string): string[] {
  return normalizedText
    .split(' ')
    .filter(Boolean)
    .map(word => truncateText(word, MAX_PREFIX_LENGTH));
}

/** Returns the `tsvector` literal that holds each prefix of `words`, from `splitSearchWords`. */
export function joinWordPrefixes(words: Iterable<string>): string {
  // PostgreSQL removes the duplicates.
  let literal = '';
  for (const word of words) {
    let prefix = ' ';
    for (const character of word) literal += prefix += character;
  }
  return literal.trimStart();
}

/** Returns the `tsvector` literal that holds each prefix of each word of `text`. */
export function buildPrefixVector(text: string): string {
  return joinWordPrefixes(splitSearchWords(normalizeSearchText(text)));
}

/**
 * Returns the `tsquery` literal that needs every word of `query`, or null if it has no word. Single
 * letters before the last word match too many rows to help, and are dropped. `alternatives` holds,
 * by word index, other lexemes that satisfy a word.
 */
export function buildPrefixQuery(query: string, alternatives: string[][] = []): string | null {
  const terms = splitSearchWords(normalizeSearchText(query)).flatMap((word, index, words) => {
    if (index < words.length - 1 && /^\p{L}$/u.test(word)) return [];
    const lexemes = alternatives[index];
    return lexemes?.length ? `(${[word, ...lexemes].join(' | ')})` : word;
  });
  return terms.join(' & ') || null;
}

/**
 * Returns a weaker `prefixQuery` for an index scan. A term of one or two characters has so many index
 * entries that it is faster to test it on the few rows that the longer terms leave.
 */
export function omitShortTerms(prefixQuery: string): string {
  const longTerms = [...new Set(prefixQuery.split(' & '))].filter(term => term.length > 2);
  return longTerms.join('').length >= MIN_SELECTIVE_LENGTH ? longTerms.join(' & ') : prefixQuery;
}

/** Applies a query from `buildPrefixQuery` to a `tsvector` that holds only whole words. */
export function matchesWordVector(
  wordVector: Expression<unknown>,
  prefixQuery: Expression<string | null>,
): RawBuilder<boolean> {
  // The subquery appends `:*` to each lexeme, once for the statement.
  return sql`(${wordVector} @@ (
    select regexp_replace(${prefixQuery}::tsquery::text, '''[^'']+''', '\\&:*', 'g')::tsquery
  ))`;
}
