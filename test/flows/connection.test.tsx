import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationList } from '../../src/redux/api';
import { createAccount } from '../api/accounts';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createAcceptedRide } from '../api/rides';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

it('keeps Request enabled when NetInfo reports unreachable while the API answers', async () => {
  const account = await createAccount();
  await account.api.post('/me/addresses', {
    label: 'Work',
    text: 'Prado',
    ...offsetNorth(CITY_CENTER, 5000),
  });
  const { fakes, network } = await renderApp({ account });
  await pressButton(/Ride to Work/);
  await screen.findByRole('button', { name: /^Request Economy/ });

  fakes.emitNetworkChange();
  await waitFor(() => expect(network.requestLines).toContain('GET /healthz'));

  expect(screen.getByRole('button', { name: /^Request Economy/ })).toBeEnabled();
});

it('returns to sign-in when the token has been revoked', async () => {
  const account = await createAccount();
  const app = await renderApp({ account });
  await screen.findByText('Save an address');
  await app.waitForQueries();
  app.network.setSocketBlocked(true);
  await account.api.post('/auth/sign-out');

  await pressControl('tab', 'Activity');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

it("shows a job's update in a toast on another screen", async () => {
  const { customer, driver, job } = await createAcceptedRide();
  await renderApp({ account: customer });
  await pressControl('tab', 'Profile');

  await driver.api.post(`/jobs/${job.id}/arrive`);

  const { items } = await customer.api.get<NotificationList>('/me/notifications');
  expect(await screen.findByText(String(items[0]?.title))).toBeOnTheScreen();
});

it('requests nothing twice at launch', async () => {
  const app = await renderApp({ account: await createAccount() });

  await screen.findByText('Save an address');

  expect(await app.listRepeatedRequests()).toEqual([]);
});
