import { splitMatches } from './splitMatches';

test.each([
  ['Kürk Mantolu Madonna', 'kurk MANT', '[Kürk Mantolu] Madonna'],
  ['IŞIK ve ışık', 'isik', '[IŞIK] ve [ışık]'],
  ['İnce Memed 1', 'memed ince', '[İnce Memed] 1'],
  ['Sofie’nin Dünyası', 'sofienin', '[Sofie’nin] Dünyası'],
  ['Sabahattin Ali', 'hat', 'Sabahattin Ali'],
  ['C++ (Cilt 1)', '.*(', 'C++ (Cilt 1)'],
])('splits "%s" for query "%s"', (text, query, expectedText) => {
  const segments = splitMatches(text, query);
  expect(segments.map(part => (part.isMatch ? `[${part.text}]` : part.text)).join('')).toBe(
    expectedText,
  );
});
