import type { ReactElement } from 'react';

import { Pill } from '../../../components';
import { formatDuration, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { getCurrentEtaS } from '../../map/positionAge';

export function CourierStatusPill({ order }: { order: Job }): ReactElement {
  if (order.status === 'requested') {
    return <Pill tone="neutral" icon="search" label={t('restaurant.orders.findingCourier')} />;
  }
  if (order.status === 'picked_up') {
    return <Pill tone="success" icon="check" label={t('restaurant.orders.pickedUp')} />;
  }
  const etaS = getCurrentEtaS(order.driverPosition);
  const label =
    etaS === undefined
      ? t('restaurant.orders.courierOnTheWay')
      : t('restaurant.orders.courierIn', { duration: formatDuration(etaS) });
  return <Pill tone="success" label={label} />;
}
