import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { PagedList } from '../../components';
import { PeriodFilter } from '../../features/earnings/components/PeriodFilter';
import { getTotalsLabel, getTripDayTitle } from '../../features/earnings/earningsLabels';
import { getDateRange } from '../../features/earnings/period';
import { ConsoleScaffold } from '../../features/fleet/components/ConsoleScaffold';
import { DriverFilter } from '../../features/fleet/components/DriverFilter';
import { ExportButton } from '../../features/fleet/components/ExportButton';
import { NoTripsView } from '../../features/fleet/components/NoTripsView';
import type { TripFilter } from '../../features/fleet/tripFilter';
import { useActivityPolling } from '../../features/fleet/useActivityPolling';
import { useFleetId } from '../../features/fleet/useFleetId';
import { useRefetchOnReturn } from '../../features/fleet/useRefetchOnReturn';
import { JobRow } from '../../features/job/components/JobRow';
import { t } from '../../i18n';
import {
  useGetFleetEarningsQuery,
  useListFleetTripPagesInfiniteQuery,
  usePagedItems,
} from '../../redux/api';

type Props = BottomTabScreenProps<{ Trips: TripFilter | undefined }, 'Trips'>;

export function TripsScreen({ route, navigation }: Props): ReactElement {
  const { period = 'week', driver } = route.params ?? {};
  const filter = { id: useFleetId(), ...getDateRange(period), driverId: driver?.id };
  const polling = useActivityPolling();
  const tripsQuery = useListFleetTripPagesInfiniteQuery(filter, polling);
  const earningsQuery = useGetFleetEarningsQuery(filter, polling);
  const trips = usePagedItems(tripsQuery);
  useRefetchOnReturn(tripsQuery);
  useRefetchOnReturn(earningsQuery);
  const earnings = earningsQuery.currentData;

  return (
    <ConsoleScaffold
      title={t('fleet.tabs.trips')}
      action={<ExportButton report="trips" filter={filter} />}
    >
      <PagedList
        {...trips}
        onRefresh={() => Promise.all([earningsQuery.refetch(), trips.onRefresh()])}
        keyExtractor={(trip) => trip.id}
        renderItem={(trip) => <JobRow job={trip} />}
        getSectionTitle={(trip) => getTripDayTitle(trip, earnings)}
        empty={<NoTripsView />}
        header={
          <>
            <PeriodFilter
              period={period}
              onChange={(nextPeriod) => navigation.setParams({ period: nextPeriod })}
            />
            <DriverFilter
              driver={driver}
              summary={earnings && getTotalsLabel(earnings)}
              onChange={(nextDriver) => navigation.setParams({ driver: nextDriver })}
            />
          </>
        }
      />
    </ConsoleScaffold>
  );
}
