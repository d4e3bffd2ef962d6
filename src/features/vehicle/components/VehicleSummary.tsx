import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IllustrationTile, PlateBadge, Row, TitleBlock } from '../../../components';
import type { Vehicle } from '../../../redux/api';
import { getVehicleName, getVehicleSpecification } from '../vehicleLabels';

type Props = { vehicle: Vehicle };

export function VehicleSummary({ vehicle }: Props): ReactElement {
  return (
    <Row>
      <IllustrationTile name={vehicle.rideClass} />
      <Row flex wrap gap="xs">
        <Row flex style={styles.description}>
          <TitleBlock
            title={getVehicleName(vehicle)}
            subtitle={getVehicleSpecification(vehicle)}
            numberOfLines={2}
          />
        </Row>
        <PlateBadge plate={vehicle.plate} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The plate wraps to its own line when it would leave less than this width.
  description: { minWidth: 140 },
});
