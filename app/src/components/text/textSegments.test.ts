import { splitTextSegments } from './textSegments';

test.each([
  ['Bak: https://example.com/a?b=1.', [{ url: 'https://example.com/a?b=1' }]],
  ['Https://example.com', [{ url: 'https://example.com' }]],
  ['@Defne, example.com.tr dedi', [{ handle: 'defne' }, { url: 'https://example.com.tr' }]],
  ['https://example.com/?okur=@defne', [{ url: 'https://example.com/?okur=@defne' }]],
  ['Kitap bitti.Ne güzeldi', []],
  ['okur@example.com', []],
  ['javascript:alert(1) ftp://example.com/a file:///notlar.txt', []],
])('finds the targets of %j and keeps every character', (text, expectedTargets) => {
  const segments = splitTextSegments(text);
  expect(segments.flatMap(segment => segment.target ?? [])).toEqual(expectedTargets);
  expect(segments.map(segment => segment.text).join('')).toBe(text);
});
