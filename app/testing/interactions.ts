import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the last matching control, which is the topmost one when a sheet or dialog is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await fireEventAsync.press(controls[controls.length - 1]);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
