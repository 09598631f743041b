import { normalizeSearchText } from '@derkenar/contract';

// Apostrophes stay inside a word, as in `normalizeSearchText`.
const WORD_PATTERN = /([\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*)/u;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into runs of words that start with a word of `query`, and the text between them. */
export function splitMatches(text: string, query: string): TextSegment[] {
  const prefixes = normalizeSearchText(query).split(' ').filter(Boolean);
  const parts = text.split(WORD_PATTERN).filter(Boolean);
  const matches = parts
    .map(normalizeSearchText)
    .map(word => prefixes.some(prefix => word.startsWith(prefix)));

  const segments: TextSegment[] = [];
  parts.forEach((part, index) => {
    const isMatch = Boolean(
      part === ' ' ? matches[index - 1] && matches[index + 1] : matches[index],
    );
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += part;
    else segments.push({ text: part, isMatch });
  });
  return segments;
}
