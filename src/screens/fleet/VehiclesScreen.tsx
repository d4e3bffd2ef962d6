import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FloatingActionButton } from '../../components';
import { ConsoleScaffold } from '../../features/fleet/components/ConsoleScaffold';
import { VehicleCard } from '../../features/fleet/components/VehicleCard';
import { VehicleList } from '../../features/fleet/components/VehicleList';
import { getVehicleStatus } from '../../features/fleet/fleetLabels';
import { useVehicleListing } from '../../features/fleet/useVehicleListing';
import { t } from '../../i18n';

export function VehiclesScreen(): ReactElement {
  const navigation = useNavigation();
  const listing = useVehicleListing();
  const addVehicle = (): void => navigation.navigate('VehicleForm');

  return (
    <ConsoleScaffold title={t('fleet.tabs.vehicles')}>
      <VehicleList
        listing={listing}
        onAdd={addVehicle}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            status={getVehicleStatus(vehicle)}
            onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
          />
        )}
      />
      {listing.counts?.all !== 0 && (
        <FloatingActionButton icon="plus" label={t('fleet.vehicles.add')} onPress={addVehicle} />
      )}
    </ConsoleScaffold>
  );
}
