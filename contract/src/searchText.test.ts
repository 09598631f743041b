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
