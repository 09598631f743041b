import { normalizeSearchText } from '@derkenar/contract';

const MAX_CACHED_LENGTH = 1_000_000;

const cache = new Map<string, string>();
let cachedLength = 0;

/** `normalizeSearchText` for an import, whose stages each normalize the same titles and names. */
export function normalizeCached(text: string): string {
  let normalizedText = cache.get(text);
  if (normalizedText === undefined) {
    cachedLength += text.length;
    if (cachedLength > MAX_CACHED_LENGTH) {
      cache.clear();
      cachedLength = text.length;
    }
    cache.set(text, (normalizedText = normalizeSearchText(text)));
  }
  return normalizedText;
}
