// A table of the keys' first three letter classes. It rules out most start indexes before a trie walk.
import { getCharacter, getCodePoints, LETTER_CLASS_COUNT } from './characters';
import type { Run } from './runs';

const PREFIX_LENGTH = 3;
const MAX_SCANNED_RUNS = 6;
const PARTIAL_PREFIX = 1;
const COMPLETE_PREFIX = 2;

export function createPrefixFilter(keys: string[]): Uint8Array {
  const filter = new Uint8Array(LETTER_CLASS_COUNT ** PREFIX_LENGTH);
  for (const key of keys) {
    const letterClasses = getCodePoints(key)
      .map(codePoint => getCharacter(codePoint).letterClass)
      .filter((letterClass, index, allClasses) => letterClass !== allClasses[index - 1]);
    let prefix = 0;
    for (const letterClass of letterClasses.slice(0, PREFIX_LENGTH)) {
      prefix = prefix * LETTER_CLASS_COUNT + letterClass;
      filter[prefix] ||= PARTIAL_PREFIX;
    }
    filter[prefix] = COMPLETE_PREFIX;
  }
  return filter;
}

/** False only if no key can start at `runs[startIndex]`. */
export function canStartKey(filter: Uint8Array, runs: Run[], startIndex: number): boolean {
  const endIndex = Math.min(runs.length, startIndex + MAX_SCANNED_RUNS);
  let prefix = 0;
  let previousClass = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const { letterClass } = (runs[index] as Run).character;
    if (letterClass === 0) return true;
    if (letterClass === previousClass) continue;
    previousClass = letterClass;
    prefix = prefix * LETTER_CLASS_COUNT + letterClass;
    if (filter[prefix] !== PARTIAL_PREFIX) return filter[prefix] === COMPLETE_PREFIX;
  }
  return true;
}
