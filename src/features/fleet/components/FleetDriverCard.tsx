import type { ReactElement } from 'react';

import {
  AppText,
  Column,
  Pill,
  Row,
  Surface,
  TitleBlock,
  useIsNarrowLayout,
} from '../../../components';
import { t } from '../../../i18n';
import type { FleetInvite } from '../../../redux/api';
import { getVehicleName, type StatusLabel } from '../../vehicle/vehicleLabels';
import { getFleetDriverName, getLastSeenLabel } from '../fleetLabels';
import { FleetDriverAvatar } from './FleetDriverAvatar';

function getSubtitle({ status, vehicle }: FleetInvite): string {
  if (vehicle) return `${vehicle.plate} · ${getVehicleName(vehicle)}`;
  return t(status === 'invited' ? 'fleet.drivers.notJoined' : 'fleet.drivers.noVehicle');
}

type Props = { driver: FleetInvite; status: StatusLabel; onPress: () => void };

export function FleetDriverCard({ driver, status, onPress }: Props): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const name = getFleetDriverName(driver);
  const subtitle = getSubtitle(driver);
  const lastSeen = getLastSeenLabel(driver);
  const activity = (
    <>
      <Pill {...status} />
      {lastSeen && (
        <AppText variant="caption" color="textMuted">
          {lastSeen}
        </AppText>
      )}
    </>
  );

  return (
    <Surface
      padding="md"
      gap="sm"
      label={[name, subtitle, status.label, lastSeen].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row>
        <FleetDriverAvatar name={driver.name} size={44} />
        <TitleBlock title={name} subtitle={subtitle} numberOfLines={2} />
        {!isNarrow && (
          <Column gap="xs" align="flex-end">
            {activity}
          </Column>
        )}
      </Row>
      {isNarrow && (
        <Row wrap gap="xs" justify="space-between">
          {activity}
        </Row>
      )}
    </Surface>
  );
}
