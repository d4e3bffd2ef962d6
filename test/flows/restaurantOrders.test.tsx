import { screen, waitFor } from '@testing-library/react-native';

import type { Job, Role } from '../../src/redux/api';
import { advanceServerClock, createAccount } from '../api/accounts';
import { acceptOffer, placeOrder } from '../api/jobs';
import { createOnlineDriver, createRestaurantOwner } from '../api/roles';
import { registerCleanup } from '../cleanups';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderOwner(role: Role = 'restaurant') {
  const owner = await createRestaurantOwner();
  const customer = await createAccount();
  return { owner, customer, app: await renderApp({ account: owner, role }) };
}

async function renderNewOrder(role?: Role) {
  const context = await renderOwner(role);
  const order = await placeOrder(context.customer, context.owner);
  await screen.findByText(/to accept$/);
  const getOrder = () => context.customer.api.get<Job>(`/jobs/${order.id}`);
  return { ...context, order, getOrder };
}

async function renderAcceptedOrder() {
  const partner = await createOnlineDriver({ kind: 'partner', name: 'Nico Ferreira' });
  const context = await renderNewOrder();
  await pressButton('Accept');
  await screen.findByText('Finding a courier');
  return { ...context, partner };
}

describe('new order', () => {
  it('rings until it is accepted', async () => {
    const { app } = await renderNewOrder();
    await waitFor(() => expect(app.fakes.ringer.start).toHaveBeenCalled());
    expect(app.fakes.ringer.stop).not.toHaveBeenCalled();

    await pressButton('Accept');

    await waitFor(() => expect(app.fakes.ringer.stop).toHaveBeenCalled());
  });

  it('stops ringing when it expires', async () => {
    const { app } = await renderNewOrder();

    await advanceServerClock(5 * 60_000);

    await waitFor(() => expect(app.fakes.ringer.stop).toHaveBeenCalled());
  });

  it('appears within 15 s while the socket is down', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout', 'queueMicrotask'],
    });
    registerCleanup(() => jest.useRealTimers());
    const { app, owner, customer } = await renderOwner();
    await screen.findByText('Waiting for orders');
    app.network.setSocketBlocked(true);
    await placeOrder(customer, owner);

    jest.advanceTimersByTime(15_000);

    expect(await screen.findByText('New · 1')).toBeVisible();
  });

  it('appears after a restart that restored an empty list', async () => {
    const { app, owner, customer } = await renderOwner();
    await screen.findByText('Waiting for orders');
    await app.restart();

    await placeOrder(customer, owner);

    expect(await screen.findByText('New · 1')).toBeVisible();
  });

  it('opens from a banner in another role', async () => {
    await renderNewOrder('customer');

    await pressButton('View new order');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  it('is rejected with the chosen reason', async () => {
    const { getOrder } = await renderNewOrder();

    await pressButton('Reject');
    await pressControl('radio', 'The kitchen is too busy');
    await pressButton('Reject order');

    await screen.findByText('Waiting for orders');
    expect(await getOrder()).toMatchObject({
      cancelReason: 'The kitchen is too busy',
      food: { restaurantStatus: 'rejected' },
    });
  });
});

describe('accepted order', () => {
  it('shows the courier once a partner accepts', async () => {
    const { partner } = await renderAcceptedOrder();

    await acceptOffer(partner);

    expect(await screen.findByText('Nico Ferreira')).toBeVisible();
  });

  it('moves to Ready', async () => {
    await renderAcceptedOrder();

    await pressButton('Mark ready');

    expect(await screen.findByText('Ready · 1')).toBeVisible();
  });

  it('is cancelled with a typed reason', async () => {
    const { getOrder } = await renderAcceptedOrder();

    await pressButton('Cancel');
    await pressControl('radio', 'Another reason');
    await fillField('Reason for the customer', 'The oven broke');
    await pressButton('Yes, cancel it');

    await screen.findByText('Waiting for orders');
    expect(await getOrder()).toMatchObject({ status: 'cancelled', cancelReason: 'The oven broke' });
  });

  it('raises an alert that stays until dismissed when the customer cancels', async () => {
    const { app, customer, order } = await renderAcceptedOrder();
    const message = 'The customer cancelled. You can stop preparing this order.';

    await customer.api.post(`/jobs/${order.id}/cancel`, {});
    expect(await screen.findByText(message)).toBeVisible();

    await app.restart();
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText(message)).not.toBeOnTheScreen());
  });

  it('opens its alert from a banner when the customer cancels while the menu is shown', async () => {
    const { customer, order } = await renderAcceptedOrder();
    await pressControl('tab', 'Menu');

    await customer.api.post(`/jobs/${order.id}/cancel`, {});
    await pressButton(`Order #${order.reference} was cancelled`);

    expect(await screen.findByRole('button', { name: 'Dismiss' })).toBeVisible();
  });
});

describe('open toggle', () => {
  it('disables Open now while offline', async () => {
    const { app } = await renderOwner();
    await pressControl('switch', 'Open for orders');
    await screen.findByText("You're closed");

    await app.setOffline(true);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Open now' })).toBeDisabled());
  });

  it('keeps the screen awake only while the restaurant is open', async () => {
    const { app } = await renderOwner();
    await waitFor(() => expect(app.fakes.keepAwake.activate).toHaveBeenCalled());

    await pressControl('switch', 'Open for orders');

    await screen.findByText("You're closed");
    await waitFor(() => expect(app.fakes.keepAwake.deactivate).toHaveBeenCalled());
  });
});
