import { findMentions } from '@derkenar/contract';
import { find as findLinks } from 'linkifyjs';

type SegmentTarget = { url: string } | { handle: string };

interface TextSegment {
  text: string;
  target?: SegmentTarget;
}

// Many Turkish words are top-level domains, so "bitti.Ne" must not count as an address.
const EXPLICIT_ADDRESS = /^www\.|\/|\.(?:com|net|org|tr)(?:[:?#]|$)/i;
const WEB_SCHEME = /^https?:\/\//i;

/** Splits `text` into plain runs, http(s) links and mentions. The segments join to `text`. */
export function splitTextSegments(text: string): TextSegment[] {
  const links = findLinks(text, 'url', { defaultProtocol: 'https' })
    .filter(({ value, href }) => EXPLICIT_ADDRESS.test(value) && WEB_SCHEME.test(href))
    .map(({ start, end, href }) => ({
      startIndex: start,
      endIndex: end,
      // Keyboards capitalize "Https", and Android matches a scheme case-sensitively.
      target: { url: href.replace(WEB_SCHEME, scheme => scheme.toLowerCase()) },
    }));
  const mentions = findMentions(text).map(({ handle, ...range }) => ({
    ...range,
    target: { handle },
  }));
  const matches = [...links, ...mentions].sort((left, right) => left.startIndex - right.startIndex);

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { startIndex, endIndex, target } of matches) {
    if (startIndex < index) continue;
    segments.push(
      { text: text.slice(index, startIndex) },
      { text: text.slice(startIndex, endIndex), target },
    );
    index = endIndex;
  }
  return [...segments, { text: text.slice(index) }].filter(segment => segment.text !== '');
}
