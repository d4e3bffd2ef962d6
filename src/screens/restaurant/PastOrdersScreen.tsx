import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyView, PagedList, StackScaffold } from '../../components';
import { JobRow } from '../../features/job/components/JobRow';
import { getJobDayHeading } from '../../features/job/jobLabels';
import { TodaySalesCard } from '../../features/orders/components/TodaySalesCard';
import { useOwnRestaurantId } from '../../features/ownRestaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import {
  useGetRestaurantSummaryQuery,
  useListJobPagesInfiniteQuery,
  usePagedItems,
} from '../../redux/api';

export function PastOrdersScreen(): ReactElement {
  const navigation = useNavigation();
  const summaryQuery = useGetRestaurantSummaryQuery(useOwnRestaurantId());
  const orders = usePagedItems(
    useListJobPagesInfiniteQuery({ role: 'restaurant', status: 'past' }),
  );
  return (
    <StackScaffold title={t('restaurant.history.title')}>
      <PagedList
        {...orders}
        keyExtractor={(order) => order.id}
        getSectionTitle={getJobDayHeading}
        renderItem={(order) => <JobRow job={order} />}
        header={summaryQuery.data && <TodaySalesCard summary={summaryQuery.data} />}
        empty={
          <EmptyView
            illustration="receipt"
            title={t('restaurant.history.emptyTitle')}
            message={t('restaurant.history.emptyMessage')}
            action={{
              label: t('restaurant.history.backToOrders'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
        onRefresh={() => Promise.all([orders.onRefresh(), summaryQuery.refetch()])}
      />
    </StackScaffold>
  );
}
