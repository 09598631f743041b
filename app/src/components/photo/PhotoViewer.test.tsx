import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { PhotoViewer } from './PhotoViewer';

test('pages and closes without a swipe', async () => {
  const photos = ['Raf', 'Vapur'].map(altText => ({
    url: `file:///${altText}.jpg`,
    width: 4,
    height: 3,
    altText,
  }));
  const onClose = jest.fn();
  await renderWithProviders(<PhotoViewer photos={photos} initialIndex={0} onClose={onClose} />);

  await pressControl('Sonraki fotoğraf');
  expect(screen.getByText('Vapur')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sonraki fotoğraf' })).toBeDisabled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Vapur');
  await pressControl('Önceki fotoğraf');

  const dismissEvent = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  await fireEventAsync(screen.getByText('Raf'), dismissEvent);
  await pressControl('Kapat');
  expect(onClose).toHaveBeenCalledTimes(2);
});
