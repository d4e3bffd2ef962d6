import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';

import { ModalSheet, PagedList } from '../../components';
import { PeriodFilter } from '../../features/earnings/components/PeriodFilter';
import { getTotalsLabel, getTripDayTitle } from '../../features/earnings/earningsLabels';
import { getDateRange } from '../../features/earnings/period';
import { ConsoleScaffold } from '../../features/fleet/components/ConsoleScaffold';
import { DriverFilterRow } from '../../features/fleet/components/DriverFilterRow';
import { DriverOptions } from '../../features/fleet/components/DriverOptions';
import { ExportButton } from '../../features/fleet/components/ExportButton';
import { NoTripsView } from '../../features/fleet/components/NoTripsView';
import type { DriverOption, TripFilter } from '../../features/fleet/tripFilter';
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
  const [isDriverSheetVisible, setIsDriverSheetVisible] = useState(false);

  function selectDriver(option: DriverOption | undefined): void {
    setIsDriverSheetVisible(false);
    navigation.setParams({ driver: option });
  }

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
            <DriverFilterRow
              driver={driver}
              summary={earnings && getTotalsLabel(earnings)}
              onPress={() => setIsDriverSheetVisible(true)}
            />
          </>
        }
      />
      <ModalSheet
        visible={isDriverSheetVisible}
        title={t('fleet.reports.driverFilter')}
        scrollable={false}
        onClose={() => setIsDriverSheetVisible(false)}
      >
        <DriverOptions selectedId={driver?.id} onSelect={selectDriver} />
      </ModalSheet>
    </ConsoleScaffold>
  );
}
