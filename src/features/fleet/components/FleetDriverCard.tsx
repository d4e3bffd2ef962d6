import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Column, Pill, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { FleetInvite } from '../../../redux/api';
import { getVehicleName } from '../../vehicle/vehicleLabels';
import { getFleetDriverName, getFleetDriverStatus, getLastSeenLabel } from '../fleetLabels';
import { FleetDriverAvatar } from './FleetDriverAvatar';

function getSubtitle({ status, vehicle }: FleetInvite): string {
  if (vehicle) return `${vehicle.plate} · ${getVehicleName(vehicle)}`;
  return t(status === 'invited' ? 'fleet.drivers.notJoined' : 'fleet.drivers.noVehicle');
}

export function FleetDriverCard({ driver }: { driver: FleetInvite }): ReactElement {
  const navigation = useNavigation();
  const name = getFleetDriverName(driver);
  const subtitle = getSubtitle(driver);
  const status = getFleetDriverStatus(driver);
  const lastSeen = getLastSeenLabel(driver);

  return (
    <Surface
      padding="md"
      label={[name, subtitle, status.label, lastSeen].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FleetDriver', { inviteId: driver.id })}
    >
      <Row>
        <FleetDriverAvatar name={driver.name} size={44} />
        <TitleBlock title={name} subtitle={subtitle} numberOfLines={2} />
        <Column gap="xs" align="flex-end">
          <Pill {...status} />
          {lastSeen && (
            <AppText variant="caption" color="textMuted">
              {lastSeen}
            </AppText>
          )}
        </Column>
      </Row>
    </Surface>
  );
}
