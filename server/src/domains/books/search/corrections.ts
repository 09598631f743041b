import type { Executor } from '../../../core/database';
import { MAX_PREFIX_LENGTH, truncateText } from '../../../core/prefixSearch';
import { selectKnownLexemes } from './queries';

const ALPHABET = 'aeioubcdfghjklmnpqrstvwxyz';
const CORRECTABLE_WORD = /^[a-z\d]{1,30}$/;
const MAX_CORRECTED_WORD_COUNT = 8;
// A shorter word is one edit away from too many others to search for them all.
const MIN_ALTERNATIVE_LENGTH = 4;
const MAX_ALTERNATIVE_COUNT = 12;

interface Corrections {
  /** The query with one word replaced. */
  texts: string[];
  /** By word index, the lexemes that the word may have been meant as. */
  alternatives: string[][];
}

/** Returns the strings one edit away: transpositions, insertions, substitutions, then deletions. */
function listEdits(word: string): string[] {
  if (!CORRECTABLE_WORD.test(word)) return [];
  const splits = Array.from({ length: word.length + 1 }, (_value, index) => ({
    head: word.slice(0, index),
    tail: word.slice(index),
  }));
  const edits = new Set<string>();
  for (const { head, tail } of splits)
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
  for (const removedCount of [0, 1]) {
    for (const { head, tail } of splits) {
      for (const letter of ALPHABET) edits.add(head + letter + tail.slice(removedCount));
    }
  }
  for (const { head, tail } of splits) edits.add(head + tail.slice(1));
  edits.delete(word);
  return [...edits];
}

function getLexeme(word: string): string {
  return truncateText(word, MAX_PREFIX_LENGTH);
}

/** Keeps the indexed spellings of each word. The last word may be incomplete. */
async function filterKnownSpellings(
  executor: Executor,
  spellings: string[][],
): Promise<string[][]> {
  const joinLexemes = (words: string[][]): string =>
    [...new Set(words.flat().map(getLexeme))].join(' ');
  const { lexemes } = await selectKnownLexemes(executor, {
    words: joinLexemes(spellings.slice(0, -1)),
    prefixes: joinLexemes(spellings.slice(-1)),
  });
  const knownLexemes = new Set(lexemes);
  return spellings.map(words => words.filter(word => knownLexemes.has(getLexeme(word))));
}

/** Corrects the words of normalized `text` that no book has, or any word if all are known. */
export async function findCorrections(executor: Executor, text: string): Promise<Corrections> {
  const words = text.split(' ');
  const knownWords = await filterKnownSpellings(
    executor,
    words.map(word => [word]),
  );
  const allIndexes = [...words.keys()];
  const unknownIndexes = allIndexes.filter(index => knownWords[index]?.length === 0);
  const indexes = (unknownIndexes.length > 0 ? unknownIndexes : allIndexes).slice(
    0,
    MAX_CORRECTED_WORD_COUNT,
  );
  const spellings = await filterKnownSpellings(
    executor,
    words.map((word, index) => (indexes.includes(index) ? listEdits(word) : [])),
  );
  return {
    texts: spellings.flatMap((edits, index) =>
      edits.map(edit => words.with(index, edit).join(' ')),
    ),
    alternatives: spellings.map(edits =>
      [...new Set(edits.map(getLexeme))]
        .filter(lexeme => lexeme.length >= MIN_ALTERNATIVE_LENGTH && !/\d/.test(lexeme))
        .slice(0, Math.ceil(MAX_ALTERNATIVE_COUNT / indexes.length)),
    ),
  };
}
