import type { ReactElement } from 'react';

import { IllustrationTile, PlateBadge, Row, TitleBlock } from '../../../components';
import type { Vehicle } from '../../../redux/api';
import { getVehicleName, getVehicleSpecification } from '../vehicleLabels';

type Props = { vehicle: Vehicle };

export function VehicleSummary({ vehicle }: Props): ReactElement {
  return (
    <Row>
      <IllustrationTile name={vehicle.rideClass} />
      <TitleBlock
        title={getVehicleName(vehicle)}
        subtitle={getVehicleSpecification(vehicle)}
        numberOfLines={2}
      />
      <PlateBadge plate={vehicle.plate} />
    </Row>
  );
}
