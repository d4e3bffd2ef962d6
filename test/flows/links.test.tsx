import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createAccount } from '../api/accounts';
import { placeOrder } from '../api/jobs';
import { createAcceptedRide } from '../api/rides';
import { createRestaurantOwner } from '../api/roles';
import { renderApp } from '../renderApp';

it('opens live tracking for the customer of an active job', async () => {
  const { customer, job } = await createAcceptedRide();
  const { openLink } = await renderApp({ account: customer });

  await openLink(`jobs/${job.id}`);

  expect(await screen.findByRole('button', { name: 'Cancel ride' })).toBeOnTheScreen();
});

it('opens the job in progress for its driver, from another role', async () => {
  const { driver, job } = await createAcceptedRide();
  const { openLink } = await renderApp({ account: driver, role: 'customer' });

  await openLink(`jobs/${job.id}`);

  expect(await screen.findByRole('button', { name: 'Arrived' })).toBeOnTheScreen();
});

it('opens the orders tab for the restaurant, from another role', async () => {
  const owner = await createRestaurantOwner();
  const order = await placeOrder(await createAccount(), owner);
  const { openLink } = await renderApp({ account: owner, role: 'customer' });

  await openLink(`jobs/${order.id}`);

  expect(await screen.findByRole('button', { name: 'Reject' })).toBeOnTheScreen();
});

it('opens the receipt of a job that has ended', async () => {
  const { customer, job } = await createAcceptedRide();
  await customer.api.post(`/jobs/${job.id}/cancel`, {});
  const { openLink } = await renderApp({ account: customer });

  await openLink(`jobs/${job.id}`);

  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

it.each([
  ['an unknown id', randomUUID()],
  ['a malformed id', 'not-a-uuid'],
])('explains a link with %s', async (_description, jobId) => {
  const { openLink } = await renderApp({ account: await createAccount() });

  await openLink(`jobs/${jobId}`);

  expect(await screen.findByText("We can't open this one")).toBeOnTheScreen();
});
