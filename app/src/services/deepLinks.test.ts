import { buildShareUrl, parseDeepLink } from './deepLinks';

test.each([
  ['posts/12', { name: 'PostDetail', params: { postId: '12' } }],
  ['books/7', { name: 'BookDetail', params: { bookId: '7' } }],
  ['users/kitap_kurdu', { name: 'Profile', params: { handle: 'kitap_kurdu' } }],
])('builds and parses links to %s', (path, target) => {
  const shareUrl = buildShareUrl('https://kitap.example', target);
  expect(shareUrl).toBe(`https://kitap.example/open/${path}`);
  expect(parseDeepLink(shareUrl)).toEqual(target);
  expect(parseDeepLink(`${shareUrl}/?utm_source=mail#top`)).toEqual(target);
  expect(parseDeepLink(`derkenar://${path}`)).toEqual(target);
});

test.each([
  'derkenar://',
  'derkenar://auth?code=abc',
  'derkenar://Settings',
  'derkenar://posts/',
  'derkenar://posts/..',
  'derkenar://posts/%E0%A4%A',
  'https://kitap.example/posts/12',
])('returns null for %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});
