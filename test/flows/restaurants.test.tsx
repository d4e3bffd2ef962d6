import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../api/accounts';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createRestaurantOwner } from '../api/roles';
import { openMenu } from '../foodActions';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderTwoRestaurants() {
  await createRestaurantOwner({ name: 'La Esquina' });
  await createRestaurantOwner({
    name: 'Nori',
    cuisine: 'Sushi',
    position: offsetNorth(CITY_CENTER, 200),
    items: [{ name: 'Salmón roll', price: 30_000 }],
  });
  const app = await renderApp({ account: await createAccount() });
  await pressButton('Food');
  await screen.findAllByText('Nori');
  return app;
}

async function addFromBothRestaurants() {
  await renderTwoRestaurants();
  await openMenu('La Esquina');
  await pressButton('Add Margherita');
  await pressButton('Back');
  await openMenu('Nori');
  await pressButton('Add Salmón roll');
}

describe('restaurant list', () => {
  it('finds a restaurant by a dish, ignoring case, accents and spaces', async () => {
    await renderTwoRestaurants();

    await fillField('Search restaurants or dishes', ' SALMON ');

    await screen.findAllByText('Serves Salmón roll');
    expect(screen.queryAllByText('La Esquina')).toEqual([]);
  });

  it('filters by a cuisine circle', async () => {
    await renderTwoRestaurants();

    await pressControl('checkbox', 'Sushi');

    await waitFor(() => expect(screen.queryAllByText('La Esquina').length).toBe(0));
    expect(screen.getByRole('button', { name: /^Nori, Open/ })).toBeVisible();
  });

  it('shows the empty state when no restaurant is in range', async () => {
    await renderApp({ account: await createAccount(), position: offsetNorth(CITY_CENTER, 90_000) });

    await pressButton('Food');

    expect(await screen.findByText('No restaurants open nearby')).toBeVisible();
  });

  it('asks for an address without location access', async () => {
    await renderApp({ account: await createAccount(), locationAccess: 'blocked' });

    await pressButton('Food');

    expect(await screen.findByText('Where should we deliver?')).toBeVisible();
  });
});

describe('menu', () => {
  it('leads back to the restaurant list when it has no dishes', async () => {
    await createRestaurantOwner({ items: [] });
    await renderApp({ account: await createAccount() });
    await pressButton('Food');
    await openMenu();
    await screen.findByText('No dishes yet');

    await pressButton('See other restaurants');

    expect(await screen.findByRole('button', { name: /^La Esquina, Open/ })).toBeOnTheScreen();
  });
});

describe('cart', () => {
  it('acceptance 6: asks to clear the cart for an item of another restaurant', async () => {
    await addFromBothRestaurants();

    expect(await screen.findByRole('heading', { name: 'Clear your cart?' })).toBeOnTheScreen();
  });

  it('holds only the new item after the prompt is confirmed', async () => {
    await addFromBothRestaurants();

    await pressButton('Clear cart and add');

    expect(await screen.findByRole('button', { name: 'View cart, 1 item, $300' })).toBeVisible();
  });

  it('is unchanged after the prompt is declined', async () => {
    await addFromBothRestaurants();

    await pressButton('Keep my cart');
    await pressButton('Back');
    await openMenu('La Esquina');

    expect(await screen.findByRole('button', { name: 'View cart, 1 item, $100' })).toBeVisible();
  });

  it('is restored after a restart', async () => {
    const app = await renderTwoRestaurants();
    await openMenu('La Esquina');
    await pressButton('Add Margherita');

    await app.restart();
    await pressButton('Food');
    await openMenu('La Esquina');

    expect(await screen.findByRole('button', { name: 'View cart, 1 item, $100' })).toBeVisible();
  });
});
