import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until a control is enabled, and presses it. `role` is button, tab, radio or switch. */
export async function pressControl(role: string, name: Name) {
  await screen.findByRole(role, { name, disabled: false });
  // The control can remount before `findByRole` resolves.
  await userEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of the field with the accessible name `label`. */
export async function fillField(label: Name, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/**
 * Enters a one-time code in one event, as autofill does. Its last digit submits it, so the field
 * can unmount before the remaining events of `userEvent.paste`.
 */
export async function fillCode(code: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);
}
