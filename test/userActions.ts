import { screen, userEvent, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until a control is enabled, and presses it. `role` is button, tab, radio or switch. */
export async function pressControl(role: string, name: Name) {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await userEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of the field with the accessible name `label`. */
export async function fillField(label: Name, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
