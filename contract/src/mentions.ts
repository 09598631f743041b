import { HANDLE_MAX_LENGTH, HANDLE_MIN_LENGTH } from './limits';
import { toAsciiLowerCase } from './text';

const MAX_RESOLVED_MENTIONS = 10;

export interface Mention {
  handle: string;
  /** Index of the `@`. */
  startIndex: number;
  endIndex: number;
}

// The preceding character excludes email addresses and URL paths.
const MENTION = new RegExp(
  `(^|[^\\p{L}\\p{N}_/@])@([A-Za-z0-9_]{${HANDLE_MIN_LENGTH},${HANDLE_MAX_LENGTH}})(?![\\p{L}\\p{N}_@])`,
  'gu',
);

/** Returns each `@handle` of `text`, in order. */
export function findMentions(text: string): Mention[] {
  return [...text.matchAll(MENTION)].map(match => {
    const [fullMatch, prefix = '', handle = ''] = match;
    return {
      handle: toAsciiLowerCase(handle),
      startIndex: match.index + prefix.length,
      endIndex: match.index + fullMatch.length,
    };
  });
}

/** Returns the first `MAX_RESOLVED_MENTIONS` distinct handles of `text`: the ones to look up. */
export function findMentionedHandles(text: string): string[] {
  const handles = new Set(findMentions(text).map(mention => mention.handle));
  return [...handles].slice(0, MAX_RESOLVED_MENTIONS);
}
