import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyView, PagedList, TabScaffold } from '../../components';
import { EarningsCard } from '../../features/earnings/components/EarningsCard';
import { PeriodFilter } from '../../features/earnings/components/PeriodFilter';
import { getTripDayTitle } from '../../features/earnings/earningsLabels';
import { getDateRange, type Period } from '../../features/earnings/period';
import { JobRow } from '../../features/job/components/JobRow';
import { t } from '../../i18n';
import {
  useGetOwnEarningsQuery,
  useListOwnTripPagesInfiniteQuery,
  usePagedItems,
} from '../../redux/api';

export function DriverEarningsScreen(): ReactElement {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<Period>('week');
  const range = getDateRange(period);
  const earningsQuery = useGetOwnEarningsQuery(range);
  const trips = usePagedItems(useListOwnTripPagesInfiniteQuery(range));
  const isError = earningsQuery.isError || trips.isError;
  // Without trips, an error replaces the chart too, which keeps Retry on the screen.
  const earnings = isError && !trips.items ? undefined : earningsQuery.currentData;

  return (
    <TabScaffold title={t('earnings.title')} eyebrow={t('driver.earnings.eyebrow')}>
      <PagedList
        {...trips}
        items={earnings && trips.items}
        isError={isError}
        onRefresh={() => Promise.all([earningsQuery.refetch(), trips.onRefresh()])}
        keyExtractor={(trip) => trip.id}
        renderItem={(trip) => <JobRow job={trip} />}
        getSectionTitle={(trip) => getTripDayTitle(trip, earnings)}
        header={
          <>
            <PeriodFilter period={period} onChange={setPeriod} />
            <EarningsCard earnings={earnings} isError={isError} />
          </>
        }
        empty={
          <EmptyView
            compact
            illustration="map"
            title={t('earnings.emptyTitle')}
            message={t('driver.earnings.emptyMessage')}
            action={{
              label: t('driver.earnings.emptyAction'),
              onPress: () => navigation.navigate('RoleHome', { screen: 'DriverHome' }),
            }}
          />
        }
      />
    </TabScaffold>
  );
}
