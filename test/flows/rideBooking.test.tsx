import { screen } from '@testing-library/react-native';

import { createAccount } from '../api/accounts';
import { waitForOffer } from '../api/jobs';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createOnlineDriver } from '../api/roles';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

/** Renders Home for a customer whose saved address "Work" is `distanceM` from the device. */
async function renderHome(distanceM = 5000) {
  const account = await createAccount();
  await account.api.post('/me/addresses', {
    label: 'Work',
    text: 'Rincón 487',
    ...offsetNorth(CITY_CENTER, distanceM),
  });
  return renderApp({ account });
}

describe('ride booking', () => {
  it('acceptance 2: shows Economy at 122 for 5 km and 12 min', async () => {
    await renderHome();

    await pressButton('Ride to Work');

    expect(await screen.findByRole('radio', { name: /^Economy, \$122,/ })).toBeChecked();
    expect(screen.getByText('5.0 km · 12 min')).toBeOnTheScreen();
  });

  it('requests a ride to a saved address in two taps', async () => {
    const driver = await createOnlineDriver();
    await renderHome();

    await pressButton('Ride to Work');
    await pressButton('Request Economy · $122');

    expect(await screen.findByRole('heading', { name: 'Finding your driver' })).toBeOnTheScreen();
    expect(await waitForOffer(driver)).toMatchObject({
      dropText: 'Rincón 487',
      fareEstimate: 12200,
    });
  });

  it('shows nearby cars and a pickup ETA only for a class that has a driver', async () => {
    await createOnlineDriver({ position: offsetNorth(CITY_CENTER, 2000) });
    await renderHome();

    await pressButton('Ride to Work');

    expect(await screen.findByRole('radio', { name: /^Economy.*5 min away/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^XL.*No drivers nearby/ })).toBeOnTheScreen();
    expect(await screen.findAllByLabelText('Nearby car')).toHaveLength(1);
  });

  it('acceptance 4: says so when no driver is within 5 km', async () => {
    await createOnlineDriver({ position: offsetNorth(CITY_CENTER, 5200) });
    await renderHome();

    await pressButton('Ride to Work');
    await pressButton('Request Economy · $122');

    expect(
      await screen.findByRole('heading', { name: 'No drivers nearby, try again' }),
    ).toBeOnTheScreen();
  });

  it('repeats the route and the class on Try again', async () => {
    await renderHome();
    await pressButton('Ride to Work');
    await pressControl('radio', /^Comfort/);
    await pressButton('Request Comfort · $178');

    await pressButton('Try again');
    const driver = await createOnlineDriver({ vehicle: { rideClass: 'comfort' } });
    await pressButton('Request Comfort · $178');

    expect(await waitForOffer(driver)).toMatchObject({
      dropText: 'Rincón 487',
      rideClass: 'comfort',
    });
  });

  it('acceptance 12: shows the offline banner and disables Request', async () => {
    const app = await renderHome();
    await screen.findByRole('button', { name: 'Ride to Work' });
    await app.setOffline(true);

    await pressButton('Ride to Work');

    expect(await screen.findByRole('button', { name: 'Request' })).toBeDisabled();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  it('keeps the fares but disables Request when the connection drops', async () => {
    const app = await renderHome();
    await pressButton('Ride to Work');
    await screen.findByRole('radio', { name: /^Economy/ });

    await app.setOffline(true);

    expect(await screen.findByText('Connect to the internet to request a ride.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request Economy · $122' })).toBeDisabled();
  });

  it('disables Request until there is a destination', async () => {
    await renderHome();

    await pressButton('Ride');

    expect(await screen.findByText('Choose a destination to see fares.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  });

  it('discards the destination when the customer leaves', async () => {
    await renderHome();
    await pressButton('Ride to Work');

    await pressButton('Back');
    await pressButton('Ride');

    expect(await screen.findByLabelText('Drop-off: Where to?')).toBeOnTheScreen();
  });

  it('disables Request when the destination is within 100 m', async () => {
    await renderHome(60);

    await pressButton('Ride to Work');

    expect(await screen.findByText(/must be more than 100 m apart/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  });

  it('requests nothing twice across Home, Activity, search and booking', async () => {
    const app = await renderHome();

    await pressControl('tab', 'Activity');
    await pressButton('Book a ride');
    await pressButton(/^Drop-off:/);
    await pressButton('Work, Rincón 487');
    await screen.findByRole('radio', { name: /^Economy/ });

    expect(await app.listRepeatedRequests()).toEqual([]);
  });
});
