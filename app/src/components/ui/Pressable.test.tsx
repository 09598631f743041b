import { fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Pressable } from './Pressable';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

test.each([
  ['tab', 1],
  ['switch', 1],
  ['button', 0],
])('a %s plays %d haptics, and calls onPress when the device has none', (role, expectedCount) => {
  jest.mocked(selectionAsync).mockReset().mockRejectedValue(new Error('No haptic engine'));
  const onPress = jest.fn();
  render(<Pressable role={role} onPress={onPress} />);
  fireEvent.press(screen.getByRole(role));
  expect(selectionAsync).toHaveBeenCalledTimes(expectedCount);
  expect(onPress).toHaveBeenCalledTimes(1);
});
