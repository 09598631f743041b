import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import '../../i18n/index';
import { ExpandableText } from './ExpandableText';

test('measures the overflow again after the font scale changes', () => {
  render(<ExpandableText text="Kenar notu" lineCount={1} />);
  fireEvent(screen.getByText('Kenar notu'), 'textLayout', { nativeEvent: { lines: [{}, {}] } });
  expect(screen.getByText('Devamı')).toBeOnTheScreen();

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 0.8 } }));
  expect(screen.queryByText('Devamı')).toBeNull();
});
