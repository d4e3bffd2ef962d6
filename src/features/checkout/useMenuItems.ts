import { useEffect } from 'react';

import { useGetMenuQuery, type MenuItem } from '../../redux/api';
import type { OrderCheckout } from './useOrderCheckout';

/** Returns the menu's items by id, and refetches a cached menu that the quote contradicts. */
export function useMenuItems(
  restaurantId: string,
  { unavailableLines, priceChanges }: OrderCheckout,
): Map<string, MenuItem> {
  const { data: menu, refetch } = useGetMenuQuery(restaurantId);
  const items = new Map(
    menu?.categories.flatMap((category) => category.items).map((item) => [item.id, item]),
  );
  const isOutdated =
    menu !== undefined &&
    (unavailableLines.some(({ menuItemId }) => items.get(menuItemId)?.available) ||
      priceChanges.some(({ menuItemId, newPrice }) => items.get(menuItemId)?.price !== newPrice));

  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  return items;
}
