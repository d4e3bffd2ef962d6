import type { ReactElement } from 'react';

import { CashCallout, Pill, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { FoodOrder } from '../../../redux/api';
import { OrderLines } from '../../job/components/OrderLines';

type Props = { order: FoodOrder; reference: string };

/** What the partner pays and collects at the restaurant. */
export function OrderPickup({ order, reference }: Props): ReactElement {
  const isReady = order.restaurantStatus === 'ready';

  return (
    <>
      <CashCallout label={t('jobProgress.payRestaurant')} amount={order.subtotal} />
      <Surface padding="md" gap="sm">
        <Row>
          <TitleBlock title={t('jobProgress.order.title', { reference })} />
          <Pill
            label={t(isReady ? 'jobProgress.order.ready' : 'jobProgress.order.preparing')}
            tone={isReady ? 'success' : 'warning'}
          />
        </Row>
        <OrderLines lines={order.lines} />
      </Surface>
    </>
  );
}
