import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance, Row } from '../../../components';
import { ServiceTile, type Service } from './ServiceTile';

export function ServiceGrid(): ReactElement {
  const navigation = useNavigation();
  const tiles: { service: Service; onPress: () => void }[] = [
    { service: 'ride', onPress: () => navigation.navigate('RideBooking') },
    { service: 'parcel', onPress: () => navigation.navigate('SendItem') },
    { service: 'food', onPress: () => navigation.navigate('Restaurants') },
    { service: 'activity', onPress: () => navigation.navigate('RoleHome', { screen: 'Activity' }) },
  ];

  return (
    <Row wrap align="stretch">
      {tiles.map((tile, index) => (
        <Entrance key={tile.service} index={index} style={styles.cell}>
          <ServiceTile {...tile} />
        </Entrance>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
});
