import { screen } from '@testing-library/react-native';

import type { JobList } from '../../src/redux/api';
import { selectCartLines } from '../../src/redux/slices/cartSlice';
import { createAccount } from '../api/accounts';
import { placeOrder } from '../api/jobs';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createRestaurantOwner } from '../api/roles';
import { openCheckout } from '../foodActions';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

/** The restaurant is 1 km from the customer, so the delivery fee is 38. */
async function renderCustomer() {
  const owner = await createRestaurantOwner({
    position: offsetNorth(CITY_CENTER, 1000),
    items: [
      { name: 'Margherita', price: 10_000 },
      { name: 'Flan', price: 5000 },
    ],
  });
  const [pizzaPath = '', flanPath = ''] = owner.items.map(({ id }) => `/menu-items/${id}`);
  const customer = await createAccount();
  const app = await renderApp({ account: customer });
  const listOrders = async () => (await customer.api.get<JobList>('/jobs')).items;
  return { app, owner, customer, pizzaPath, flanPath, listOrders };
}

describe('checkout', () => {
  it('places the order with its note and clears the cart', async () => {
    const { app, listOrders } = await renderCustomer();
    await openCheckout(['Margherita', 'Flan']);

    await fillField('Note for the restaurant', ' No basil ');
    await pressButton('Place order · $188');

    await screen.findByText('Order sent');
    expect(await listOrders()).toMatchObject([
      { status: 'placed', food: { total: 18_800, note: 'No basil' } },
    ]);
    expect(selectCartLines(app.store.getState())).toEqual([]);
  });

  it('prices the cart again after a quantity change', async () => {
    await renderCustomer();
    await openCheckout(['Flan']);

    await pressButton('Add Flan');

    expect(await screen.findByRole('button', { name: 'Place order · $138' })).toBeEnabled();
  });

  it('shows 240 and asks again when 2 × 100 becomes 2 × 120', async () => {
    const { owner, pizzaPath, listOrders } = await renderCustomer();
    await openCheckout(['Margherita', 'Margherita']);
    await owner.api.patch(pizzaPath, { price: 12_000 });

    await pressButton('Place order · $238');

    expect(await screen.findByText('Margherita: was $100, now $120')).toBeVisible();
    expect(screen.getAllByText('$240')).toHaveLength(2);
    expect(await listOrders()).toEqual([]);

    await pressButton('Place order · $278');

    expect(await screen.findByText('Order sent')).toBeOnTheScreen();
  });

  it('lists sold-out and deleted items', async () => {
    const { owner, pizzaPath, flanPath } = await renderCustomer();
    await openCheckout(['Margherita', 'Flan']);
    await owner.api.patch(pizzaPath, { available: false });
    await owner.api.delete(flanPath);

    await pressButton('Place order · $188');

    expect(await screen.findByText('2 dishes are no longer available')).toBeVisible();
    expect(screen.getByText('Margherita, Flan')).toBeVisible();
  });

  it('keeps the cart when the restaurant has closed', async () => {
    const { owner } = await renderCustomer();
    await openCheckout(['Flan']);
    await owner.api.patch(`/restaurants/${owner.restaurant.id}`, { isOpen: false });

    await pressButton('Place order · $88');

    expect(await screen.findByText(/is closed/)).toBeVisible();
    expect(screen.getByText('Flan')).toBeVisible();
  });

  it('creates one order when the response is lost and the customer retries', async () => {
    const { app, listOrders } = await renderCustomer();
    await openCheckout(['Flan']);
    app.network.loseNextResponse(/^POST \/jobs$/);

    await pressButton('Place order · $88');
    await pressButton('Retry');

    await screen.findByText('Order sent');
    expect(await listOrders()).toHaveLength(1);
  });

  it('restores the cart on Try again after the restaurant rejects the order', async () => {
    const { owner, listOrders } = await renderCustomer();
    await openCheckout(['Flan']);
    await pressButton('Place order · $88');
    await screen.findByText('Order sent');
    const [order] = await listOrders();
    await owner.api.post(`/orders/${order?.id}/reject`, { reason: 'The oven is broken' });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Place order · $88' })).toBeEnabled();
  });

  it('disables Place order while offline', async () => {
    const { app } = await renderCustomer();
    await openCheckout(['Flan']);

    await app.setOffline(true);

    expect(
      await screen.findByRole('button', { name: 'Place order · $88', disabled: true }),
    ).toBeVisible();
  });

  it('requests the menu and the quote once', async () => {
    const { app } = await renderCustomer();

    await openCheckout(['Flan']);

    const repeatedLines = await app.listRepeatedRequests();
    expect(repeatedLines.filter((line) => /restaurants|quotes/.test(line))).toEqual([]);
  });
});

describe('Order again', () => {
  async function renderReceipt() {
    const context = await renderCustomer();
    const { id } = await placeOrder(context.customer, context.owner);
    await context.customer.api.post(`/jobs/${id}/cancel`, {});
    await context.app.openLink(`jobs/${id}`);
    return context;
  }

  it('reports a price that changed since the order', async () => {
    const { owner, flanPath } = await renderReceipt();
    await owner.api.patch(flanPath, { price: 6000 });

    await pressButton('Order again');

    expect(await screen.findByText('Flan: was $50, now $60')).toBeVisible();
  });

  it('continues to the same address without an item that is gone', async () => {
    const { owner, flanPath } = await renderReceipt();
    await owner.api.delete(flanPath);

    await pressButton('Order again');
    await pressButton('Remove and continue');

    expect(await screen.findByRole('button', { name: 'Place order · $162' })).toBeEnabled();
    expect(screen.getByText('Rosedal del Prado')).toBeVisible();
  });
});
