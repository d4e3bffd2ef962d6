import { screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import { buildRestaurant } from '../../../../test/buildRestaurant';
import { TIMEOUT_FAILURE, type FakeResponses } from '../../../../test/fakes/fakeHttp';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton } from '../../../../test/userActions';
import { ActiveOrdersScreen } from '../ActiveOrdersScreen';
import { PastOrdersScreen } from '../PastOrdersScreen';
import { RestaurantFormScreen } from '../RestaurantFormScreen';

const RESTAURANT_ROUTE = 'GET /restaurants/restaurant-1';
const NEW_ORDER = buildJob({
  status: 'placed',
  food: buildFoodOrder({ acceptWithinMs: 300_000 }),
  allowedActions: ['accept_order'],
});
const NEW_ORDER_PAGE = { items: [NEW_ORDER], nextCursor: null };
const EMPTY_PAGE = { items: [], nextCursor: null };
const PENDING_RESPONSE = new Promise(() => {});

function renderAsOwner(element: ReactElement, responses: FakeResponses = {}) {
  return renderWithProviders(element, {
    profile: { restaurantId: 'restaurant-1' },
    responses: { [RESTAURANT_ROUTE]: buildRestaurant(), 'GET /jobs': EMPTY_PAGE, ...responses },
  });
}

describe('ActiveOrdersScreen', () => {
  it('loads every page without scrolling', async () => {
    const listOrders = jest
      .fn()
      .mockReturnValueOnce({ items: [{ ...NEW_ORDER, id: 'job-3' }], nextCursor: 'job-3' })
      .mockReturnValueOnce({ items: [{ ...NEW_ORDER, id: 'job-2' }], nextCursor: 'job-2' })
      .mockReturnValueOnce(NEW_ORDER_PAGE);

    await renderAsOwner(<ActiveOrdersScreen />, { 'GET /jobs': listOrders });

    expect(await screen.findByText('New · 3')).toBeOnTheScreen();
  });

  it('keeps Accept disabled until the accepted order is refetched', async () => {
    const listOrders = jest
      .fn()
      .mockReturnValueOnce(NEW_ORDER_PAGE)
      .mockReturnValue(PENDING_RESPONSE);
    await renderAsOwner(<ActiveOrdersScreen />, {
      'GET /jobs': listOrders,
      'POST /orders/job-1/accept': { ...NEW_ORDER, status: 'requested' },
    });

    await pressButton('Accept');

    await waitFor(() => expect(listOrders).toHaveBeenCalledTimes(2));
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it.each([
    ['without orders', EMPTY_PAGE],
    ['with an order', NEW_ORDER_PAGE],
  ])('explains the disabled toggle of a suspended restaurant %s', async (_description, page) => {
    await renderAsOwner(<ActiveOrdersScreen />, {
      [RESTAURANT_ROUTE]: buildRestaurant({ isOpen: false, suspended: true }),
      'GET /jobs': page,
    });

    expect(await screen.findByText('Your restaurant is suspended')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Open for orders' })).toBeDisabled();
  });
});

describe('PastOrdersScreen', () => {
  it('shows the empty state without past orders', async () => {
    await renderAsOwner(<PastOrdersScreen />);

    expect(await screen.findByText('No past orders yet')).toBeOnTheScreen();
  });
});

describe('RestaurantFormScreen', () => {
  it('shows a skeleton until the restaurant has loaded', async () => {
    await renderAsOwner(<RestaurantFormScreen />, { [RESTAURANT_ROUTE]: PENDING_RESPONSE });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('fills the form after a failed request is retried', async () => {
    await renderAsOwner(<RestaurantFormScreen />, {
      [RESTAURANT_ROUTE]: jest
        .fn()
        .mockReturnValueOnce(TIMEOUT_FAILURE)
        .mockReturnValue(buildRestaurant()),
    });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Restaurant name')).toHaveDisplayValue('Horno del Sur');
  });
});
