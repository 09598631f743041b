import type { XmlHandler } from './archive';

/** A row with more characters is reported as oversized, without its cells. */
export const MAX_ROW_LENGTH = 1024 * 1024;

interface TextCollector extends Required<XmlHandler> {
  /** Returns the text since the previous call. Text above `MAX_ROW_LENGTH` can lose its end. */
  takeText(): string;
}

/** Collects a cell's value or a shared string, without formulas and phonetic guides. */
export function createTextCollector(): TextCollector {
  let text = '';
  let isInValue = false;
  let isInPhoneticGuide = false;
  return {
    onOpen(name) {
      if (name === 'rPh') isInPhoneticGuide = true;
      isInValue = (name === 't' || name === 'v') && !isInPhoneticGuide;
    },
    onText(part) {
      if (isInValue && text.length <= MAX_ROW_LENGTH) text += part;
    },
    onClose(name) {
      if (name === 'rPh') isInPhoneticGuide = false;
      isInValue = false;
    },
    takeText() {
      const escapedText = text;
      text = '';
      if (!escapedText.includes('_x') || escapedText.length > MAX_ROW_LENGTH) return escapedText;
      // A control character is written as `_x000D_`.
      return escapedText.replace(/_x([\dA-Fa-f]{4})_/g, (_escape, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      );
    },
  };
}
