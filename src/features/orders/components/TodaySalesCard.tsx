import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import type { RestaurantSummary } from '../../../redux/api';
import { AmountCard } from '../../earnings/components/AmountCard';

export function TodaySalesCard({ summary }: { summary: RestaurantSummary }): ReactElement {
  return (
    <AmountCard
      label={t('restaurant.history.todaySales')}
      amount={summary.todayTotal}
      detail={t('restaurant.history.deliveredCount', { count: summary.todayOrderCount })}
      illustration="moneyBag"
    />
  );
}
