import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IllustrationTile, ListRow, PlateBadge } from '../../../components';
import { t } from '../../../i18n';
import type { Vehicle } from '../../../redux/api';
import {
  getDocumentWarning,
  getVehicleName,
  getVehicleSpecification,
} from '../../vehicle/vehicleLabels';

type Props = { vehicle: Vehicle | undefined };

export function CurrentVehicleRow({ vehicle }: Props): ReactElement {
  const navigation = useNavigation();
  const openOwnVehicle = (): void => navigation.navigate('OwnVehicle');

  if (!vehicle) {
    return (
      <ListRow
        icon="truck"
        title={t('driver.ownVehicle.title')}
        subtitle={t('driver.ownVehicle.none')}
        onPress={openOwnVehicle}
      />
    );
  }
  return (
    <ListRow
      leading={<IllustrationTile name={vehicle.rideClass} size={40} />}
      title={getVehicleName(vehicle)}
      subtitle={getDocumentWarning(vehicle)?.label ?? getVehicleSpecification(vehicle)}
      trailing={<PlateBadge plate={vehicle.plate} />}
      onPress={openOwnVehicle}
    />
  );
}
