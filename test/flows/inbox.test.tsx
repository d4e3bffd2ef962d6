import { screen } from '@testing-library/react-native';

import { createAccount } from '../api/accounts';
import { requestRide } from '../api/jobs';
import { createFleetOwner } from '../api/roles';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

/** With no driver online, each request ends at once with one notification. */
async function renderInboxAfterFailedRides(rideCount: number) {
  const account = await createAccount();
  for (let index = 0; index < rideCount; index += 1) await requestRide(account);
  await renderApp({ account });
  await pressControl('tab', `Inbox, ${rideCount} unread`);
}

it('shows a badge when a notification arrives', async () => {
  const account = await createAccount();
  await renderApp({ account });
  await pressControl('tab', 'Inbox');
  await screen.findByText('Nothing here yet');

  await requestRide(account);

  expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

it('opens the job of a notification', async () => {
  await renderInboxAfterFailedRides(1);

  await pressButton(/^Unread/);

  expect(await screen.findByText('Plaza Independencia')).toBeOnTheScreen();
});

it('marks an opened notification as read', async () => {
  await renderInboxAfterFailedRides(1);

  await pressButton(/^Unread/);
  await screen.findByText('Plaza Independencia');
  await pressButton('Back');

  expect(await screen.findByText('Updates and invites')).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  await renderInboxAfterFailedRides(2);

  await pressButton('Mark all read');

  await screen.findByText('Updates and invites');
  expect(screen.queryByRole('button', { name: /^Unread/ })).not.toBeOnTheScreen();
});

async function renderInboxWithInvite() {
  const account = await createAccount();
  const { api, fleet } = await createFleetOwner();
  await api.post(`/fleets/${fleet.id}/drivers`, { phone: account.phone });
  const app = await renderApp({ account });
  await pressControl('tab', 'Inbox, 1 unread');
  return { account, app, fleet };
}

it('opens an invite from its notification', async () => {
  await renderInboxWithInvite();

  await pressButton(/^Unread/);

  expect(await screen.findByText('Join Taxis del Sur?')).toBeOnTheScreen();
});

it('joins a fleet from its invite and opens the driver home', async () => {
  const { account, fleet } = await renderInboxWithInvite();

  await pressButton('View invite');
  await pressButton('Join fleet');

  expect(await screen.findByRole('switch', { name: 'Online' })).toBeOnTheScreen();
  expect(await account.api.get('/me/driver')).toMatchObject({ fleetId: fleet.id });
});

it('explains the notification of an invite that has been accepted', async () => {
  const { app } = await renderInboxWithInvite();
  await pressButton('View invite');
  await pressButton('Join fleet');
  await screen.findByRole('switch', { name: 'Online' });
  await pressControl('tab', /^Inbox/);
  await app.waitForQueries();

  await pressButton(/Taxis del Sur invited you/);

  expect(await screen.findByText('This invite is no longer open.')).toBeOnTheScreen();
});

it('opens a new fleet member from the notification that they joined', async () => {
  const driver = await createAccount();
  const operator = await createFleetOwner();
  const invite = await operator.api.post<{ id: string }>(`/fleets/${operator.fleet.id}/drivers`, {
    phone: driver.phone,
  });
  await driver.api.post(`/me/invites/${invite.id}/accept`, {});
  await renderApp({ account: operator });
  await pressControl('tab', 'Inbox, 1 unread');

  await pressButton(/^Unread/);

  expect(await screen.findByText('Suspend driver')).toBeOnTheScreen();
});
