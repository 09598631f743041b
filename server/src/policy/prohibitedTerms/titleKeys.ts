import { normalizeSearchText, type TermMatch } from '@derkenar/contract';

const MAX_TITLE_WORDS = 16;
const MAX_KEY_LENGTH = 200;
const MAX_SUFFIX_LENGTH = 5;

export interface Word {
  key: string;
  start: number;
  end: number;
}

export function getTitleKey(title: string): string {
  return normalizeSearchText(title).replaceAll(' ', '');
}

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(/[\p{L}\p{N}\p{M}\p{Cf}]+/gu), ({ 0: word, index }) => ({
    key: getTitleKey(word),
    start: index,
    end: index + word.length,
  }));
}

/** Returns the key of each sequence of `words` that contains `match` and could be a title. */
export function getCandidateKeys(words: Word[], match: TermMatch): Set<string> {
  const keys = new Set<string>();
  const firstIndex = words.findLastIndex(word => word.start <= match.start);
  const lastIndex = words.findIndex(word => word.end >= match.end);
  if (lastIndex < 0) return keys;
  for (
    let startIndex = Math.max(0, lastIndex - MAX_TITLE_WORDS + 1);
    startIndex <= firstIndex;
    startIndex += 1
  ) {
    let key = '';
    for (const [offset, word] of words.slice(startIndex, startIndex + MAX_TITLE_WORDS).entries()) {
      key += word.key;
      if (key.length > MAX_KEY_LENGTH) break;
      if (startIndex + offset >= lastIndex) keys.add(key);
      if (startIndex + offset !== lastIndex || startIndex === firstIndex) continue;
      // A title that ends in the match can take a case suffix without an apostrophe.
      for (let length = 1; length <= MAX_SUFFIX_LENGTH && length < word.key.length; length += 1) {
        keys.add(key.slice(0, -length));
      }
    }
  }
  return keys;
}
