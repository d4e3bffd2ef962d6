import type { ReactElement } from 'react';

import { ErrorView, ScrollContent, StackScaffold } from '../../components';
import { FleetDriverDetails } from '../../features/fleet/components/FleetDriverDetails';
import { FleetDriverSkeleton } from '../../features/fleet/components/FleetDriverSkeleton';
import { MissingRecordView } from '../../features/fleet/components/MissingRecordView';
import { getFleetDriverName } from '../../features/fleet/fleetLabels';
import { useActivityPolling } from '../../features/fleet/useActivityPolling';
import { useFleetId } from '../../features/fleet/useFleetId';
import { CallButton } from '../../features/job/components/CallButton';
import { t } from '../../i18n';
import { isApiError, useGetFleetDriverQuery } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function FleetDriverScreen({ route }: ScreenProps<'FleetDriver'>): ReactElement {
  const { inviteId } = route.params;
  const driverQuery = useGetFleetDriverQuery({ id: useFleetId(), inviteId }, useActivityPolling());
  const { currentData: driver, error, refetch } = driverQuery;
  if (isApiError(error) && error.status === 404) return <MissingRecordView record="driver" />;

  const placeholder = error ? <ErrorView onRetry={refetch} /> : <FleetDriverSkeleton />;

  return (
    <StackScaffold
      title={t('fleet.driver.title')}
      actions={driver && <CallButton name={getFleetDriverName(driver)} phone={driver.phone} />}
    >
      <ScrollContent gap="lg" onRefresh={refetch}>
        {driver ? <FleetDriverDetails driver={driver} /> : placeholder}
      </ScrollContent>
    </StackScaffold>
  );
}
