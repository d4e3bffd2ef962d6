import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Divider, Icon, Pill, Row, Surface } from '../../../components';
import { t } from '../../../i18n';
import type { Vehicle } from '../../../redux/api';
import { VehicleSummary } from '../../vehicle/components/VehicleSummary';
import { getVehicleName, type StatusLabel } from '../../vehicle/vehicleLabels';

type Props = { vehicle: Vehicle; status: StatusLabel; onPress: () => void };

export function VehicleCard({ vehicle, status, onPress }: Props): ReactElement {
  const driverName = vehicle.driver?.name ?? t('fleet.vehicles.noDriver');
  const label = [getVehicleName(vehicle), vehicle.plate, driverName, status.label].join(', ');

  return (
    <Surface padding="md" gap="md" label={label} onPress={onPress}>
      <VehicleSummary vehicle={vehicle} />
      <Divider />
      <Row gap="sm">
        <Icon name="user" size={16} color="textMuted" />
        <AppText
          variant="label"
          color={vehicle.driver ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.driverName}
        >
          {driverName}
        </AppText>
        <Pill {...status} />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  driverName: { flex: 1 },
});
