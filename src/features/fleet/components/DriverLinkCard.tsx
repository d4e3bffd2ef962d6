import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, Icon, ListGroup, ListRow, Pill, Row } from '../../../components';
import type { VehicleDriver } from '../../../redux/api';
import { getActivityStatus } from '../fleetLabels';

type Props = { driver: VehicleDriver; subtitle: string | undefined };

export function DriverLinkCard({ driver, subtitle }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={driver.name} size={40} />}
        title={driver.name}
        subtitle={subtitle}
        trailing={
          <Row gap="xs">
            <Pill {...getActivityStatus(driver.activity)} />
            <Icon name="chevron-right" color="textMuted" />
          </Row>
        }
        onPress={() => navigation.navigate('FleetDriver', { inviteId: driver.inviteId })}
      />
    </ListGroup>
  );
}
