import { createAccount } from '../../test/api/accounts';
import { CITY_CENTER, offsetNorth } from '../../test/api/positions';
import { createRestaurantOwner } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';
import { clickButton } from '../support/clickButton';
import { openMenu } from '../support/foodActions';
import { signInAsRestaurant } from '../support/seededRestaurant';

const LONG_NAME = 'Gran Parrillada y Cantina de los Hermanos Etcheverry Olivera';

test('restaurants', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await captureLoadingStates(page, {
    name: 'food/restaurants',
    url: /\/restaurants\?/,
    openScreen: () => clickButton(page, 'Food'),
  });
  await expect(page.getByText('Horno del Sur')).toBeVisible();
  await captureScreen(page, 'food/restaurants', { small: true });

  await page.getByRole('searchbox').fill('flan');
  await expect(page.getByText(/^Serves/).first()).toBeVisible();
  await captureScreen(page, 'food/restaurants-search');

  await page.getByRole('searchbox').fill('ceviche');
  await expect(page.getByText('Nothing for “ceviche”')).toBeVisible();
  await captureScreen(page, 'food/restaurants-no-results');

  await clickButton(page, 'Cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await captureScreen(page, 'food/checkout-empty');
});

test('restaurants without an address', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount(), locationAccess: 'blocked' });
  await clickButton(page, 'Food');
  await expect(page.getByText('Where should we deliver?')).toBeVisible();
  await captureScreen(page, 'food/restaurants-no-address');
});

test('closed restaurant with long names', async ({ openApp, captureScreen }) => {
  const position = offsetNorth(CITY_CENTER, 40_000);
  const owner = await createRestaurantOwner({
    name: LONG_NAME,
    cuisine: 'Parrilla',
    position,
    items: [{ name: LONG_NAME, description: LONG_NAME, price: 1_250_050 }],
  });
  await owner.api.patch(`/restaurants/${owner.restaurant.id}`, { isOpen: false });
  const page = await openApp({ account: await createAccount(), position });
  await clickButton(page, 'Food');
  await expect(page.getByText('No restaurants open nearby')).toBeVisible();
  await captureScreen(page, 'food/restaurants-none-open');

  await page.getByRole('button', { name: LONG_NAME }).first().click();
  await expect(page.getByText('Closed right now')).toBeVisible();
  await captureScreen(page, 'food/menu-closed', { small: true });
});

test('menu without dishes, then with a sold-out one', async ({ openApp, captureScreen }) => {
  const position = offsetNorth(CITY_CENTER, 80_000);
  const { api, category } = await createRestaurantOwner({ position, items: [] });
  const page = await openApp({ account: await createAccount(), position });
  await openMenu(page, 'La Esquina');
  await expect(page.getByText('No dishes yet')).toBeVisible();
  await captureScreen(page, 'food/menu-empty', { small: true });

  const itemsPath = `/categories/${category.id}/items`;
  await api.post(itemsPath, { name: 'Fainá', price: 9000, available: false });
  await api.post(itemsPath, { name: LONG_NAME, price: 1_250_050, available: true });
  await page.goto('/');
  await openMenu(page, 'La Esquina');
  await clickButton(page, `Add ${LONG_NAME}`);
  await captureScreen(page, 'food/menu-sold-out', { small: true });
});

test('menu', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await captureLoadingStates(page, {
    name: 'food/menu',
    url: /\/menu$/,
    openScreen: () => openMenu(page, 'Horno del Sur'),
  });
  await clickButton(page, 'Add Margherita');
  await clickButton(page, 'Add Margherita');
  await captureScreen(page, 'food/menu', { small: true });

  await page.getByRole('radio', { name: 'Pasta' }).click();
  await expect(page.getByText('Spaghetti Caruso')).toBeInViewport();
  await captureScreen(page, 'food/menu-scrolled');

  await clickButton(page, /^Spaghetti Caruso/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'food/menu-dish', { small: true });

  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickButton(page, /Sakura Rambla/);
  await clickButton(page, 'Add Salmon nigiri');
  await expect(page.getByRole('dialog', { name: 'Clear your cart?' })).toBeVisible();
  await captureScreen(page, 'food/menu-clear-cart');
});

test('checkout', async ({ openApp, captureScreen }) => {
  const owner = await signInAsRestaurant();
  const page = await openApp({ account: await createAccount() });
  await openMenu(page, 'Horno del Sur');
  for (const name of ['Margherita', 'Margherita', 'Calzone']) {
    await clickButton(page, `Add ${name}`);
  }
  await clickButton(page, /^View cart/);
  await expect(page.getByText('Subtotal')).toBeVisible();
  await captureScreen(page, 'food/checkout', { small: true });

  await owner.updateItem('Margherita', { price: 36_000 });
  await clickButton(page, /^Place order/);
  await expect(page.getByText('Prices have changed')).toBeVisible();
  await captureScreen(page, 'food/checkout-price-changed', { small: true });

  await owner.updateItem('Calzone', { available: false });
  await clickButton(page, /^Place order/);
  await expect(page.getByText('1 dish is no longer available')).toBeVisible();
  await captureScreen(page, 'food/checkout-unavailable');

  await clickButton(page, 'Remove and continue');
  await expect(page.getByRole('button', { name: /^Place order/ })).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: /^Place order/ })).toBeDisabled();
  await captureScreen(page, 'food/checkout-offline');
});

test('ordering in Spanish', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount(), language: 'es' });
  await clickButton(page, 'Comida');
  await expect(page.getByText('Horno del Sur')).toBeVisible();
  await captureScreen(page, 'food/restaurants-es', { small: true });

  await clickButton(page, /Horno del Sur/);
  await clickButton(page, 'Agregar Margherita');
  await captureScreen(page, 'food/menu-es', { small: true });

  await clickButton(page, /^Ver carrito/);
  await expect(page.getByText('Subtotal')).toBeVisible();
  await captureScreen(page, 'food/checkout-es', { small: true });
});
