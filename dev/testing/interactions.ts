import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses the control and settles the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, {name});
  // The handler's promise is not awaited, because it may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
