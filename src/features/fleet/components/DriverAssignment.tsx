import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ListGroup, ListRow, ModalSheet } from '../../../components';
import { t } from '../../../i18n';
import type { FleetInvite, Vehicle } from '../../../redux/api';
import { getFleetDriverStatus } from '../fleetLabels';
import { useFleetDriverUpdate } from '../useFleetDriverUpdate';
import { FleetDriverCard } from './FleetDriverCard';
import { FleetDriverList } from './FleetDriverList';

type CandidateProps = { driver: FleetInvite; vehicleId: string; onAssigned: () => void };

function DriverCandidate({ driver, vehicleId, onAssigned }: CandidateProps): ReactElement {
  const { updateDriver, pendingUpdate } = useFleetDriverUpdate(driver);

  return (
    <FleetDriverCard
      driver={driver}
      status={
        pendingUpdate
          ? { label: t('fleet.picker.assigning'), tone: 'accent' }
          : getFleetDriverStatus(driver)
      }
      onPress={() => !pendingUpdate && updateDriver({ vehicleId }, onAssigned)}
    />
  );
}

/** Opens a picker that assigns `vehicle`, which has no driver, to the chosen one. */
export function DriverAssignment({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = (): void => setIsPickerVisible(false);

  function openInviteForm(): void {
    closePicker();
    navigation.navigate('DriverInvite');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="user-plus"
          title={t('fleet.vehicles.assignDriver')}
          subtitle={t('fleet.driver.assignHint')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListGroup>
      <ModalSheet
        visible={isPickerVisible}
        title={t('fleet.vehicles.assignDriver')}
        subtitle={t('fleet.picker.subtitle', { name: vehicle.plate })}
        scrollable={false}
        onClose={closePicker}
      >
        <FleetDriverList
          renderItem={(driver) => (
            <DriverCandidate driver={driver} vehicleId={vehicle.id} onAssigned={closePicker} />
          )}
          onInvite={openInviteForm}
        />
      </ModalSheet>
    </>
  );
}
