import { screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton } from '../../../../test/userActions';
import { runAction } from '../runAction';

const CONFLICT = { status: 409, code: 'duplicate_plate', message: 'That plate exists.' };
const TIMEOUT = { code: 'timeout', message: 'This is taking too long.' };

beforeEach(() => renderWithProviders(<></>));

it('shows the message of a 4xx in a toast without Retry', async () => {
  expect(await runAction(() => Promise.reject(CONFLICT))).toBe(false);

  expect(await screen.findByText(CONFLICT.message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

it('passes an error to the inline handler of its code', async () => {
  const handleDuplicate = jest.fn();

  await runAction(() => Promise.reject(CONFLICT), { duplicate_plate: handleDuplicate });

  expect(handleDuplicate).toHaveBeenCalledWith(CONFLICT);
});

it('runs the action again when Retry is pressed after a timeout', async () => {
  const action = jest.fn().mockRejectedValueOnce(TIMEOUT);
  await runAction(action);

  await pressButton('Retry');

  await waitFor(() => expect(action).toHaveBeenCalledTimes(2));
});

it('rethrows a programming error', async () => {
  await expect(runAction(() => Promise.reject(new TypeError('bug')))).rejects.toThrow('bug');
});
