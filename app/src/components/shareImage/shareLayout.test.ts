import { createBook, createPost } from '../../../testing/contentFixtures';
import { canShareAsImage, fitShareText } from './shareLayout';

test.each([
  [{}, true],
  [{ kind: 'quotation' }, true],
  [{ kind: 'text' }, false],
  [{ isShareable: false }, false],
  [{ status: 'hidden' }, false],
])('canShareAsImage for a review with %j is %p', (fields, expected) => {
  expect(canShareAsImage(createPost({ kind: 'review', book: createBook(), ...fields }))).toBe(
    expected,
  );
});

test('fits the quotation, not its note, at the largest size', () => {
  const post = { text: 'Not', quotation: { text: 'Yazmasam deli olacaktım.', page: 73 } };
  expect(fitShareText(post, 'square')).toMatchObject({
    text: post.quotation.text,
    fontSize: 24,
    isTruncated: false,
  });
});

test.each(['kelime ', 'dize\n', 'a', '📚'])(
  'truncates 2,000 repeats of %j, later in a story',
  unit => {
    const post = { text: unit.repeat(2000), quotation: null };
    const { text } = fitShareText(post, 'square');
    expect(text).toMatch(new RegExp(`^(${unit})+${unit.trim()}…$`, 'u'));
    expect(fitShareText(post, 'story').text.length).toBeGreaterThan(text.length);
  },
);
