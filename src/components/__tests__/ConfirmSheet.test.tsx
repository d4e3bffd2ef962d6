import { screen, userEvent } from '@testing-library/react-native';

import { ConfirmSheet } from '..';
import { renderComponent } from './renderComponent';

it.each([
  ['Cancel', false, 1],
  ['Close', false, 1],
  ['Cancel', true, 0],
  ['Close', true, 0],
])('on %s with busy %s, calls onClose %d times', async (name, busy, expectedCallCount) => {
  const onClose = jest.fn();
  renderComponent(
    <ConfirmSheet
      visible
      busy={busy}
      title="Delete this vehicle?"
      message="Its trips remain."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
