import type { Job } from '../../src/redux/api';
import { createAccount } from '../../test/api/accounts';
import { acceptOffer, placeOrder } from '../../test/api/jobs';
import { CITY_CENTER, offsetNorth } from '../../test/api/positions';
import { createOnlineDriver, createRestaurantOwner } from '../../test/api/roles';
import { registerCleanup } from '../../test/cleanups';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';
import { clickButton } from '../support/clickButton';
import { chooseAddress } from '../support/foodActions';
import { signInAsRestaurant } from '../support/seededRestaurant';

type Owner = Awaited<ReturnType<typeof signInAsRestaurant>>;

async function createOrder(
  owner: Owner,
  name: string,
  quantities: Record<string, number>,
  note?: string,
) {
  const customer = await createAccount({ name });
  const lines = Object.entries(quantities).map(([dish, qty]) => ({
    menuItemId: owner.getItem(dish).id,
    qty,
  }));
  const { id } = await customer.api.post<Job>('/jobs', {
    type: 'food',
    food: { restaurantId: owner.restaurant.id, lines, note },
    dropText: 'Plaza Independencia',
    dropLat: CITY_CENTER.lat,
    dropLng: CITY_CENTER.lng,
  });
  registerCleanup(async () => {
    await Promise.allSettled([customer.api.post(`/jobs/${id}/cancel`, {})]);
    await Promise.allSettled([owner.api.post(`/orders/${id}/dismiss-alert`)]);
  });
  return { id, customer };
}

async function createAssignedOrder(owner: Owner, name: string, quantities: Record<string, number>) {
  const position = offsetNorth(owner.restaurant, 1500);
  const partner = await createOnlineDriver({ kind: 'partner', name: 'Nico Ferreira', position });
  const order = await createOrder(owner, name, quantities);
  await owner.api.post(`/orders/${order.id}/accept`);
  await acceptOffer(partner);
  return order;
}

test('orders', async ({ openApp, captureScreen }) => {
  const owner = await signInAsRestaurant();
  const page = await openApp({ account: owner, role: 'restaurant' });
  await expect(page.getByText('Waiting for orders')).toBeVisible();
  await captureScreen(page, 'restaurant/orders-waiting', { small: true });

  const readyOrder = await createAssignedOrder(owner, 'Sofía Cabrera', { Funghi: 2 });
  await owner.api.post(`/orders/${readyOrder.id}/ready`);
  const { id, customer } = await createAssignedOrder(owner, 'Diego Techera', { Calzone: 1 });
  await createOrder(
    owner,
    'Lucía Pérez',
    { Margherita: 2, Chajá: 1 },
    'No basil on one pizza, please',
  );
  await expect(page.getByText('New · 1')).toBeVisible();
  await captureScreen(page, 'restaurant/orders', { small: true });

  await clickButton(page, 'Reject');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'restaurant/orders-reject', { small: true });

  await clickButton(page, 'Reject order');
  await customer.api.post(`/jobs/${id}/cancel`, {});
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await captureScreen(page, 'restaurant/orders-cancelled');

  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(page.getByRole('button', { name: /^Edit Margherita/ })).toBeVisible();
  await captureScreen(page, 'restaurant/cancelled-order-banner', { small: true });
  await clickButton(page, /was cancelled$/);
  await clickButton(page, 'Dismiss');
  await expect(page.getByText(/was cancelled$/)).toBeHidden();

  await captureLoadingStates(page, {
    name: 'restaurant/history',
    url: /status=past/,
    openScreen: () => clickButton(page, /^Order history/),
  });
  await expect(page.getByText('Delivered', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'restaurant/history', { small: true });
});

test('orders in Spanish, from another role', async ({ openApp, captureScreen }) => {
  const owner = await signInAsRestaurant();
  await createAssignedOrder(owner, 'Diego Techera', { Calzone: 1 });
  await createOrder(owner, 'Maximiliano Pérez', { 'Flan with dulce de leche': 12 });
  const page = await openApp({ account: owner, role: 'customer', language: 'es' });
  await expect(page.getByText('Ver pedido nuevo')).toBeVisible();
  await captureScreen(page, 'restaurant/new-order-banner-es', { small: true });

  await clickButton(page, 'Ver pedido nuevo');
  await expect(page.getByText('Nuevos · 1')).toBeVisible();
  await captureScreen(page, 'restaurant/orders-es', { small: true });

  await page.getByRole('tab', { name: 'Menú' }).click();
  await expect(page.getByText('Pizzas')).toBeVisible();
  await captureScreen(page, 'restaurant/menu-es', { small: true });
});

test('suspended restaurant with long names', async ({ openApp, captureScreen }) => {
  const name = 'Milanesa napolitana con papas fritas, ensalada y huevo frito';
  const owner = await createRestaurantOwner({ name, items: [{ name, price: 125_050 }] });
  const order = await placeOrder(await createAccount(), owner);
  // Only `vaiven admin` suspends a restaurant, so the response is replaced.
  const json = { ...owner.restaurant, isOpen: false, suspended: true };
  const page = await openApp({
    account: owner,
    role: 'restaurant',
    preparePage: (newPage) =>
      newPage.route(`**/restaurants/${json.id}`, (route) => route.fulfill({ json })),
  });
  await expect(page.getByText('Your restaurant is suspended')).toBeVisible();
  await captureScreen(page, 'restaurant/orders-suspended-long-names', { small: true });

  await owner.api.post(`/orders/${order.id}/reject`, { reason: 'We are closed' });
  await expect(page.getByText('New · 1')).toBeHidden();
  await expect(page.getByText('Your restaurant is suspended')).toBeVisible();
  await captureScreen(page, 'restaurant/orders-suspended');

  await page.getByRole('tab', { name: 'Menu' }).click();
  await captureScreen(page, 'restaurant/menu-long-names', { small: true });
});

test('menu editor', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await signInAsRestaurant(), role: 'restaurant' });
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(page.getByText('Margherita')).toBeVisible();
  await captureScreen(page, 'restaurant/menu', { small: true });

  await clickButton(page, 'Arrange');
  await captureScreen(page, 'restaurant/menu-arrange', { small: true });
  await clickButton(page, 'Done');

  await clickButton(page, /^Edit Margherita/);
  await captureScreen(page, 'restaurant/dish-edit', { small: true });
  await clickButton(page, 'Delete dish');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'restaurant/dish-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');

  await clickButton(page, /Restaurant details/);
  await captureScreen(page, 'restaurant/details');
});

test('new restaurant', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, /Switch role/);
  await clickButton(page, /^Register a restaurant/);
  await captureScreen(page, 'restaurant/register', { small: true });

  await clickButton(page, 'Register restaurant');
  await captureScreen(page, 'restaurant/register-errors');

  await page.getByLabel('Restaurant name').fill('La Cantina');
  await page.getByRole('checkbox', { name: 'Grill' }).click();
  await clickButton(page, /^Address/);
  await chooseAddress(page, '18 de Julio 1204');
  await clickButton(page, 'Register restaurant');
  await expect(page.getByText('Start with your menu')).toBeVisible();
  await captureScreen(page, 'restaurant/orders-no-menu');

  await clickButton(page, 'Build the menu');
  await captureScreen(page, 'restaurant/menu-empty');

  await clickButton(page, 'Add your first category');
  await page.getByRole('radio', { name: 'Mains' }).click();
  await captureScreen(page, 'restaurant/category-new', { small: true });

  await clickButton(page, 'Add category');
  await clickButton(page, 'Add a dish');
  await page.getByLabel('Price').fill('0,50');
  await clickButton(page, 'Add to menu');
  await captureScreen(page, 'restaurant/dish-errors');

  await page.getByLabel('Dish name').fill('Asado');
  await page.getByLabel('Price').fill('520');
  await clickButton(page, 'Add to menu');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText("You're closed")).toBeVisible();
  await captureScreen(page, 'restaurant/orders-closed');

  await clickButton(page, /^Order history/);
  await expect(page.getByText('No past orders yet')).toBeVisible();
  await captureScreen(page, 'restaurant/history-empty');
});
