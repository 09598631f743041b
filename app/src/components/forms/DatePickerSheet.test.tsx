import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressControl } from '../../../testing/interactions';
import { createMemoryPlatform } from '../../../testing/memoryPlatform';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { DatePickerSheet } from './DatePickerSheet';

async function pickDate(presentation) {
  const platform = createMemoryPlatform();
  platform.datePicker.presentation = presentation;
  const onChange = jest.fn();
  await renderWithProviders(
    <DatePickerSheet
      visible
      title="Tarih"
      value="2026-01-01"
      onChange={onChange}
      onClose={jest.fn()}
    />,
    { platform },
  );
  await fireEventAsync.changeText(await screen.findByDisplayValue('2026-01-01'), '2026-03-09');
  return onChange;
}

test('reports the date of an inline picker only after confirmation', async () => {
  const onChange = await pickDate('inline');
  expect(onChange).not.toHaveBeenCalled();
  await pressControl('Bitti');
  expect(onChange.mock.calls).toEqual([['2026-03-09']]);
});

test('reports the date of a dialog picker at once', async () => {
  expect((await pickDate('dialog')).mock.calls).toEqual([['2026-03-09']]);
});
