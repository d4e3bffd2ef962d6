import { screen, waitFor } from '@testing-library/react-native';

import type { Job } from '../../src/redux/api';
import { advanceServerClock, createAccount } from '../api/accounts';
import { requestRide } from '../api/jobs';
import { createAcceptedRide } from '../api/rides';
import { createOnlineDriver } from '../api/roles';
import { registerCleanup } from '../cleanups';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

async function renderRideInProgress() {
  const { driver, job } = await createAcceptedRide();
  await driver.api.post(`/jobs/${job.id}/arrive`);
  await driver.api.post(`/jobs/${job.id}/start`);
  const app = await renderApp({ account: driver, role: 'driver' });
  await app.openLink(`jobs/${job.id}`);

  async function countCompletions() {
    const { events } = await driver.api.get<Job>(`/jobs/${job.id}`);
    return events.filter((event) => event.status === 'completed').length;
  }

  return { app, countCompletions };
}

it('shows the last known job after an offline start', async () => {
  const { customer, job } = await createAcceptedRide();
  const app = await renderApp({ account: customer });
  await screen.findByText(/Diego/);

  app.network.setOffline(true);
  await app.restart();
  await app.openLink(`jobs/${job.id}`);

  expect(await screen.findByText('Diego is on the way')).toBeOnTheScreen();
  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
});

it('replaces the last known job once the connection returns', async () => {
  const { customer, driver, job } = await createAcceptedRide();
  const app = await renderApp({ account: customer });
  await screen.findByText(/Diego/);
  await app.setOffline(true);
  await driver.api.post(`/jobs/${job.id}/arrive`);
  await app.restart();
  await app.openLink(`jobs/${job.id}`);

  await app.setOffline(false);

  expect(await screen.findByText('Diego has arrived')).toBeOnTheScreen();
});

it('shows a ride as completed after the response to Complete is lost and the app restarts', async () => {
  const { app, countCompletions } = await renderRideInProgress();
  app.network.loseNextResponse(/POST .*complete/, { staysOffline: true });
  app.network.setSocketBlocked(true);
  await pressButton('Complete ride');
  await screen.findByRole('button', { name: 'Retry' });

  await app.restart();
  await app.setOffline(false);

  expect(await screen.findByText('Today $122 · 1 trip')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Continue job' })).not.toBeOnTheScreen(),
  );
  expect(await countCompletions()).toBe(1);
});

it('completes a ride once when Complete never arrived and is retried after a restart', async () => {
  const { app, countCompletions } = await renderRideInProgress();
  app.network.loseNextRequest(/POST .*complete/);
  await pressButton('Complete ride');
  await screen.findByRole('button', { name: 'Retry' });

  await app.restart();
  await pressButton('Continue job');
  await pressButton('Complete ride');

  expect(await screen.findByRole('heading', { name: 'Ride completed' })).toBeOnTheScreen();
  expect(await countCompletions()).toBe(1);
});

it.each([0, 10, -10])(
  'restores the remaining time of an offer on a clock that is off by %d minutes',
  async (offsetMinutes) => {
    const driver = await createOnlineDriver();
    const customer = await createAccount();
    const getRealTime = Date.now;
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getRealTime() + offsetMinutes * 60_000);
    registerCleanup(() => clock.mockRestore());
    await requestRide(customer);
    await advanceServerClock(5000);

    await renderApp({ account: driver, role: 'driver' });

    expect(await screen.findByRole('timer')).toHaveAccessibleName(/^(\d|1[0-5]) seconds? left$/);
  },
);
