import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import type { FleetInvite, Vehicle } from '../../../redux/api';
import { getAssignmentStatus } from '../fleetLabels';
import { useFleetDriverUpdate } from '../useFleetDriverUpdate';
import { useVehicleListing } from '../useVehicleListing';
import { VehicleCard } from './VehicleCard';
import { VehicleList } from './VehicleList';

type Props = { driver: FleetInvite; onClose: () => void };

/** Unavailable vehicles stay pressable, so that the server's rejection explains the next step. */
export function VehiclePicker({ driver, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const listing = useVehicleListing('unassigned');
  const { updateDriver, pendingUpdate } = useFleetDriverUpdate(driver);

  function openVehicleForm(): void {
    onClose();
    navigation.navigate('VehicleForm');
  }

  function renderVehicle(vehicle: Vehicle): ReactElement {
    return (
      <VehicleCard
        vehicle={vehicle}
        status={
          pendingUpdate?.vehicleId === vehicle.id
            ? { label: t('fleet.picker.assigning'), tone: 'accent' }
            : getAssignmentStatus(vehicle, driver.id)
        }
        onPress={() => !pendingUpdate && updateDriver({ vehicleId: vehicle.id }, onClose)}
      />
    );
  }

  return <VehicleList listing={listing} renderItem={renderVehicle} onAdd={openVehicleForm} />;
}
