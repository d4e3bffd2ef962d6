import { screen, waitFor } from '@testing-library/react-native';

import type { Job, Role } from '../../src/redux/api';
import { advanceServerClock, createAccount } from '../api/accounts';
import { requestRide } from '../api/jobs';
import { createOnlineDriver } from '../api/roles';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

async function renderRideOffer(role: Role = 'driver') {
  const app = await renderApp({ account: await createOnlineDriver(), role });
  const customer = await createAccount({ name: 'Lucía Pérez' });
  const job = await requestRide(customer);
  await screen.findByText('New request');
  return { app, customer, job };
}

describe('an offer', () => {
  it('opens its job when accepted while another role is shown', async () => {
    await renderRideOffer('customer');

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Arrived' })).toBeOnTheScreen();
  });

  it('rings until it is answered', async () => {
    const { ringer } = (await renderRideOffer()).app.fakes;
    await waitFor(() => expect(ringer.start).toHaveBeenCalledTimes(1));
    expect(ringer.stop).not.toHaveBeenCalled();

    await pressButton('Accept');

    await screen.findByRole('button', { name: 'Arrived' });
    expect(ringer.stop).toHaveBeenCalledTimes(1);
  });

  it('returns to dispatch when declined', async () => {
    const { customer, job } = await renderRideOffer();

    await pressButton('Decline');

    await waitFor(() => expect(screen.queryByText('New request')).not.toBeOnTheScreen());
    await waitFor(async () =>
      expect((await customer.api.get<Job>(`/jobs/${job.id}`)).status).toBe('no_driver'),
    );
  });

  it('closes with a message when the server expires it', async () => {
    await renderRideOffer();

    await advanceServerClock(20_000);

    await waitFor(() => expect(screen.queryByText('New request')).not.toBeOnTheScreen());
    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  });
});
