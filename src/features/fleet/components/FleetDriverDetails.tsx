import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Notice } from '../../../components';
import { t } from '../../../i18n';
import type { FleetInvite } from '../../../redux/api';
import { getFleetDriverName } from '../fleetLabels';
import { FleetDriverHeader } from './FleetDriverHeader';
import { RemovalRow } from './RemovalRow';
import { SuspensionRow } from './SuspensionRow';
import { VehicleAssignment } from './VehicleAssignment';

export function FleetDriverDetails({ driver }: { driver: FleetInvite }): ReactElement {
  const navigation = useNavigation();
  const { driverProfileId, status } = driver;

  function openTrips(id: string): void {
    const params = { driver: { id, name: getFleetDriverName(driver) } };
    navigation.navigate('RoleHome', { screen: 'Trips', params }, { pop: true });
  }

  return (
    <>
      <FleetDriverHeader driver={driver} />
      {status === 'invited' && <Notice icon="clock" message={t('fleet.driver.invitedNotice')} />}
      {status === 'suspended' && (
        <Notice tone="danger" message={t('fleet.driver.suspendedNotice')} />
      )}
      <VehicleAssignment driver={driver} />
      <ListGroup title={t('fleet.driver.manage')}>
        {driverProfileId && (
          <ListRow
            icon="map"
            title={t('fleet.driver.viewTrips')}
            onPress={() => openTrips(driverProfileId)}
          />
        )}
        {status !== 'invited' && <SuspensionRow driver={driver} />}
        <RemovalRow driver={driver} />
      </ListGroup>
    </>
  );
}
