import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import { useGetRestaurantQuery } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { useScreenAwake } from '../../alerts/useScreenAwake';
import { useProfile } from '../../session/useProfile';
import { useActiveOrders } from '../useActiveOrders';
import { useCurrentRouteName } from '../useCurrentRouteName';
import { AcceptCountdown } from './AcceptCountdown';
import { CancelledOrderBanner } from './CancelledOrderBanner';
import { NewOrderRinger } from './NewOrderRinger';
import { OrderBanner } from './OrderBanner';

/** In every role, keeps an open restaurant's screen awake and announces new and cancelled orders. */
export function IncomingOrderMonitor(): ReactElement | null {
  const { restaurantId } = useProfile();
  return restaurantId === undefined ? null : <RestaurantMonitor id={restaurantId} />;
}

function RestaurantMonitor({ id }: { id: string }): ReactElement | null {
  const { data: restaurant } = useGetRestaurantQuery({ id });
  const { newOrders, receivedAtMs } = useActiveOrders();
  const needsBanner = useCurrentRouteName() !== 'Orders';
  useScreenAwake(restaurant?.isOpen === true);

  const newestOrder = newOrders[0];
  const oldestOrder = newOrders.at(-1);
  if (!newestOrder || !oldestOrder) {
    return needsBanner ? <CancelledOrderBanner restaurantId={id} /> : null;
  }
  return (
    <AccentProvider accent="restaurant">
      <NewOrderRinger
        remainingMs={newestOrder.food?.acceptWithinMs ?? 0}
        receivedAtMs={receivedAtMs}
      />
      {/* The key shows a hidden banner again when another order arrives. */}
      {needsBanner && (
        <OrderBanner
          key={newestOrder.id}
          title={t('restaurant.orders.newOrderBanner', { count: newOrders.length })}
          illustration="bell"
          tone="accent"
        >
          <AcceptCountdown
            remainingMs={oldestOrder.food?.acceptWithinMs ?? 0}
            receivedAtMs={receivedAtMs}
          />
        </OrderBanner>
      )}
    </AccentProvider>
  );
}
