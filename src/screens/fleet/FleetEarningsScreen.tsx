import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PagedList } from '../../components';
import { EarningsCard } from '../../features/earnings/components/EarningsCard';
import { PeriodFilter } from '../../features/earnings/components/PeriodFilter';
import { getDateRange, type Period } from '../../features/earnings/period';
import { ConsoleScaffold } from '../../features/fleet/components/ConsoleScaffold';
import { DriverEarningsRow } from '../../features/fleet/components/DriverEarningsRow';
import { ExportButton } from '../../features/fleet/components/ExportButton';
import { NoTripsView } from '../../features/fleet/components/NoTripsView';
import { useActivityPolling } from '../../features/fleet/useActivityPolling';
import { useFleetId } from '../../features/fleet/useFleetId';
import { useRefetchOnReturn } from '../../features/fleet/useRefetchOnReturn';
import { t } from '../../i18n';
import { useGetFleetEarningsQuery, type DriverEarnings } from '../../redux/api';

export function FleetEarningsScreen(): ReactElement {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<Period>('week');
  const filter = { id: useFleetId(), ...getDateRange(period) };
  const earningsQuery = useGetFleetEarningsQuery(filter, useActivityPolling());
  useRefetchOnReturn(earningsQuery);
  const { currentData: earnings, isError, refetch } = earningsQuery;

  function openTrips(id: string, name: string): void {
    navigation.navigate('RoleHome', { screen: 'Trips', params: { period, driver: { id, name } } });
  }

  function renderDriver(driverEarnings: DriverEarnings): ReactElement {
    const { driverId, name } = driverEarnings;
    return (
      <DriverEarningsRow
        earnings={driverEarnings}
        highestTotal={earnings?.byDriver[0]?.total ?? 0}
        onPress={driverId ? (): void => openTrips(driverId, name) : undefined}
      />
    );
  }

  return (
    <ConsoleScaffold
      title={t('earnings.title')}
      action={<ExportButton report="earnings" filter={filter} />}
    >
      <PagedList
        items={earnings?.byDriver}
        isError={isError}
        onRefresh={refetch}
        keyExtractor={({ driverId }) => driverId ?? 'deletedAccounts'}
        renderItem={renderDriver}
        getSectionTitle={() => t('fleet.reports.byDriver')}
        empty={<NoTripsView />}
        header={
          <>
            <PeriodFilter period={period} onChange={setPeriod} />
            <EarningsCard earnings={earnings} isError={isError} />
          </>
        }
      />
    </ConsoleScaffold>
  );
}
