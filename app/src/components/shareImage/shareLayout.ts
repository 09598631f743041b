import type { BookSummary, Post } from '@derkenar/contract';

export const IMAGE_WIDTH_PIXELS = 1080;
/** Every length of a share image is in units, of which its width has this many. */
export const IMAGE_WIDTH_UNITS = 360;
export const LINE_HEIGHT_RATIO = 1.45;

export const SHARE_FORMATS = {
  story: { height: 640, textHeight: 300 },
  square: { height: 360, textHeight: 164 },
} as const;
export type ShareFormat = keyof typeof SHARE_FORMATS;

const TEXT_WIDTH = 280;
const MAX_FONT_SIZE = 24;
const MIN_FONT_SIZE = 12;

export type ShareablePost = Post & { book: BookSummary };

export function canShareAsImage(post: Post): post is ShareablePost {
  return (
    post.isShareable && post.status === 'visible' && post.kind !== 'text' && post.book !== null
  );
}

/** Returns a generous estimate in ems. Browsers have no `onTextLayout` to measure with. */
function estimateWidth(text: string): number {
  return [...text].reduce((width, character) => {
    if (/[\s.,;:'’!iıljtfr]/u.test(character)) return width + 0.36;
    if (/[^\u0020-\u024f“”]/u.test(character)) return width + 1.25;
    if (/[mw]/i.test(character)) return width + 0.95;
    return width + (/\p{Lu}/u.test(character) ? 0.72 : 0.58);
  }, 0);
}

/** Returns the length of the longest prefix of `text` that fits in `lineCount` lines. */
function countFittingCharacters(text: string, fontSize: number, lineCount: number): number {
  const lineWidth = TEXT_WIDTH / fontSize;
  let lineNumber = 1;
  let offset = 0;
  let length = 0;
  for (const token of text.match(/\s|\S+/g) ?? []) {
    const isWord = token.trim() !== '';
    if (token === '\n' || (isWord && offset > 0 && offset + estimateWidth(token) > lineWidth)) {
      lineNumber += 1;
      offset = 0;
    }
    for (const character of token) {
      const width = character === '\n' ? 0 : estimateWidth(character);
      // A word that is longer than a line breaks anywhere.
      const isBroken = isWord && offset + width > lineWidth;
      lineNumber += Number(isBroken);
      offset = (isBroken ? 0 : offset) + width;
      if (lineNumber > lineCount) return length;
      length += character.length;
    }
  }
  return length;
}

interface FittedText {
  text: string;
  fontSize: number;
  lineCount: number;
  isTruncated: boolean;
}

/** Returns the post's quotation or review at the largest size that fits, truncated if none does. */
export function fitShareText(
  post: Pick<Post, 'text' | 'quotation'>,
  format: ShareFormat,
): FittedText {
  const { text } = post.quotation ?? post;
  for (let fontSize = MAX_FONT_SIZE; ; fontSize -= 1) {
    const lineCount = Math.floor(SHARE_FORMATS[format].textHeight / (fontSize * LINE_HEIGHT_RATIO));
    const length = countFittingCharacters(text, fontSize, lineCount);
    if (length === text.length) return { text, fontSize, lineCount, isTruncated: false };
    if (fontSize === MIN_FONT_SIZE) {
      const prefix = text
        .slice(0, length)
        .trimEnd()
        .replace(/\s*\S{1,24}$/u, '');
      return { text: `${prefix}…`, fontSize, lineCount, isTruncated: true };
    }
  }
}
