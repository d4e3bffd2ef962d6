import type { ReactElement } from 'react';

import { AppText } from '../../../components';
import { t } from '../../../i18n';
import { useGetRestaurantSummaryQuery } from '../../../redux/api';
import { getAlertMessage } from '../alertMessage';
import { OrderBanner } from './OrderBanner';

type Props = { restaurantId: string };

/** Announces the newest undismissed alert that the restaurant did not cause itself. */
export function CancelledOrderBanner({ restaurantId }: Props): ReactElement | null {
  const { data: summary } = useGetRestaurantSummaryQuery(restaurantId);
  const order = summary?.alerts.find(({ cancelCause }) => cancelCause !== 'restaurant');
  if (!order) return null;

  return (
    <OrderBanner
      key={order.id}
      title={t('restaurant.alert.title', { reference: order.reference })}
      illustration="warning"
      tone="danger"
    >
      <AppText variant="metadata">{getAlertMessage(order)}</AppText>
    </OrderBanner>
  );
}
