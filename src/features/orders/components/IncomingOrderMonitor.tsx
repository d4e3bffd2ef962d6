import type { ReactElement } from 'react';

import { useGetRestaurantQuery } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { useScreenAwake } from '../../alerts/useScreenAwake';
import { useProfile } from '../../session/useProfile';
import { useActiveOrders } from '../useActiveOrders';
import { useCurrentRouteName } from '../useCurrentRouteName';
import { NewOrderBanner } from './NewOrderBanner';
import { NewOrderRinger } from './NewOrderRinger';

/** In every role, keeps an open restaurant's screen awake and announces its new orders. */
export function IncomingOrderMonitor(): ReactElement | null {
  const { restaurantId } = useProfile();
  return restaurantId === undefined ? null : <RestaurantMonitor id={restaurantId} />;
}

function RestaurantMonitor({ id }: { id: string }): ReactElement | null {
  const { data: restaurant } = useGetRestaurantQuery({ id });
  const { newOrders, receivedAtMs } = useActiveOrders();
  const routeName = useCurrentRouteName();
  useScreenAwake(restaurant?.isOpen === true);

  const newestOrder = newOrders[0];
  const oldestOrder = newOrders.at(-1);
  if (!newestOrder || !oldestOrder) return null;
  return (
    <AccentProvider accent="restaurant">
      <NewOrderRinger
        remainingMs={newestOrder.food?.acceptWithinMs ?? 0}
        receivedAtMs={receivedAtMs}
      />
      {/* The key shows a hidden banner again when another order arrives. */}
      {routeName !== 'Orders' && (
        <NewOrderBanner
          key={newestOrder.id}
          order={oldestOrder}
          orderCount={newOrders.length}
          receivedAtMs={receivedAtMs}
        />
      )}
    </AccentProvider>
  );
}
