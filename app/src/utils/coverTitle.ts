const ELLIPSIS = '…';
const FONT_SIZE_STEP_COUNT = 16;

/** Upper bounds of Playfair Display Bold's advance widths, in em; other characters count as 1. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/\p{M}/u, 0],
  [/[ '’.,]/, 0.27],
  [/[:;!()ijlı]/, 0.32],
  [/[ftIJ]/, 0.38],
  [/[-?acersvyz]/, 0.52],
  [/[wDGHNOQ]/, 0.8],
  [/[m&…]/, 0.9],
  [/[MW]/, 0.97],
  [/[a-zFLSZ]/, 0.61],
  [/[\dEPY]/, 0.65],
  [/[A-Z]/, 0.71],
];

interface TitleBounds {
  width: number;
  /** The largest sum of the lines' font sizes. */
  height: number;
  minFontSize: number;
  maxFontSize: number;
}

function measureText(text: string): number {
  let width = 0;
  for (const character of text.normalize('NFD')) {
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
  }
  return width;
}

function wrapWords(words: readonly { text: string; width: number }[], maxWidth: number): string[] {
  const spaceWidth = measureText(' ');
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const word of words) {
    lineWidth += spaceWidth + word.width;
    if (lineWidth <= maxWidth) {
      lines.push(`${lines.pop() ?? ''} ${word.text}`);
    } else {
      lines.push(word.text);
      lineWidth = word.width;
    }
  }
  return lines;
}

function truncateLine(line: string, maxWidth: number): string {
  let prefix = '';
  for (const character of line) {
    if (measureText(prefix + character + ELLIPSIS) > maxWidth) break;
    prefix += character;
  }
  return prefix.trimEnd() + ELLIPSIS;
}

/**
 * Breaks `title` between words at the largest font size that fits `bounds`.
 * What does not fit at `minFontSize` ends in an ellipsis.
 */
export function fitCoverTitle(
  title: string,
  { width, height, minFontSize, maxFontSize }: TitleBounds,
): { fontSize: number; lines: string[] } {
  const words = (title.match(/\S+/g) ?? []).map(text => ({ text, width: measureText(text) }));
  const maxWordWidth = Math.max(0, ...words.map(word => word.width));

  for (let step = 0; step < FONT_SIZE_STEP_COUNT; step += 1) {
    const fontSize = maxFontSize - ((maxFontSize - minFontSize) * step) / FONT_SIZE_STEP_COUNT;
    if (maxWordWidth * fontSize > width) continue;
    const lines = wrapWords(words, width / fontSize);
    if (lines.length * fontSize <= height) return { fontSize, lines };
  }

  const maxLineWidth = width / minFontSize;
  const maxLineCount = Math.floor(height / minFontSize);
  const allLines = wrapWords(words, maxLineWidth);
  const lines = allLines.slice(0, maxLineCount).map((line, index) => {
    const precedesOmittedLines = index === maxLineCount - 1 && allLines.length > maxLineCount;
    return precedesOmittedLines || measureText(line) > maxLineWidth
      ? truncateLine(line, maxLineWidth)
      : line;
  });
  return { fontSize: minFontSize, lines };
}
