import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import type { JobStatus, RestaurantStatus } from '../../../redux/api';
import { getOrderStage, sortByStage } from '../orderStages';

describe('getOrderStage', () => {
  it.each<[JobStatus, RestaurantStatus, string]>([
    ['placed', 'placed', 'new'],
    ['requested', 'accepted', 'preparing'],
    ['requested', 'ready', 'ready'],
    ['picked_up', 'accepted', 'pickedUp'],
  ])('maps status %s and restaurantStatus %s to %s', (status, restaurantStatus, expectedStage) => {
    const order = buildJob({ status, food: buildFoodOrder({ restaurantStatus }) });

    expect(getOrderStage(order)).toBe(expectedStage);
  });
});

describe('sortByStage', () => {
  it('puts the new order that expires first at the top', () => {
    const orders = [
      buildJob({ id: 'newest', status: 'placed' }),
      buildJob({ id: 'preparing', status: 'accepted' }),
      buildJob({ id: 'oldest', status: 'placed' }),
    ];

    expect(sortByStage(orders).map(({ id }) => id)).toEqual(['oldest', 'newest', 'preparing']);
  });
});
