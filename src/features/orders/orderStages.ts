import type { Job } from '../../redux/api';

const ORDER_STAGES = ['new', 'preparing', 'ready', 'pickedUp'] as const;

type OrderStage = (typeof ORDER_STAGES)[number];

export function getOrderStage({ status, food }: Job): OrderStage {
  if (status === 'placed') {
    return 'new';
  }
  if (status === 'picked_up') {
    return 'pickedUp';
  }
  return food?.restaurantStatus === 'ready' ? 'ready' : 'preparing';
}

export function filterByStage(orders: Job[], stage: OrderStage): Job[] {
  return orders.filter((order) => getOrderStage(order) === stage);
}

/** Groups `orders`, which the server lists newest first, by stage with the oldest first. */
export function sortByStage(orders: Job[]): Job[] {
  return ORDER_STAGES.flatMap((stage) => filterByStage(orders, stage).reverse());
}
