import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../api/accounts';
import { requestRide } from '../api/jobs';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

const SEARCH_LABEL = 'Search a street or place';

async function openDestinationSearch() {
  await renderApp({ account: await createAccount() });
  await pressButton('Search a destination');
}

describe('address search', () => {
  it('finds a landmark typed without accents and makes it the destination', async () => {
    await openDestinationSearch();

    await fillField(SEARCH_LABEL, ' teatro SOLIS ');
    await pressButton(/^Teatro Solís,/);

    expect(await screen.findByRole('button', { name: 'Drop-off: Teatro Solís' })).toBeOnTheScreen();
  });

  it('offers the destinations of earlier jobs', async () => {
    const account = await createAccount();
    await requestRide(account);
    await renderApp({ account });

    await pressButton('Search a destination');

    expect(await screen.findByRole('button', { name: 'Rosedal del Prado' })).toBeOnTheScreen();
  });

  it('offers the pin when nothing matches', async () => {
    await openDestinationSearch();

    await fillField(SEARCH_LABEL, 'zzqqxxww');

    expect(await screen.findByText('No matching addresses')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set on the map' })).toBeOnTheScreen();
  });

  it('takes a description for a pin far from any address', async () => {
    await openDestinationSearch();
    await pressButton('Set on the map');
    await screen.findByLabelText('Address or description');

    fireEvent(screen.getByTestId('map'), 'centerChange', offsetNorth(CITY_CENTER, -3000));
    await screen.findByDisplayValue('Pinned location');
    await fillField('Address or description', ' End of the pier ');
    await pressButton('Confirm location');

    expect(
      await screen.findByRole('button', { name: 'Drop-off: End of the pier' }),
    ).toBeOnTheScreen();
    expect(await screen.findByText('3.0 km · 7 min')).toBeOnTheScreen();
  });

  it('lets a customer without location permission type the pickup', async () => {
    await renderApp({ account: await createAccount(), locationAccess: 'blocked' });
    await pressButton('Ride');

    await pressButton('Pickup: Enter a pickup address');
    await fillField(SEARCH_LABEL, 'teatro solis');
    await pressButton(/^Teatro Solís,/);

    expect(await screen.findByRole('button', { name: 'Pickup: Teatro Solís' })).toBeOnTheScreen();
  });
});
