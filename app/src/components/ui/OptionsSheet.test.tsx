import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { ConfirmDialogProvider, useConfirm } from '../../context/ConfirmDialogContext';
import '../../i18n/index';
import { OptionsSheet } from './OptionsSheet';

function DeleteMenu({ onResult }) {
  const [isVisible, setIsVisible] = useState(true);
  const confirm = useConfirm();
  const onPress = () => confirm({ title: 'Silinsin mi?', confirmLabel: 'Sil' }).then(onResult);
  return (
    <OptionsSheet
      title="Gönderi"
      visible={isVisible}
      onClose={() => setIsVisible(false)}
      options={[{ label: 'Gönderiyi sil', onPress }]}
    />
  );
}

it.each([
  ['Sil', true],
  ['Vazgeç', false],
])(
  'closes and runs an option whose confirmation resolves %p as %p',
  async (answer, expectedResult) => {
    const onResult = jest.fn();
    render(<DeleteMenu onResult={onResult} />, { wrapper: ConfirmDialogProvider });
    fireEvent.press(screen.getByRole('button', { name: 'Gönderiyi sil' }));
    fireEvent.press(await screen.findByRole('button', { name: answer }));
    await waitFor(() => expect(screen.queryAllByRole('button').length).toBe(0));
    expect(onResult.mock.calls).toEqual([[expectedResult]]);
  },
);
