import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import '../../i18n/index';
import { RatingInput } from './RatingInput';

function renderInput(value) {
  const handlers = { onChange: jest.fn(), onClear: jest.fn() };
  render(<RatingInput label="Puanın" value={value} {...handlers} />);
  return handlers;
}

function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

it.each([
  [0, 0.5],
  [100, 2.5],
  [120, 3],
  [219, 5],
])('converts a tap at x = %d to %d stars', (x, expectedRating) => {
  const { onChange } = renderInput(null);
  fireGesture('rating-tap', [{ x }]);
  expect(onChange.mock.calls).toEqual([[expectedRating]]);
});

it.each([
  ['commits once when a drag ends past the last star', State.END, [[5]]],
  ['commits nothing when a drag is cancelled', State.CANCELLED, []],
])('%s', (_, finalState, expectedCalls) => {
  const { onChange } = renderInput(1);
  fireGesture('rating-pan', [
    { state: State.BEGAN, x: 10 },
    { state: State.ACTIVE, x: 60 },
    { x: 150 },
    { state: finalState, x: 400 },
  ]);
  expect(onChange.mock.calls).toEqual(expectedCalls);
});

it.each([
  [3, 'increment', [[3.5]]],
  [3, 'decrement', [[2.5]]],
  [5, 'increment', []],
  [0.5, 'decrement', []],
])(
  'at %d handles the %s accessibility action within the range',
  (value, actionName, expectedCalls) => {
    const { onChange } = renderInput(value);
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);

it('announces its value and calls onClear from the clear button', () => {
  const { onClear } = renderInput(4.5);
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '5 üzerinden 4,5 puan' });
  fireEvent.press(screen.getByRole('button', { name: 'Puanı kaldır' }));
  expect(onClear).toHaveBeenCalledTimes(1);
});
