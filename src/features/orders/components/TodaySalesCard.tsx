import type { ReactElement } from 'react';

import { AppText, Column, GradientCard, Illustration } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { RestaurantSummary } from '../../../redux/api';

export function TodaySalesCard({ summary }: { summary: RestaurantSummary }): ReactElement {
  return (
    <GradientCard>
      <Column flex gap="none">
        <AppText variant="label" color="onGradientMuted">
          {t('restaurant.history.todaySales')}
        </AppText>
        <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {formatMinorUnits(summary.todayTotal)}
        </AppText>
        <AppText color="onGradientMuted">
          {t('restaurant.history.deliveredCount', { count: summary.todayOrderCount })}
        </AppText>
      </Column>
      <Illustration name="moneyBag" size={76} />
    </GradientCard>
  );
}
