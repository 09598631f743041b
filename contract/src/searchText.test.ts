import { expect, test } from 'vitest';
import { PROVINCES } from './provinces';
import { normalizeSearchText } from './searchText';

test.each([
  ['Işık', 'isik'],
  ['IŞIK', 'isik'],
  ['ışık', 'isik'],
  ['İNCE MEMED 1', 'ince memed 1'],
  ['Sofie’nin  Dünyası!', 'sofienin dunyasi'],
  ['Aşk-ı Memnû', 'ask i memnu'],
])('folds %s to %s', (input, expected) => {
  expect(normalizeSearchText(input)).toBe(expected);
});

test('keeps the 81 provinces distinct', () => {
  expect(new Set(PROVINCES.map(normalizeSearchText)).size).toBe(81);
});

test('folds each Latin character alike with and without a character of another script', () => {
  for (let code = 0; code < 0x250; code += 1) {
    const text = '_a__b _ c_'.split('_').join(String.fromCharCode(code));
    expect(`${normalizeSearchText(text)} ж`).toBe(normalizeSearchText(`${text} Ж`));
  }
});
