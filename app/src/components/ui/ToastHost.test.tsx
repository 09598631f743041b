import { screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { useToast } from '../../hooks/ui/useToast';
import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';
import { Sheet } from './Sheet';

function SheetWithToast() {
  const [isVisible, setIsVisible] = useState(true);
  const { showError } = useToast();
  return (
    <Sheet title="Not" visible={isVisible} onClose={() => setIsVisible(false)}>
      <Button label="Kaydet" onPress={() => showError('Kaydedilemedi')} />
      <Button label="Vazgeç" onPress={() => setIsVisible(false)} />
    </Sheet>
  );
}

test('shows a toast above an open sheet, and keeps it after the sheet closes', async () => {
  await renderWithProviders(<SheetWithToast />);
  await pressControl('Kaydet');
  const overlay = within(screen.UNSAFE_getByType(ModalOverlay));
  expect(overlay.getByText('Kaydedilemedi')).toBeOnTheScreen();

  await pressControl('Vazgeç');
  expect(overlay.queryByText('Kaydedilemedi')).toBeNull();
  expect(await screen.findByText('Kaydedilemedi')).toBeOnTheScreen();
});
