import { normalizeSearchText } from '@derkenar/contract';

// Every prefix of a word up to this length is a lexeme, so a prefix search is an exact lookup.
const MAX_PREFIX_LENGTH = 10;

function splitWords(text: string): string[][] {
  return normalizeSearchText(text)
    .split(' ')
    .filter(Boolean)
    .map(word => Array.from(word).slice(0, MAX_PREFIX_LENGTH));
}

/** Returns the `tsvector` literal that holds each prefix of each word of `text`. */
export function buildPrefixVector(text: string): string {
  const prefixes = new Set<string>();
  for (const word of splitWords(text)) {
    let prefix = '';
    for (const character of word) prefixes.add((prefix += character));
  }
  return [...prefixes].join(' ');
}

/**
 * Returns the `tsquery` literal that needs every word of `query`, or null if it has no word. Single
 * letters before the last word match too many rows to help, and are dropped.
 */
export function buildPrefixQuery(query: string): string | null {
  const words = splitWords(query).filter(
    (word, index, allWords) => word.length > 1 || index === allWords.length - 1,
  );
  return words.map(word => word.join('')).join(' & ') || null;
}
