import { fitCoverTitle } from './coverTitle';

const bounds = { width: 72, height: 62, minFontSize: 8.5, maxFontSize: 16.5 };

it('breaks a title between words', () => {
  expect(fitCoverTitle('Kürk Mantolu Madonna', bounds).lines).toEqual([
    'Kürk',
    'Mantolu',
    'Madonna',
  ]);
});

it('reduces fontSize to keep a long word on one line', () => {
  const { fontSize, lines } = fitCoverTitle('Tutunamayanlar', bounds);
  expect(lines).toEqual(['Tutunamayanlar']);
  expect(fontSize).toBeLessThan(10);
});

it.each([
  ['40 words', 'uzun '.repeat(40), 7],
  ['one word', 'a'.repeat(200), 1],
])('ends a 200-character title of %s with an ellipsis', (_, title, expectedLineCount) => {
  const { fontSize, lines } = fitCoverTitle(title, bounds);
  expect(fontSize).toBe(bounds.minFontSize);
  expect(lines).toHaveLength(expectedLineCount);
  expect(lines.at(-1)).toMatch(/^.{1,16}…$/);
});
