import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyView, PagedList, SegmentedControl, TabScaffold } from '../../components';
import { JobRow } from '../../features/job/components/JobRow';
import { getJobDayHeading } from '../../features/job/jobLabels';
import { t } from '../../i18n';
import {
  useListJobPagesInfiniteQuery,
  useListJobsQuery,
  usePagedItems,
  type JobFilter,
} from '../../redux/api';

const FILTERS: JobFilter[] = ['active', 'past'];

export function CustomerActivityScreen(): ReactElement {
  const navigation = useNavigation();
  // A customer has at most five active jobs, so that list has one page, which Home also reads.
  const activeQuery = useListJobsQuery({ status: 'active' });
  const lists = {
    active: {
      items: activeQuery.data?.items,
      isError: activeQuery.isError,
      onRefresh: activeQuery.refetch,
    },
    past: usePagedItems(useListJobPagesInfiniteQuery({ status: 'past' })),
  };
  const [chosenFilter, setChosenFilter] = useState<JobFilter>();
  const filter = chosenFilter ?? (lists.active.items?.length ? 'active' : 'past');
  const emptyState = lists.past.items?.length ? 'noActive' : 'empty';

  return (
    <TabScaffold title={t('ride.activity.title')} eyebrow={t('ride.activity.eyebrow')}>
      <PagedList
        {...lists[filter]}
        header={
          <SegmentedControl
            label={t('ride.activity.title')}
            options={FILTERS.map((value) => ({ value, label: t(`ride.activity.${value}`) }))}
            value={filter}
            onChange={setChosenFilter}
          />
        }
        renderItem={(job) => <JobRow job={job} />}
        keyExtractor={(job) => job.id}
        getSectionTitle={filter === 'past' ? getJobDayHeading : undefined}
        empty={
          <EmptyView
            illustration="map"
            title={t(`ride.activity.${emptyState}.title`)}
            message={t(`ride.activity.${emptyState}.message`)}
            action={{
              label: t('ride.booking.title'),
              onPress: () => navigation.navigate('RideBooking'),
            }}
          />
        }
      />
    </TabScaffold>
  );
}
