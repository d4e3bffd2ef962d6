import { useState, type ReactElement } from 'react';

import { PagedList, SkeletonRows, TabScaffold } from '../../components';
import { ActiveOrderCard } from '../../features/orders/components/ActiveOrderCard';
import { CancelledOrderAlert } from '../../features/orders/components/CancelledOrderAlert';
import { DeclineOrderSheet } from '../../features/orders/components/DeclineOrderSheet';
import { NoOrdersView } from '../../features/orders/components/NoOrdersView';
import { OpenToggle } from '../../features/orders/components/OpenToggle';
import { ShiftOverview } from '../../features/orders/components/ShiftOverview';
import { SuspensionNotice } from '../../features/orders/components/SuspensionNotice';
import { filterByStage, getOrderStage, sortByStage } from '../../features/orders/orderStages';
import { useActiveOrders } from '../../features/orders/useActiveOrders';
import { useOwnRestaurantId } from '../../features/ownRestaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import { useGetRestaurantQuery, useGetRestaurantSummaryQuery, type Job } from '../../redux/api';

export function ActiveOrdersScreen(): ReactElement {
  const id = useOwnRestaurantId();
  const restaurantQuery = useGetRestaurantQuery({ id });
  const summaryQuery = useGetRestaurantSummaryQuery(id);
  const { orders, receivedAtMs, isError, refetch } = useActiveOrders();
  const [declinedOrderId, setDeclinedOrderId] = useState<string>();
  const declinedOrder = orders?.find((order) => order.id === declinedOrderId);
  const restaurant = restaurantQuery.data;
  const alerts = summaryQuery.data?.alerts ?? [];
  const hasOrders = Boolean(orders?.length);
  const overview = (
    <ShiftOverview summary={summaryQuery.data} isOpen={restaurant?.isOpen === true} />
  );
  const listHeading = hasOrders ? restaurant?.suspended && <SuspensionNotice /> : overview;

  function getStageTitle(order: Job): string {
    const stage = getOrderStage(order);
    return t(`restaurant.orders.stage.${stage}`, {
      count: filterByStage(orders ?? [], stage).length,
    });
  }

  return (
    <TabScaffold
      title={t('restaurant.orders.title')}
      eyebrow={restaurant?.name}
      actions={restaurant && <OpenToggle restaurant={restaurant} />}
    >
      <PagedList
        items={restaurant && orders && sortByStage(orders)}
        keyExtractor={(order) => order.id}
        getSectionTitle={getStageTitle}
        renderItem={(order) => (
          <ActiveOrderCard
            order={order}
            receivedAtMs={receivedAtMs}
            onDecline={() => setDeclinedOrderId(order.id)}
          />
        )}
        header={
          (alerts.length > 0 || listHeading) && (
            <>
              {alerts.map((order) => (
                <CancelledOrderAlert key={order.id} order={order} />
              ))}
              {listHeading}
            </>
          )
        }
        footer={hasOrders && overview}
        empty={restaurant ? <NoOrdersView restaurant={restaurant} /> : <SkeletonRows />}
        isError={isError || restaurantQuery.isError}
        onRefresh={() =>
          Promise.all([refetch(), restaurantQuery.refetch(), summaryQuery.refetch()])
        }
      />
      {declinedOrder && (
        <DeclineOrderSheet order={declinedOrder} onClose={() => setDeclinedOrderId(undefined)} />
      )}
    </TabScaffold>
  );
}
