import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test('converts calendar dates through local date fields in both directions', () => {
  const onChange = jest.fn();
  render(<datePicker.Component value="2026-01-01" onChange={onChange} />);
  const [{ value, onValueChange }] = jest.mocked(DateTimePicker).mock.lastCall;
  expect(value).toEqual(new Date(2026, 0, 1, 12));

  onValueChange({}, new Date(2026, 2, 9, 0, 0));
  onValueChange({}, new Date(2026, 2, 9, 23, 59));
  expect(onChange.mock.calls).toEqual([['2026-03-09'], ['2026-03-09']]);
});

test('shows the time picker for a time of day, and reports in that form', () => {
  const onChange = jest.fn();
  render(<datePicker.Component value="20:30" onChange={onChange} />);
  const [{ mode, value, onValueChange }] = jest.mocked(DateTimePicker).mock.lastCall;
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 20, 30]);
  onValueChange({}, new Date(2026, 2, 9, 7, 5));
  expect(onChange).toHaveBeenCalledWith('07:05');
});

test('keeps its handlers across renders, and calls the latest callbacks', () => {
  const [onChange, onDismiss] = [jest.fn(), jest.fn()];
  const { rerender } = render(<datePicker.Component value="20:30" onChange={jest.fn()} />);
  const [firstProps] = jest.mocked(DateTimePicker).mock.lastCall;
  rerender(<datePicker.Component value="20:30" onChange={onChange} onDismiss={onDismiss} />);
  const [secondProps] = jest.mocked(DateTimePicker).mock.lastCall;
  expect(secondProps.onValueChange).toBe(firstProps.onValueChange);
  expect(secondProps.onDismiss).toBe(firstProps.onDismiss);

  firstProps.onValueChange({}, new Date(2026, 2, 9, 7, 5));
  firstProps.onDismiss();
  expect([onChange.mock.calls, onDismiss.mock.calls]).toEqual([[['07:05']], [[]]]);
});
