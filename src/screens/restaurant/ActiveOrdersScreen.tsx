import { useState, type ReactElement } from 'react';

import { PagedList, TabScaffold } from '../../components';
import { ActiveOrderCard } from '../../features/orders/components/ActiveOrderCard';
import { DeclineOrderSheet } from '../../features/orders/components/DeclineOrderSheet';
import { NoOrdersView } from '../../features/orders/components/NoOrdersView';
import { OpenToggle } from '../../features/orders/components/OpenToggle';
import { OrdersListHeader } from '../../features/orders/components/OrdersListHeader';
import { filterByStage, getOrderStage, sortByStage } from '../../features/orders/orderStages';
import { useActiveOrders } from '../../features/orders/useActiveOrders';
import { useOwnRestaurantId } from '../../features/restaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import { useGetRestaurantQuery, useGetRestaurantSummaryQuery, type Job } from '../../redux/api';

export function ActiveOrdersScreen(): ReactElement {
  const id = useOwnRestaurantId();
  const restaurantQuery = useGetRestaurantQuery({ id });
  const summaryQuery = useGetRestaurantSummaryQuery(id);
  const { orders, newOrders, receivedAtMs, isError, refetch } = useActiveOrders();
  const [declinedOrderId, setDeclinedOrderId] = useState<string>();
  const declinedOrder = orders?.find((order) => order.id === declinedOrderId);
  const restaurant = restaurantQuery.data;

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
          <OrdersListHeader
            summary={summaryQuery.data}
            isOpen={restaurant?.isOpen === true}
            hasNewOrders={newOrders.length > 0}
          />
        }
        empty={<>{restaurant && <NoOrdersView restaurant={restaurant} />}</>}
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
