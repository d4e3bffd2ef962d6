import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column, ListGroup, ListRow, Notice } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { RestaurantSummary } from '../../../redux/api';
import { CancelledOrderAlert } from './CancelledOrderAlert';

type Props = { summary?: RestaurantSummary; isOpen: boolean; hasNewOrders: boolean };

export function OrdersListHeader({ summary, isOpen, hasNewOrders }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Column gap="md">
      {summary?.alerts.map((order) => (
        <CancelledOrderAlert key={order.id} order={order} />
      ))}
      {/* Hidden during a new order, so that Accept is visible on a small screen. */}
      {!hasNewOrders && (
        <>
          <ListGroup>
            <ListRow
              icon="bar-chart-2"
              title={t('restaurant.history.title')}
              subtitle={
                summary &&
                t('restaurant.history.todayTotal', { total: formatMinorUnits(summary.todayTotal) })
              }
              onPress={() => navigation.navigate('OrderHistory')}
            />
          </ListGroup>
          {isOpen && (
            <Notice tone="success" icon="volume-2" message={t('restaurant.orders.keepAppOpen')} />
          )}
        </>
      )}
    </Column>
  );
}
