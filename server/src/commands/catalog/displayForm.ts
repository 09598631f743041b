// Turns the conventions of library and trade records into the text that readers see.
import { compile } from 'html-to-text';

const TRAILING_SEPARATOR = /(?:\s?[,;:/=]){1,3}$/;
// A final period stays after an initial, an abbreviation or another period.
const ABBREVIATION =
  /(?:(?:^|[\s.-])\p{Lu}\p{M}*|\.|\b(?:[JS]r|Dr|St|Co|Inc|Ltd|Corp|Bros|Pub|Dept|Univ|Yay|etc|v[bs])|Şti)\.$/u;
const NAME_SUFFIX = /^(?:[JS]r\.?|I{2,3})$/;
const BLOCK_TAG = /<\/?(?:p|br|div|[uo]l|li|h[1-6]|table|blockquote)(?:\s[^<>]*)?\/?>/i;
const INLINE_MARKUP =
  /<\/?(?:[abiu]|em|strong|span|font|su[bp]|img|script|style)(?:\s[^<>]*)?\/?>|&(?:[a-z]{2,8}|#x?[\da-f]{1,6});/i;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'hr'].map(selector => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'div', 'td', 'th'].map(selector => ({
      selector,
      format: 'paragraph',
      options: { leadingLineBreaks: 2, trailingLineBreaks: 2 },
    })),
  ],
});

/** Removes the ISBD punctuation that ends a value, and the brackets around a supplied one. */
export function stripLibraryPunctuation(value: string): string {
  let text = value.trim().replace(TRAILING_SEPARATOR, '').trimEnd();
  if (text.endsWith('.') && !ABBREVIATION.test(text))
    text = text.slice(0, -1).replace(TRAILING_SEPARATOR, '').trimEnd();
  // A pair of brackets can span several values, which leaves one bracket in each.
  return text.replace(/^\[([^[\]]*)\]?$|^([^[\]]*)\]$/, '$1$2');
}

/** "Tanpınar, Ahmet Hamdi, 1901-1962." gives "Ahmet Hamdi Tanpınar". `heading` names one person. */
export function formatPersonalName(heading: string): string {
  const parts = stripLibraryPunctuation(heading.replace(/\([^()]*\)/g, ''))
    .split(',')
    .map(part => part.trim())
    .filter((part, index) => part && (index === 0 || !/\d/.test(part)));
  const [surname = '', ...otherParts] = parts.filter(part => !NAME_SUFFIX.test(part));
  const suffixes = parts.filter(part => NAME_SUFFIX.test(part));
  return [[...otherParts.reverse(), surname].join(' '), ...suffixes].join(', ');
}

/** Converts HTML to paragraphs with an empty line between them. Other text is returned as it is. */
export function convertHtmlToParagraphs(text: string): string {
  const hasBlockTags = BLOCK_TAG.test(text);
  if (!hasBlockTags && !INLINE_MARKUP.test(text)) return text;
  return convertHtml(hasBlockTags ? text : text.replaceAll('\n', '<br>'))
    .split('\n')
    .map(line => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}
