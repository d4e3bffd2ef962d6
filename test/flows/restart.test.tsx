import { screen } from '@testing-library/react-native';

import { createAccount } from '../api/accounts';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createAcceptedRide } from '../api/rides';
import { createRestaurantOwner } from '../api/roles';
import { openMenu } from '../foodActions';
import { renderApp } from '../renderApp';
import { renderJob } from '../renderJob';
import { pressButton } from '../userActions';

/** Opens the restaurant list with a delivery address other than the device's. */
async function renderWithDeliveryAddress() {
  await createRestaurantOwner({ items: [{ name: 'Margherita', price: 10_000 }] });
  const account = await createAccount();
  const position = offsetNorth(CITY_CENTER, 500);
  await account.api.post('/me/addresses', { label: 'Work', text: 'Colonia 1234', ...position });
  const app = await renderApp({ account });
  await pressButton('Food');
  await pressButton(/^Deliver to/);
  await pressButton('Work, Colonia 1234');
  return app;
}

describe('after a restart', () => {
  it('keeps the delivery address of a cart', async () => {
    const app = await renderWithDeliveryAddress();
    await openMenu();
    await pressButton('Add Margherita');

    await app.restart();
    await pressButton('Food');

    expect(await screen.findByLabelText('Deliver to Colonia 1234')).toBeOnTheScreen();
  });

  it('sends a failed chat message on a tap', async () => {
    const ride = await createAcceptedRide();
    const app = await renderJob(ride.customer, ride.job);
    await pressButton('Chat');
    app.network.loseNextRequest(/^POST .*\/messages$/);
    await pressButton('Thanks!');
    await screen.findByText(/^Not sent/);

    await app.restart();
    await app.openLink(`jobs/${ride.job.id}/chat`);
    await pressButton(/Not sent/);

    expect(await screen.findByLabelText(/^You, .*: Thanks!$/)).toBeOnTheScreen();
  });
});
