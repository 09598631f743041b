import { shelfSchema, type Shelf } from '@derkenar/contract';
import { truncateText } from '../../../core/prefixSearch';
import { toCompactText } from '../../books/spreadsheetCells';

const MAX_NAME_LENGTH = 100;

// Matched against a name without case, diacritics, spaces and punctuation.
const KNOWN_NAMES: Record<Shelf, RegExp> = {
  read: /^(read|finished|okudum|okundu|okunan|okuduklarim|bitti)$/,
  reading: /^((currently)?reading|okuyorum|okunuyor)$/,
  want: /^((want)?toread|want|unread|okuyacagim|okunacak|okumadim|okunmadi)$/,
  not_finished: /^((did)?notfinish(ed)?|yarim(biraktim|kaldi))$/,
};
const ABANDONED_HINT = /dnf|abandon|unfinish|dropped|gaveup|yarim|birak/;
const PAUSED_HINT = /pause|onhold|araver|beklemede/;

/** An unknown name gives a `customShelf`, with the shelf that the preview proposes for it. */
export function parseShelfName(name: string): { shelf: Shelf; customShelf?: string } {
  const text = toCompactText(name);
  const knownShelf = shelfSchema.options.find(shelf => KNOWN_NAMES[shelf].test(text));
  if (knownShelf) return { shelf: knownShelf };
  const shelf = ABANDONED_HINT.test(text)
    ? 'not_finished'
    : PAUSED_HINT.test(text)
      ? 'reading'
      : 'want';
  return { shelf, customShelf: truncateText(name, MAX_NAME_LENGTH) };
}
