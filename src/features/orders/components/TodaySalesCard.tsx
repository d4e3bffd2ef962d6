import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Gradient, Illustration } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { RestaurantSummary } from '../../../redux/api';
import { radii, spacing } from '../../../theme';

export function TodaySalesCard({ summary }: { summary: RestaurantSummary }): ReactElement {
  return (
    <Gradient style={styles.card}>
      <Column flex gap="none">
        <AppText variant="label" color="onGradient">
          {t('restaurant.history.todaySales')}
        </AppText>
        <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {formatMinorUnits(summary.todayTotal)}
        </AppText>
        <AppText color="onGradient">
          {t('restaurant.history.deliveredCount', { count: summary.todayOrderCount })}
        </AppText>
      </Column>
      <Illustration name="moneyBag" size={76} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.tile,
  },
});
