import { screen, waitFor } from '@testing-library/react-native';

import type { Job } from '../../src/redux/api';
import { advanceServerClock, createAccount } from '../api/accounts';
import { acceptOffer, requestRide } from '../api/jobs';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createOnlineDriver } from '../api/roles';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

/** Accepts a ride, applies `actions` through the API and opens the job. */
async function renderRide({
  actions = [] as string[],
  advanceMs = 0,
  position = CITY_CENTER,
} = {}) {
  const account = await createOnlineDriver();
  const customer = await createAccount({ name: 'Lucía Pérez' });
  const job = await requestRide(customer);
  await acceptOffer(account);
  for (const action of actions) await account.api.post(`/jobs/${job.id}/${action}`);
  if (advanceMs > 0) await advanceServerClock(advanceMs);
  const { fakes } = await renderApp({ account, role: 'driver', position });
  await pressButton('Continue job');
  return { fakes, customer, job, getJob: () => customer.api.get<Job>(`/jobs/${job.id}`) };
}

describe('a ride in progress', () => {
  it("adds its fare to today's earnings after Arrived, Start and Complete", async () => {
    await renderRide();

    for (const name of ['Arrived', 'Start ride', 'Complete ride', 'Done']) await pressButton(name);

    expect(await screen.findByText('Today $122 · 1 trip')).toBeOnTheScreen();
    await pressControl('tab', 'Earnings');
    expect(await screen.findByText('Today · $122')).toBeOnTheScreen();
  });

  it('navigates to the pickup, and to the drop-off once started', async () => {
    const { fakes, job } = await renderRide({ actions: ['arrive'] });

    await pressButton('Navigate');
    await pressButton('Start ride');
    await screen.findByRole('button', { name: 'Complete ride' });
    await pressButton('Navigate');

    expect(fakes.links.openNavigation.mock.calls).toMatchObject([
      [{ lat: job.pickupLat, lng: job.pickupLng }],
      [{ lat: job.dropLat, lng: job.dropLng }],
    ]);
  });

  it('calls the customer', async () => {
    const { fakes, customer } = await renderRide();

    await pressButton(/^Call Lucía/);

    expect(fakes.links.dialPhoneNumber).toHaveBeenCalledWith(customer.phone);
  });

  it('shows the recomputed fare when completed 10 km from the pickup', async () => {
    await renderRide({
      actions: ['arrive', 'start'],
      advanceMs: 1_200_000,
      position: offsetNorth(CITY_CENTER, 10_000),
    });

    await pressButton('Complete ride');

    expect(await screen.findByText('$194')).toBeOnTheScreen();
    expect(screen.getByText('The fare was recalculated')).toBeOnTheScreen();
  });

  it('lets the driver rate the customer', async () => {
    await renderRide({ actions: ['arrive', 'start'] });
    await pressButton('Complete ride');

    await pressControl('radio', '4 stars');
    await pressButton('Send rating');

    expect(await screen.findByText('You rated Lucía')).toBeOnTheScreen();
  });

  it('sends the chosen stars when the driver accepts the next offer', async () => {
    const { getJob } = await renderRide({ actions: ['arrive', 'start'] });
    await pressButton('Complete ride');
    await pressControl('radio', '4 stars');

    await requestRide(await createAccount());
    await pressButton('Accept');

    await waitFor(async () =>
      expect((await getJob()).customer?.rating).toEqual({ average: 4, count: 1 }),
    );
  });

  it('tells the driver that the customer cancelled', async () => {
    const { customer, job } = await renderRide();

    await customer.api.post(`/jobs/${job.id}/cancel`, {});

    expect(await screen.findByText('The customer cancelled it.')).toBeOnTheScreen();
  });
});

describe("Can't complete", () => {
  it('returns the job to dispatch before the ride starts', async () => {
    const { getJob } = await renderRide();

    await pressButton("Can't complete?");
    await pressControl('radio', 'Problem with my vehicle');
    await pressButton('Give up this job');

    expect(await screen.findByText('Looking for rides')).toBeOnTheScreen();
    await waitFor(async () => expect((await getJob()).status).toBe('no_driver'));
  });

  it('disables the no-show during the first five minutes', async () => {
    await renderRide({ actions: ['arrive'] });

    await pressButton("Can't complete?");

    expect(
      await screen.findByRole('radio', { name: /didn't show up, Available in/ }),
    ).toBeDisabled();
  });

  it('cancels as a no-show five minutes after arriving', async () => {
    const { getJob } = await renderRide({ actions: ['arrive'], advanceMs: 300_000 });

    await pressButton("Can't complete?");
    await pressControl('radio', "Customer didn't show up");
    await pressButton('Cancel this job');

    await waitFor(async () => expect((await getJob()).cancelCause).toBe('no_show'));
  });
});
