import { renderHook } from '@testing-library/react-native';
import { useThreadScroll } from './useThreadScroll';

const createRow = (id, fields = {}) => ({ id, comment: { id, ...fields } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [500, [1, 2]],
  [10_000, [1]],
])('when a sent comment moves after %i ms, scrolls to rows %j', async (delayMs, expected) => {
  const { result, rerender } = await renderHook(rows => useThreadScroll(rows), {
    initialProps: [createRow('1')],
  });
  const scrollToIndex = jest.fn();
  result.current.current = { scrollToIndex };
  await rerender([createRow('1'), createRow('key', { draft: {} })]);
  jest.advanceTimersByTime(delayMs);
  await rerender([createRow('1'), createRow('2'), createRow('3', { idempotencyKey: 'key' })]);
  jest.runOnlyPendingTimers();
  expect(scrollToIndex.mock.calls.map(([{ index }]) => index)).toEqual(expected);
});
