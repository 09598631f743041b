import { act, render, renderHook, screen } from '@testing-library/react-native';
import { ToastHost } from '../../components/ui/ToastHost';
import { useToast } from './useToast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a toast when the timeout of the previous one elapses before the render', () => {
  const toast = renderHook(useToast).result.current;
  render(<ToastHost />);
  act(() => toast.showInfo('Gönderin sırada.'));

  act(() => {
    toast.showSuccess('Hesabın silindi.');
    jest.runOnlyPendingTimers();
  });
  expect(screen.getByText('Hesabın silindi.')).toBeOnTheScreen();

  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Hesabın silindi.')).toBeNull();
});
